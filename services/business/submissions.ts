import { byId, groupBy } from '@waypost/domain/collections';
import { submissionName, type FormDef } from '@waypost/domain/forms';
import { Refusal } from '@waypost/domain/refusals';
import { reviewOf, type Review, type WorkflowRun } from '@waypost/domain/workflows';
import type { Core } from '../core';
import type { Repositories } from '../database/repositories';
import type { SubmissionFilter, SubmissionOrder } from '../database/repositories/submissionQueries';
import type { LocalSubmission } from '../database/repositories/submissions';
import type { Photos } from './photos';

/** A submission with what a list shows of it. */
export interface SubmissionSummary {
  submission: LocalSubmission;
  title: string;
  formTitle: string;
  authorName: string;
  runs: WorkflowRun[];
  review: Review | null;
}

export interface SubmissionDetail extends SubmissionSummary {
  form: FormDef;
  /** The copy or correction made of it, if it is on this phone. */
  successor: LocalSubmission | undefined;
}

export async function summarize(
  repositories: Repositories,
  submissions: LocalSubmission[],
): Promise<SubmissionSummary[]> {
  const headingOf = await repositories.submissions.headingsFor(submissions);
  const authors = byId(
    await repositories.users.findAll([...new Set(submissions.map(({ userId }) => userId))]),
  );
  const runsOf = groupBy(
    await repositories.runs.ofSubmissions(submissions.map(({ id }) => id)),
    (run) => run.submissionId,
  );
  return submissions.map((submission) => {
    const heading = headingOf(submission);
    const runs = runsOf.get(submission.id) ?? [];
    return {
      submission,
      title: submissionName(heading, submission.values),
      formTitle: heading.title,
      authorName: authors.get(submission.userId)?.displayName ?? '',
      runs,
      review: reviewOf(runs),
    };
  });
}

async function detailOf(repositories: Repositories, id: string): Promise<SubmissionDetail | null> {
  const [summary] = await summarize(repositories, await repositories.submissions.findAll([id]));
  if (!summary) return null;
  const form = await repositories.forms.get(
    summary.submission.formId,
    summary.submission.formVersion,
  );
  return { ...summary, form, successor: await repositories.submissions.successorOf(id) };
}

export function createSubmissions({ db }: Core, photos: Photos) {
  function list(
    filter: SubmissionFilter,
    order: SubmissionOrder,
    limit: number,
  ): Promise<SubmissionSummary[]> {
    return db.read(async (repositories) =>
      summarize(repositories, await repositories.submissions.list(filter, order, limit)),
    );
  }

  return {
    list,
    detail: (id: string) => db.read((repositories) => detailOf(repositories, id)),

    /** What this phone knows of the asset that a draft is about, beyond that draft itself. */
    async aboutAsset({ id, appId, formId, userId, replacesId }: LocalSubmission, asset: string) {
      const isAnother = ({ submission }: SubmissionSummary) =>
        submission.id !== id && submission.id !== replacesId;
      const visits = asset ? await list({ appId, formId, asset, counted: true }, 'newest', 2) : [];
      const drafts = asset
        ? await list({ appId, formId, userId, asset, status: 'draft' }, 'newest', 2)
        : [];
      return { lastVisit: visits.find(isAnother), otherDraft: drafts.find(isAnother) };
    },

    /**
     * A draft or a rejected submission goes at once, with its photos. A synced one is deleted on
     * the server.
     */
    async remove(id: string): Promise<void> {
      const removed = await db.write(async (repositories) => {
        const detail = await detailOf(repositories, id);
        if (!detail) return [];
        const { status, appId } = detail.submission;
        if (status === 'queued' || status === 'syncing') {
          throw new Refusal('not_ready', 'It is on its way to the server');
        }
        if (status === 'synced') {
          await repositories.outbox.add({
            kind: 'deletion',
            entityId: id,
            appId,
            label: detail.title,
            payload: null,
          });
          return [];
        }
        const own = await repositories.photos.ofSubmission(id);
        await repositories.photos.remove(own.map((photo) => photo.id));
        await repositories.outbox.removeSubmissions([id]);
        await repositories.submissions.remove([id]);
        return own;
      });
      await photos.removeFiles(removed);
    },
  };
}
