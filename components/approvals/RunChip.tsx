import type { RunStatus } from '@waypost/domain/workflows';
import { useTranslation } from 'react-i18next';
import { StatusChip, type StatusLook } from '@/components/base/StatusChip';

const LOOKS: Record<RunStatus, StatusLook> = {
  running: { icon: 'sync-outline', tone: 'accent' },
  waiting_approval: { icon: 'hourglass-outline', tone: 'caution' },
  approved: { icon: 'checkmark-circle-outline', tone: 'good' },
  rejected: { icon: 'arrow-undo-outline', tone: 'bad' },
  done: { icon: 'checkmark-circle-outline', tone: 'good' },
  failed: { icon: 'alert-circle-outline', tone: 'bad' },
};

export function RunChip({ status }: { status: RunStatus }) {
  const { t } = useTranslation();
  return <StatusChip {...LOOKS[status]} label={t(`runs.status.${status}`)} />;
}
