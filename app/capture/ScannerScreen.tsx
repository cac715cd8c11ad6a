import { useTranslation } from 'react-i18next';
import { CodeScanner } from '@/components/capture/CodeScanner';
import { useOpenCode } from '@/hooks/useLinks';

export function ScannerScreen() {
  const { t } = useTranslation();
  const openCode = useOpenCode();
  return <CodeScanner title={t('scanner.title')} onCode={openCode} />;
}
