import { isOverdue, type Task, type TaskStatus } from '@waypost/domain/tasks';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/base/Row';
import { StatusChip, type StatusLook } from '@/components/base/StatusChip';

const LOOKS: Record<TaskStatus, StatusLook> = {
  open: { icon: 'ellipse-outline', tone: 'plain' },
  in_progress: { icon: 'play-circle-outline', tone: 'accent' },
  done: { icon: 'checkmark-circle-outline', tone: 'good' },
  cancelled: { icon: 'close-circle-outline', tone: 'plain' },
};

export function TaskChips({ task, now }: { task: Task; now: number }) {
  const { t } = useTranslation();
  return (
    <Row wraps>
      <StatusChip {...LOOKS[task.status]} label={t(`tasks.status.${task.status}`)} />
      {isOverdue(task, now) && (
        <StatusChip icon="alert-circle-outline" tone="bad" label={t('tasks.overdue')} />
      )}
    </Row>
  );
}
