import { limits } from '@waypost/domain/limits';
import type { TaskField } from '@waypost/domain/tasks';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/base/Button';
import { ScreenFrame } from '@/components/base/ScreenFrame';
import { PrefillFields } from '@/components/tasks/PrefillFields';
import { ReminderField } from '@/components/tasks/ReminderField';
import { SubmissionPicker } from '@/components/tasks/SubmissionPicker';
import { InstantInput } from '@/components/ui/form/DateInput';
import { FieldCard } from '@/components/ui/form/FieldCard';
import { SearchablePicker } from '@/components/ui/form/SearchablePicker';
import { TextBox } from '@/components/ui/form/TextBox';
import { useApp, usePeople } from '@/hooks/queries';
import type { ScreenProps } from '@/hooks/routes';
import { useTaskForm } from '@/hooks/tasks/useTaskForm';

export function TaskFormScreen({ route }: ScreenProps<'TaskForm'>) {
  const { t } = useTranslation();
  const { appId, task } = route.params;
  const { fields, form, errors, change, setPrefill, problemOf, save } = useTaskForm(appId, task);
  const { people } = usePeople();
  const app = useApp(appId);

  const label = (field: TaskField) => t(`tasks.fields.${field}`);
  const assignees = people
    .filter(({ id, disabled }) => !disabled || id === fields.assigneeId)
    .map(({ id, displayName, email }) => ({ value: id, label: displayName, note: email }));
  const forms = app?.forms.map(({ id, title }) => ({ value: id, label: title })) ?? [];

  return (
    <ScreenFrame
      title={t(task ? 'tasks.edit' : 'tasks.new')}
      footer={
        <Button
          label={t(task ? 'common.save' : 'tasks.assign')}
          isBusy={save.isBusy}
          onPress={save.run}
        />
      }
    >
      <FieldCard label={label('title')} isRequired error={errors?.title}>
        <TextBox
          label={label('title')}
          maxLength={limits.titleCharacters}
          value={fields.title}
          onChangeText={(title) => change({ title })}
        />
      </FieldCard>
      <FieldCard label={label('assigneeId')} isRequired error={errors?.assigneeId}>
        <SearchablePicker
          label={label('assigneeId')}
          options={assignees}
          chosen={[fields.assigneeId]}
          onPress={(assigneeId) => change({ assigneeId })}
        />
      </FieldCard>
      <FieldCard label={label('dueAt')}>
        <InstantInput
          label={label('dueAt')}
          value={fields.dueAt ?? undefined}
          onChange={(dueAt) => change({ dueAt })}
          onClear={() => change({ dueAt: null })}
        />
      </FieldCard>
      <ReminderField
        value={fields.remindAt}
        error={errors?.remindAt}
        onChange={(remindAt) => change({ remindAt })}
      />
      <FieldCard label={label('notes')}>
        <TextBox
          multiline
          label={label('notes')}
          maxLength={limits.noteCharacters}
          value={fields.notes}
          onChangeText={(notes) => change({ notes })}
        />
      </FieldCard>
      <FieldCard label={label('submissionId')}>
        <SubmissionPicker
          label={label('submissionId')}
          appId={appId}
          value={fields.submissionId}
          onChange={(submissionId) => change({ submissionId })}
        />
      </FieldCard>
      <FieldCard label={label('formId')} hint={t('tasks.formHint')}>
        <SearchablePicker
          label={label('formId')}
          options={forms}
          chosen={[fields.formId ?? '']}
          onPress={(formId) => formId !== fields.formId && change({ formId, prefill: {} })}
          onClear={() => change({ formId: null, prefill: {} })}
        />
      </FieldCard>
      {form && (
        <PrefillFields
          key={form.id}
          form={form}
          prefill={fields.prefill}
          problemOf={problemOf}
          onChange={setPrefill}
        />
      )}
    </ScreenFrame>
  );
}
