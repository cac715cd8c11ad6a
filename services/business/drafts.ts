import type { Answers } from '@waypost/domain/answers';
import type { FormDef } from '@waypost/domain/forms';
import { answersFromPrefill } from '@waypost/domain/prefill';
import { Refusal } from '@waypost/domain/refusals';
import type { Core } from '../core';
import type { LocalSubmission } from '../database/repositories/submissions';
import { Failure } from '../failure';
import { currentForm } from './apps';
import { createDraftEditor, type DraftEditor } from './draftEditor';
import type { Photos } from './photos';

export interface NewDraft {
  formId: string;
  prefill?: Record<string, unknown>;
  taskId?: string;
}

export function blankDraft(
  { device, clock, userId }: Core,
  form: FormDef,
  values: Answers,
): LocalSubmission {
  const now = clock.instant();
  return {
    id: device.system.newId(),
    appId: form.appId,
    formId: form.id,
    formVersion: form.version,
    userId,
    values,
    additions: {},
    location: null,
    taskId: null,
    replacesId: null,
    replacedById: null,
    status: 'draft',
    createdAt: now,
    updatedAt: now,
    submittedAt: null,
    day: null,
    syncedAt: null,
  };
}

export function createDrafts(core: Core, photos: Photos) {
  /** An editor is here once for each screen that has it open. */
  const open: DraftEditor[] = [];

  // Two screens on one draft share its editor, or each would save over the other.
  function edit(form: FormDef, draft: LocalSubmission): DraftEditor {
    const editor: DraftEditor =
      open.find((other) => other.draft.id === draft.id && other.form.version === form.version) ??
      createDraftEditor(core, photos, form, draft, () => open.splice(open.indexOf(editor), 1));
    open.push(editor);
    return editor;
  }

  return {
    /** Nothing is stored until the user changes something. */
    async start({ formId, prefill = {}, taskId }: NewDraft): Promise<DraftEditor> {
      const form = await core.db.read((repositories) => currentForm(repositories, formId));
      if (!form) throw new Refusal('not_found', 'This form is not published');
      return edit(form, {
        ...blankDraft(core, form, answersFromPrefill(form, prefill)),
        taskId: taskId ?? null,
      });
    },

    /** A draft keeps the version that it was started on. */
    resume: (id: string, taskId?: string | null): Promise<DraftEditor> =>
      core.db.read(async ({ submissions, forms }) => {
        const draft = await submissions.get(id);
        if (draft.status !== 'draft') throw new Failure('already_submitted');
        const form = await forms.get(draft.formId, draft.formVersion);
        return edit(form, { ...draft, taskId: taskId ?? draft.taskId });
      }),

    /** For when the session ends under a form that is being filled in. */
    async saveOpen(): Promise<void> {
      await Promise.allSettled([...open].map((editor) => editor.save()));
    },
  };
}
