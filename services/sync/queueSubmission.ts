import { mediaIdsIn } from '@waypost/domain/answers';
import { submissionName } from '@waypost/domain/forms';
import { bodyOf } from '@waypost/domain/submissions';
import type { Repositories } from '../database/repositories';
import type { LocalSubmission } from '../database/repositories/submissions';

/**
 * Stores a submission as queued and puts it in the outbox, behind its photos. Call it inside a
 * write.
 */
export async function queueSubmission(
  { submissions, outbox }: Repositories,
  submission: LocalSubmission,
  photoIds = mediaIdsIn(submission.values),
): Promise<void> {
  const { id, appId, values, taskId, replacesId } = submission;
  const heading = (await submissions.headingsFor([submission]))(submission);
  const about = { appId, label: submissionName(heading, values) };

  await submissions.put([{ ...submission, status: 'queued', syncedAt: null }]);
  for (const photoId of photoIds) {
    await outbox.add({ ...about, kind: 'photo', entityId: photoId, payload: { submissionId: id } });
  }
  const waitsFor = [...photoIds, taskId, replacesId].filter((entityId) => entityId !== null);
  await outbox.add({
    ...about,
    kind: 'submission',
    entityId: id,
    payload: bodyOf(submission),
    waitsFor,
  });
}
