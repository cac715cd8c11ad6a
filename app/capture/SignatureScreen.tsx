import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/base/AppText';
import { Button, ButtonRow } from '@/components/base/Button';
import { Panel } from '@/components/base/Panel';
import { ScreenFrame } from '@/components/base/ScreenFrame';
import { Fitted } from '@/components/capture/Fitted';
import { Flattener } from '@/components/capture/Flattener';
import { SketchPad } from '@/components/capture/SketchPad';
import { useEditor } from '@/contexts/editor';
import { useSketch } from '@/hooks/capture/useSketch';
import type { ScreenProps } from '@/hooks/routes';
import { colors } from '@/theme';

const PIXELS = { width: 1200, height: 800 };

/** A screen of its own, so that the form's scrolling can never steal a stroke. */
export function SignatureScreen({ route }: ScreenProps<'Signature'>) {
  const { t } = useTranslation();
  const editor = useEditor();
  const { field } = route.params;
  const sketch = useSketch([], (uri) => editor.addPicture(field, uri));

  const footer = (
    <ButtonRow>
      <Button
        grows
        look="quiet"
        label={t('signature.clear')}
        disabled={!sketch.hasChanged}
        onPress={sketch.clear}
      />
      <Button
        grows
        label={t('common.save')}
        disabled={!sketch.hasChanged}
        isBusy={sketch.isSaving}
        onPress={sketch.save}
      />
    </ButtonRow>
  );
  return (
    <>
      {sketch.isSaving && (
        <Flattener marks={sketch.marks} pixels={PIXELS} onFlattened={sketch.onFlattened} />
      )}
      <ScreenFrame isFixed title={field.label} footer={footer}>
        <Fitted shape={PIXELS}>
          {(size) => (
            <SketchPad
              tool="pen"
              color={colors.ink}
              label={t('signature.here')}
              marks={sketch.marks}
              pixels={PIXELS}
              size={size}
              onMark={sketch.add}
            >
              <Panel style={styles.paper}>
                <View style={styles.line} />
                <AppText kind="note">{t('signature.here')}</AppText>
              </Panel>
            </SketchPad>
          )}
        </Fitted>
      </ScreenFrame>
    </>
  );
}

const styles = StyleSheet.create({
  paper: { flex: 1, justifyContent: 'flex-end' },
  line: { height: 1, backgroundColor: colors.outline },
});
