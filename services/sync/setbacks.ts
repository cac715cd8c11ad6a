import { Refusal } from '@waypost/domain/refusals';
import type { Repositories } from '../database/repositories';
import { reasonFor, type Reason } from '../failure';
import { backOff } from './backOff';
import type { Undelivered } from './deliver';
import type { OutboxItem } from './outboxItems';
import { queueSubmission } from './queueSubmission';

/** Decides what becomes of an item that was not delivered. Only a final refusal stops one. */
export async function recordSetback(
  repositories: Repositories,
  { item, error }: Undelivered,
  now: number,
): Promise<void> {
  const { outbox, submissions } = repositories;
  const reason = reasonFor(error);

  // The pull brings the decision that stood, with a notice of it.
  if (reason.code === 'already_decided') return outbox.remove(item.seq);
  if (reason.code === 'photo_missing' || (error instanceof Refusal && error.isFinal)) {
    return stop(repositories, item, reason);
  }

  if (reason.code === 'media_missing' && item.kind === 'submission') {
    await outbox.remove(item.seq);
    await queueSubmission(repositories, await submissions.get(item.entityId));
  }
  // The first time photos turn out to be missing, uploading them is all the wait that is needed.
  const isFixable = reason.code === 'media_missing' && item.reason?.code !== 'media_missing';
  await outbox.postpone(
    item.entityId,
    item.attempts + 1,
    isFixable ? 0 : now + backOff(item.attempts),
    reason,
  );
}

async function stop(
  { outbox, submissions }: Repositories,
  item: OutboxItem,
  reason: Reason,
): Promise<void> {
  if (item.kind !== 'submission' && item.kind !== 'photo') {
    return outbox.stop(item.entityId, reason);
  }

  const submissionId = item.kind === 'photo' ? item.payload.submissionId : item.entityId;
  await outbox.removePhotosOf(submissionId);
  await outbox.stop(submissionId, reason);
  await submissions.setStatus([submissionId], 'rejected', reason);
}
