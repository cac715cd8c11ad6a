import { mediaIdsIn, type Place } from '@waypost/domain/answers';
import { dayIn } from '@waypost/domain/days';
import { limits } from '@waypost/domain/limits';
import { bodyOf } from '@waypost/domain/submissions';
import { byteLength } from '@waypost/domain/text';
import { accountOf, type Core } from '../core';
import type { Repositories } from '../database/repositories';
import type { Photo } from '../database/repositories/photos';
import type { LocalSubmission } from '../database/repositories/submissions';
import { Failure } from '../failure';
import { queueSubmission } from '../sync/queueSubmission';
import type { Photos } from './photos';

/**
 * The two ways that a draft is written. Neither can touch a submission that has left the draft
 * state.
 */
export function createDraftStorage({ db, clock, userId }: Core, photos: Photos) {
  async function write(
    draft: LocalSubmission,
    work: (repositories: Repositories) => Promise<void>,
  ) {
    const unused = await db.write(async (repositories) => {
      const stored = await repositories.submissions.find(draft.id);
      if (stored && stored.status !== 'draft') throw new Failure('already_submitted');
      await work(repositories);

      const named = mediaIdsIn(draft.values);
      const dropped = (await repositories.photos.ofSubmission(draft.id)).filter(
        ({ id }) => !named.includes(id),
      );
      await repositories.photos.remove(dropped.map(({ id }) => id));
      return dropped;
    });
    await photos.removeFiles(unused);
  }

  return {
    save: (draft: LocalSubmission, newPhotos: Photo[] = []) =>
      write(draft, async (repositories) => {
        await repositories.submissions.put([{ ...draft, updatedAt: clock.instant() }]);
        for (const photo of newPhotos) await repositories.photos.add(photo);
      }),

    /** Freezes the body, and queues it in the same transaction. */
    submit: (draft: LocalSubmission, place: Place | null) =>
      write(draft, async (repositories) => {
        const { org } = await accountOf(repositories, userId);
        // A copy already has the first one's time and place, and keeps them.
        const submittedAt = draft.submittedAt ?? clock.instant();
        const location = draft.copyOfId ? draft.location : place;
        const submission = {
          ...draft,
          submittedAt,
          location,
          updatedAt: submittedAt,
          day: dayIn(org.timeZone, submittedAt),
        };
        if (byteLength(JSON.stringify(bodyOf(submission))) > limits.submissionBytes) {
          throw new Failure('answers_too_large');
        }

        await queueSubmission(repositories, submission);
        if (draft.copyOfId) await supersedeRejected(repositories, draft.copyOfId, draft.id);
      }),
  };
}

/**
 * A rejected submission stays readable, but once its copy is submitted it no longer needs
 * attention.
 */
async function supersedeRejected(
  { submissions, outbox }: Repositories,
  id: string,
  copyId: string,
): Promise<void> {
  const first = await submissions.find(id);
  if (first?.status !== 'rejected') return;
  await submissions.put([{ ...first, replacedById: copyId }]);
  await outbox.removeSubmissions([id]);
}
