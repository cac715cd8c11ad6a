import { useTranslation } from 'react-i18next';
import { Button } from '@/components/base/Button';
import { Fact } from '@/components/base/Fact';
import { LinkGroup } from '@/components/base/LinkGroup';
import { NothingHere } from '@/components/base/NothingHere';
import { ScreenFrame } from '@/components/base/ScreenFrame';
import { reasonFor } from '@/services/failure';

interface CrashScreenProps {
  error: unknown;
  onRetry(): void;
}

export function CrashScreen({ error, onRetry }: CrashScreenProps) {
  const { t } = useTranslation();
  const { code, message } = reasonFor(error);
  return (
    <ScreenFrame title="Waypost" footer={<Button label={t('common.retry')} onPress={onRetry} />}>
      <NothingHere
        icon="bandage-outline"
        tone="caution"
        title={t('crash.title')}
        hint={t(code === 'storage_full' ? 'reasons.storage_full' : 'crash.hint')}
      />
      <LinkGroup>
        <Fact label={t('crash.details')}>{message}</Fact>
      </LinkGroup>
    </ScreenFrame>
  );
}
