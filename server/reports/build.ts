import { byId } from '@waypost/domain/collections';
import type { Org } from '@waypost/domain/people';
import { Refusal } from '@waypost/domain/refusals';
import {
  ENGLISH_REPORT_WORDS,
  pictureIdsIn,
  REPORT_PICTURE_EDGE,
  type Report,
  type ReportEntry,
} from '@waypost/domain/report/content';
import { reviewOf } from '@waypost/domain/workflows';
import type { Selectable } from 'kysely';
import { listFormVersions } from '../apps/forms';
import type { Context } from '../context';
import type { Database } from '../database/connect';
import { anyOf } from '../database/expressions';
import type { Tables } from '../database/tables';
import { notFound } from '../http/errors';
import { thumbnailOf } from '../media/resize';
import { listUsers } from '../people/queries';
import { pagesOf } from '../submissions/pages';
import { notReplaced, submissionsOf, type SubmissionQuery } from '../submissions/queries';

// Chromium's memory grows with the document: about 380 MB for 1,000 rows.
const MOST_ROWS = 2000;
const MOST_ANSWER_BYTES = 8 * 1024 * 1024;
const MOST_PICTURE_BYTES = 8 * 1024 * 1024;

export type StoredRun = Selectable<Tables['reportRuns']>;

export function submissionsIn(
  db: Database,
  { orgId, formId, rangeFrom, rangeTo, lateSince, cutOff }: StoredRun,
): SubmissionQuery {
  return notReplaced(submissionsOf(db, orgId))
    .where('formId', '=', formId)
    .where('day', '<=', rangeTo)
    .where('syncedAt', '<=', cutOff ?? 'infinity')
    .where((is) => is('day', '>=', rangeFrom).or('syncedAt', '>', lateSince));
}

export async function gatherReport(context: Context, org: Org, run: StoredRun): Promise<Report> {
  const entries = await listEntries(context.db, run);
  const { total } = await submissionsIn(context.db, run)
    .select(({ fn }) => fn.countAll<number>().as('total'))
    .executeTakeFirstOrThrow();
  return {
    org,
    title: run.title,
    range: { from: run.rangeFrom, to: run.rangeTo },
    entries,
    total,
    pictures: await loadPictures(context, org.id, pictureIdsIn(entries)),
    locale: 'en-GB',
    words: ENGLISH_REPORT_WORDS,
    generatedAt: new Date().toISOString(),
  };
}

async function listEntries(db: Database, run: StoredRun): Promise<ReportEntry[]> {
  const versions = await listFormVersions(db, run.orgId, run.formId);
  const people = byId(await listUsers(db, run.orgId));
  const entries: ReportEntry[] = [];
  let bytes = 0;
  for await (const page of pagesOf(submissionsIn(db, run))) {
    for (const submission of page) {
      bytes += submission.bytes;
      if (entries.length === MOST_ROWS || bytes > MOST_ANSWER_BYTES) return entries;
      entries.push({
        submission,
        form:
          versions.find(({ version }) => version === submission.formVersion) ?? notFound('form'),
        authorName: people.get(submission.userId)?.displayName ?? '',
        review: reviewOf(submission.runs ?? []),
      });
    }
  }
  return entries;
}

/** Pictures past the budget, or unreadable, are left out. The template says so. */
async function loadPictures(
  { db, media }: Context,
  orgId: string,
  ids: string[],
): Promise<Map<string, string>> {
  const stored = byId(
    await db
      .selectFrom('media')
      .select(['id', 'key'])
      .where('orgId', '=', orgId)
      .where('id', '=', anyOf(ids))
      .execute(),
  );
  const pictures = new Map<string, string>();
  let bytes = 0;
  for (const { id, key } of ids.flatMap((wanted) => stored.get(wanted) ?? [])) {
    try {
      const jpeg = await thumbnailOf(media, key, REPORT_PICTURE_EDGE);
      bytes += jpeg.length;
      if (bytes > MOST_PICTURE_BYTES) break;
      pictures.set(id, `data:image/jpeg;base64,${jpeg.toString('base64')}`);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
    }
  }
  return pictures;
}
