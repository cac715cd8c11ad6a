import { picturesIn, shownMediaId } from '../answers';
import type { DayRange } from '../days';
import type { FormDef } from '../forms';
import type { Org } from '../people';
import type { Submission } from '../submissions';
import type { Review } from '../workflows';

/** The long edge of a picture in a report, in pixels. */
export const REPORT_PICTURE_EDGE = 640;

export const ENGLISH_REPORT_WORDS = {
  summary: 'Summary',
  submissions: 'Submissions',
  people: 'People',
  pictures: 'Photos and signatures',
  average: 'Average',
  lowest: 'Lowest',
  highest: 'Highest',
  yes: 'Yes',
  no: 'No',
  waiting: 'Awaiting approval',
  approved: 'Approved',
  rejected: 'Sent back',
  late: 'Arrived after the last report',
  notSynced: 'Not yet synced',
  replaced: 'Replaced by a correction',
  submittedFrom: 'Submitted from',
  nothing: 'Nothing was submitted in this range.',
  pictureLeftOut: 'Picture not included',
  picturesLeftOut: 'Pictures not included, each marked in its place:',
  rowsLeftOut:
    'This range is too large for one PDF. The CSV export has all of it. Submissions not listed or summarized here:',
  madeOffline: "Made without a connection. It has colleagues' work only up to",
  generated: 'Generated',
};
export type ReportWords = typeof ENGLISH_REPORT_WORDS;

export interface ReportEntry {
  submission: Submission;
  /** The version that was filled in, so that older answers keep their labels. */
  form: FormDef;
  authorName: string;
  review: Review | null;
}

export interface Report {
  org: Org;
  title: string;
  /** Null for a single submission, which needs no summary. */
  range: DayRange | null;
  entries: ReportEntry[];
  /** How many submissions the range holds, listed or not. */
  total: number;
  /** `data:` addresses by media id. A picture that is not here is marked as left out. */
  pictures: Map<string, string>;
  locale: string;
  words: ReportWords;
  generatedAt: string;
  /** The phone's last sync, when it had no connection to check for newer work. */
  asOf?: string | null;
}

export function pictureIdsIn(entries: ReportEntry[]): string[] {
  return entries.flatMap(({ submission }) =>
    Object.values(submission.values).flatMap(picturesIn).map(shownMediaId),
  );
}
