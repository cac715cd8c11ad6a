import { manages } from '@waypost/domain/people';
import { isActive, taskStatusSchema, type Task } from '@waypost/domain/tasks';
import { useTranslation } from 'react-i18next';
import { AbsentRecord } from '@/components/base/AbsentRecord';
import { AppText } from '@/components/base/AppText';
import { Button } from '@/components/base/Button';
import { Fact } from '@/components/base/Fact';
import { Heading } from '@/components/base/Heading';
import { IconButton } from '@/components/base/IconButton';
import { LinkGroup } from '@/components/base/LinkGroup';
import { Panel } from '@/components/base/Panel';
import { ScreenFrame } from '@/components/base/ScreenFrame';
import { SubmissionRow } from '@/components/submissions/SubmissionRow';
import { SyncBar } from '@/components/sync/SyncBar';
import { ReminderField } from '@/components/tasks/ReminderField';
import { TaskChips } from '@/components/tasks/TaskChips';
import { FieldCard } from '@/components/ui/form/FieldCard';
import { OptionChips } from '@/components/ui/form/OptionChips';
import { useAccount, useServices } from '@/contexts/session';
import { useCurrentForm, usePeople, useSubmission } from '@/hooks/queries';
import { useGo, type ScreenProps } from '@/hooks/routes';
import { useAction } from '@/hooks/useAction';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useNow } from '@/hooks/useNow';
import { useSpelling } from '@/hooks/useSpelling';

export function TaskScreen({ route }: ScreenProps<'Task'>) {
  const { t } = useTranslation();
  const { id } = route.params;
  const task = useLiveQuery({
    on: ['tasks', 'outbox'],
    key: id,
    load: ({ tasks }) => tasks.find(id),
  });
  return task ? (
    <TaskDetail task={task} />
  ) : (
    <AbsentRecord title={t('tasks.one')} isLoading={task === undefined} />
  );
}

function TaskDetail({ task }: { task: Task }) {
  const { t } = useTranslation();
  const spelling = useSpelling();
  const { user } = useAccount();
  const { nameOf } = usePeople();
  const go = useGo();
  const now = useNow();
  const edit = useAction(useServices().tasks.edit);
  const form = useCurrentForm(task.formId);
  const linked = useSubmission(task.submissionId);

  const statuses = taskStatusSchema.options.map((value) => ({
    value,
    label: t(`tasks.status.${value}`),
  }));
  const actions = manages(user) && (
    <IconButton
      icon="create-outline"
      label={t('tasks.edit')}
      onPress={() => go.navigate('TaskForm', { appId: task.appId, task })}
    />
  );
  const footer = form && isActive(task) && task.assigneeId === user.id && (
    <Button
      icon="document-text-outline"
      label={t('tasks.fillForm')}
      onPress={() =>
        go.navigate('Form', { formId: form.id, prefill: task.prefill, taskId: task.id })
      }
    />
  );

  return (
    <ScreenFrame title={t('tasks.one')} actions={actions} footer={footer}>
      <SyncBar onlyTrouble />
      <Panel>
        <AppText kind="title">{task.title}</AppText>
        {task.notes ? <AppText selectable>{task.notes}</AppText> : null}
        <AppText kind="note">
          {t('tasks.fromTo', {
            creator: nameOf(task.creatorId),
            assignee: nameOf(task.assigneeId),
          })}
        </AppText>
        <TaskChips task={task} now={now} />
      </Panel>
      <LinkGroup>
        {task.dueAt && <Fact label={t('tasks.fields.dueAt')}>{spelling.instant(task.dueAt)}</Fact>}
        {form && <Fact label={t('tasks.fields.formId')}>{form.title}</Fact>}
      </LinkGroup>
      <FieldCard label={t('tasks.fields.status')}>
        <OptionChips
          label={t('tasks.fields.status')}
          options={statuses}
          chosen={[task.status]}
          onPress={(status) => edit.run(task, { status })}
        />
      </FieldCard>
      {isActive(task) && (
        <ReminderField
          value={task.remindAt}
          onChange={(remindAt) => edit.run(task, { remindAt })}
        />
      )}
      {linked && (
        <>
          <Heading>{t('tasks.fields.submissionId')}</Heading>
          <SubmissionRow summary={linked} />
        </>
      )}
    </ScreenFrame>
  );
}
