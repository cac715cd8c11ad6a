import { picturesIn, type Answers, type PhotoAnswer } from '@waypost/domain/answers';
import { byId } from '@waypost/domain/collections';
import { holdsPictures } from '@waypost/domain/forms';
import { Refusal } from '@waypost/domain/refusals';
import { carryOver } from '@waypost/domain/versions';
import pLimit from 'p-limit';
import type { Core } from '../core';
import type { Photo } from '../database/repositories/photos';
import type { LocalSubmission } from '../database/repositories/submissions';
import { currentForm } from './apps';
import { blankDraft } from './drafts';
import { createDraftStorage } from './draftStorage';
import type { Photos } from './photos';

export interface Reopened {
  draftId: string;
  /** The labels of answers that did not carry over, whole or in part. */
  leftBehind: string[];
}

/** Reopens a submission that the server rejected, or that a reviewer sent back, as a new draft. */
export function createCopies(core: Core, photos: Photos) {
  const storage = createDraftStorage(core, photos);
  const inTurn = pLimit(1);

  function load(id: string) {
    return core.db.read(async (repositories) => {
      const first = await repositories.submissions.get(id);
      const filledIn = await repositories.forms.get(first.formId, first.formVersion);
      return {
        first,
        filledIn,
        form: (await currentForm(repositories, first.formId)) ?? filledIn,
        successor: await repositories.submissions.successorOf(id),
        firstPhotos: byId(await repositories.photos.ofSubmission(id)),
      };
    });
  }

  async function reopen(id: string): Promise<Reopened> {
    const { first, filledIn, form, successor, firstPhotos } = await load(id);
    const carried = carryOver(filledIn, form, first.values);
    const leftBehind = carried.leftBehind.map(({ label }) => label);
    // There is only ever one copy, or the same work could be submitted twice.
    if (successor?.status === 'draft') return { draftId: successor.id, leftBehind };
    if (successor || first.replacedById) {
      throw new Refusal('already_replaced', 'A copy has been submitted');
    }

    const draft = copyOf(first, blankDraft(core, form, {}));
    const newPhotos: Photo[] = [];
    async function duplicate(photoId: string | undefined): Promise<string | undefined> {
      // The server has a synced submission's pictures. A rejected one's exist only on this phone.
      if (!photoId || (first.status !== 'synced' && !(await photos.isOnPhone(photoId)))) {
        return undefined;
      }
      const copyId = await photos.duplicate(photoId);
      newPhotos.push({
        id: copyId,
        submissionId: draft.id,
        marks: firstPhotos.get(photoId)?.marks ?? [],
      });
      return copyId;
    }

    try {
      const values: Answers = { ...carried.answers };
      for (const { key, type, label } of form.fields.filter(holdsPictures)) {
        const pictures = picturesIn(values[key]);
        const [firstCopy, ...otherCopies] = await copyPictures(pictures, duplicate);
        if (firstCopy) values[key] = type === 'signature' ? firstCopy : [firstCopy, ...otherCopies];
        else delete values[key];
        if (picturesIn(values[key]).length < pictures.length) leftBehind.push(label);
      }
      await storage.save({ ...draft, values }, newPhotos);
      return { draftId: draft.id, leftBehind };
    } catch (error) {
      await photos.removeFiles(newPhotos);
      throw error;
    }
  }

  return { reopen: (id: string) => inTurn(() => reopen(id)) };
}

function copyOf(first: LocalSubmission, blank: LocalSubmission): LocalSubmission {
  const { createdAt, submittedAt, location, taskId } = first;
  const replacesId = first.status === 'synced' ? first.id : first.replacesId;
  return { ...blank, createdAt, submittedAt, location, taskId, replacesId, copyOfId: first.id };
}

async function copyPictures(
  pictures: PhotoAnswer[],
  duplicate: (id: string | undefined) => Promise<string | undefined>,
): Promise<PhotoAnswer[]> {
  const copies: PhotoAnswer[] = [];
  for (const picture of pictures) {
    // When only the marked-up copy is left, it stands in for the original.
    const [id, annotatedId] = [
      await duplicate(picture.id),
      await duplicate(picture.annotatedId),
    ].filter(Boolean);
    if (id) copies.push(annotatedId ? { id, annotatedId } : { id });
  }
  return copies;
}
