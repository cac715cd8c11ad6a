import { isOverdue, type Task } from '@waypost/domain/tasks';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/base/AppText';
import { Panel } from '@/components/base/Panel';
import { ProgressBar } from '@/components/base/ProgressBar';
import { Row } from '@/components/base/Row';
import { StatusChip } from '@/components/base/StatusChip';

export function TaskProgress({ tasks, now }: { tasks: Task[]; now: number }) {
  const { t } = useTranslation();
  const total = tasks.filter(({ status }) => status !== 'cancelled').length;
  const done = tasks.filter(({ status }) => status === 'done').length;
  const overdue = tasks.filter((task) => isOverdue(task, now)).length;
  if (total === 0) return null;

  const summary = t('tasks.progress', { done, total });
  return (
    <Panel>
      <Row wraps>
        <AppText kind="strong">{summary}</AppText>
        {overdue > 0 && (
          <StatusChip
            icon="alert-circle-outline"
            tone="bad"
            label={t('tasks.overdueCount', { count: overdue })}
          />
        )}
      </Row>
      <ProgressBar label={summary} fraction={done / total} />
    </Panel>
  );
}
