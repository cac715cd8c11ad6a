import { isAnswered, type Answer } from '@waypost/domain/answers';
import type { FieldDef } from '@waypost/domain/forms';
import { prefillSchema } from '@waypost/domain/prefill';
import {
  pickTaskFields,
  TASK_DEFAULTS,
  TASK_FIELDS,
  type Task,
  type TaskFields,
} from '@waypost/domain/tasks';
import { problemWith } from '@waypost/domain/validation';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Toast from 'react-native-toast-message';
import { useServices } from '@/contexts/session';
import { useCurrentForm } from '../queries';
import { useAction } from '../useAction';
import { useDiscardGuard } from '../useDiscardGuard';

const BLANK: TaskFields = { ...TASK_DEFAULTS, title: '', assigneeId: '' };

export function useTaskForm(appId: string, task: Task | undefined) {
  const { t } = useTranslation();
  const { tasks, device } = useServices();
  const initial = task ?? BLANK;
  const [fields, setFields] = useState<TaskFields>(initial);
  const [hasTried, setHasTried] = useState(false);
  const form = useCurrentForm(fields.formId);

  const changed = TASK_FIELDS.filter((field) => fields[field] !== initial[field]);
  const leave = useDiscardGuard(changed.length > 0);
  const change = (changes: Partial<TaskFields>) => setFields((known) => ({ ...known, ...changes }));

  function findErrors() {
    const isPast =
      changed.includes('remindAt') && Date.parse(fields.remindAt ?? '') <= device.system.now();
    return {
      title: fields.title.trim() ? undefined : t('problems.required'),
      assigneeId: fields.assigneeId ? undefined : t('problems.required'),
      remindAt: isPast ? t('tasks.reminderPast') : undefined,
    };
  }

  const prefillProblem = (field: FieldDef) =>
    problemWith({ ...field, required: false }, fields.prefill[field.key]);

  function setPrefill({ key }: FieldDef, answer: Answer | undefined) {
    const entries = Object.entries({ ...fields.prefill, [key]: answer }).filter(([, value]) =>
      isAnswered(value),
    );
    change({ prefill: prefillSchema.parse(Object.fromEntries(entries)) });
  }

  const save = useAction(async () => {
    setHasTried(true);
    if (Object.values(findErrors()).some(Boolean) || form?.fields.some(prefillProblem)) {
      return Toast.show({ type: 'error', text1: t('tasks.checkFields') });
    }
    if (task) await tasks.edit(task, pickTaskFields(fields, changed));
    else await tasks.create(appId, fields);
    leave();
  });

  return {
    fields,
    form,
    change,
    setPrefill,
    save,
    errors: hasTried ? findErrors() : undefined,
    problemOf: (field: FieldDef) => (hasTried ? prefillProblem(field) : undefined),
  };
}
