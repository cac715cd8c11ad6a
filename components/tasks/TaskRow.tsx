import { isOverdue, type Task } from '@waypost/domain/tasks';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/base/AppText';
import { TappablePanel } from '@/components/base/Panel';
import { useGo } from '@/hooks/routes';
import { useSpelling } from '@/hooks/useSpelling';
import { TaskChips } from './TaskChips';

interface TaskRowProps {
  task: Task;
  /** The other party: who assigned it, or who it is assigned to. */
  personName: string;
  now: number;
}

export function TaskRow({ task, personName, now }: TaskRowProps) {
  const { t } = useTranslation();
  const spelling = useSpelling();
  const go = useGo();
  const facts = [task.dueAt && t('tasks.due', { time: spelling.instant(task.dueAt) }), personName];
  return (
    <TappablePanel onPress={() => go.navigate('Task', { id: task.id })}>
      <AppText kind="strong" numberOfLines={2}>
        {task.title}
      </AppText>
      <AppText kind="note" color={isOverdue(task, now) ? 'bad' : 'mutedInk'}>
        {facts.filter(Boolean).join(' · ')}
      </AppText>
      <TaskChips task={task} now={now} />
    </TappablePanel>
  );
}
