import { byId } from '@waypost/domain/collections';
import { Refusal } from '@waypost/domain/refusals';
import type { Caller } from '../auth/callers';
import type { Database } from '../database/connect';
import { anyOf } from '../database/expressions';
import type { Accepted } from './judge';

/**
 * Looks up the photos, originals and tasks that submissions name, and returns the check for each.
 */
export async function loadLinkCheck(db: Database, caller: Caller, submissions: Accepted[]) {
  const { orgId, id: userId } = caller;
  const uploads = await lookUp(
    submissions.flatMap(({ mediaIds }) => mediaIds),
    (ids) =>
      db
        .selectFrom('media')
        .select('id')
        .where((match) => match.and({ orgId, userId }))
        .where('id', '=', anyOf(ids)),
  );
  const originals = await lookUp(
    submissions.flatMap(({ replacesId }) => replacesId ?? []),
    (ids) =>
      db
        .selectFrom('submissions')
        .select(['id', 'userId', 'formId'])
        .where('orgId', '=', orgId)
        .where('id', '=', anyOf(ids)),
  );
  const ownTasks = await lookUp(
    submissions.flatMap(({ taskId }) => taskId ?? []),
    (ids) =>
      db
        .selectFrom('tasks')
        .select('id')
        .where((match) => match.and({ orgId, assigneeId: userId }))
        .where('id', '=', anyOf(ids)),
  );

  return (submission: Accepted): Accepted => {
    const { mediaIds, formId, replacesId, taskId } = submission;
    if (replacesId) {
      const original = originals.get(replacesId);
      if (!original) {
        throw new Refusal('original_missing', 'The submission to replace is not here yet');
      }
      if (original.userId !== userId) {
        throw new Refusal('forbidden', 'Only its author can replace a submission');
      }
      if (original.formId !== formId) {
        throw new Refusal('invalid_request', 'replacesId: Belongs to another form');
      }
    }
    const missing = mediaIds.filter((id) => !uploads.has(id));
    if (missing.length > 0) {
      throw new Refusal('media_missing', `Upload these first: ${missing.join(', ')}`);
    }
    return taskId && !ownTasks.has(taskId) ? { ...submission, taskId: null } : submission;
  };
}

// Most submissions name nothing, and then cost no query.
async function lookUp<Row extends { id: string }>(
  ids: string[],
  select: (ids: string[]) => { execute(): Promise<Row[]> },
): Promise<Map<string, Row>> {
  return byId(ids.length > 0 ? await select(ids).execute() : []);
}
