import { isPlace } from '@waypost/domain/answers';
import { placeText } from '@waypost/domain/answerText';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/base/AppText';
import { Banner } from '@/components/base/Banner';
import { Button, ButtonRow } from '@/components/base/Button';
import { useDevice } from '@/contexts/session';
import { useAction } from '@/hooks/useAction';
import type { AnswerInputProps } from './types';

export function PlaceAnswer({ answer, onChange }: AnswerInputProps) {
  const { t } = useTranslation();
  const { locator, system } = useDevice();
  const [trouble, setTrouble] = useState<'denied' | 'unavailable'>();

  const locate = useAction(async () => {
    const found = await locator.locate();
    setTrouble(typeof found === 'string' ? found : undefined);
    if (typeof found === 'object') onChange(found.place);
  });

  const openSettings = { label: t('common.openSettings'), onPress: system.openSettings };
  return (
    <>
      {isPlace(answer) && <AppText>{placeText(answer)}</AppText>}
      <ButtonRow>
        <Button
          grows
          look="quiet"
          icon="locate-outline"
          label={t(answer ? 'location.update' : 'location.use')}
          isBusy={locate.isBusy}
          onPress={locate.run}
        />
        {isPlace(answer) && (
          <Button
            grows
            look="danger"
            label={t('common.delete')}
            onPress={() => onChange(undefined)}
          />
        )}
      </ButtonRow>
      {trouble && (
        <Banner
          tone="caution"
          text={t(`location.${trouble}`)}
          detail={t('location.optional')}
          action={trouble === 'denied' ? openSettings : undefined}
        />
      )}
    </>
  );
}
