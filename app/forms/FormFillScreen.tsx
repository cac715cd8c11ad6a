import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/base/Banner';
import { Button } from '@/components/base/Button';
import { IconButton } from '@/components/base/IconButton';
import { ScreenFrame } from '@/components/base/ScreenFrame';
import { FormFields } from '@/components/forms/FormFields';
import { SentBack } from '@/components/submissions/SentBack';
import { useEditor } from '@/contexts/editor';
import { useFieldScroll } from '@/hooks/forms/useFieldScroll';
import { useFormFill } from '@/hooks/forms/useFormFill';
import type { ScreenProps } from '@/hooks/routes';
import { space } from '@/theme';

export function FormFillScreen({ navigation, route }: ScreenProps<'Fill'>) {
  const { t } = useTranslation();
  const { form, draft } = useEditor();
  const { scroller, content, onCard, showField } = useFieldScroll();
  const { submit, saveFailure, newerVersion } = useFormFill(showField);
  const { leftBehind = [] } = route.params;

  const footer = (
    <>
      {saveFailure && (
        <Banner tone="bad" text={t('fill.notSaved')} detail={t(`reasons.${saveFailure.code}`)} />
      )}
      <Button label={t('fill.submit')} isBusy={submit.isBusy} onPress={submit.run} />
    </>
  );
  return (
    <ScreenFrame
      title={form.title}
      scrollRef={scroller}
      footer={footer}
      actions={
        <IconButton
          icon="eye-outline"
          label={t('fieldView.title')}
          onPress={() => navigation.navigate('FieldView')}
        />
      }
    >
      <View ref={content} collapsable={false} style={styles.cards}>
        {newerVersion.isAvailable && (
          <Banner
            tone={newerVersion.isTooOld ? 'bad' : 'accent'}
            text={t(newerVersion.isTooOld ? 'fill.tooOld' : 'fill.newerVersion')}
            action={{ label: t('fill.moveOffer'), onPress: newerVersion.move.run }}
          />
        )}
        {leftBehind.length > 0 && (
          <Banner
            tone="caution"
            text={t('fill.didNotCarryOver', { labels: leftBehind.join(', ') })}
          />
        )}
        {draft.replacesId && <SentBack submissionId={draft.replacesId} />}
        <FormFields onCard={onCard} />
      </View>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  cards: { gap: space.m },
});
