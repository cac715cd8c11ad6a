import { dayIn, lastDays, type DayRange } from '@waypost/domain/days';
import type { FormDef } from '@waypost/domain/forms';
import { pictureIdsIn, type Report, type ReportEntry } from '@waypost/domain/report/content';
import { reportHtml } from '@waypost/domain/report/template';
import { accountOf, type Core } from '../core';
import type { Photos } from './photos';
import { summarize } from './submissions';

// Beyond these, a phone's web view runs short of memory.
const MOST_ROWS = 300;
const MOST_PICTURES = 80;

export type ReportLanguage = Pick<Report, 'locale' | 'words'>;
export type ReportContent = Pick<Report, 'title' | 'range' | 'entries' | 'asOf'>;

/**
 * The rows of a report. Undefined when this phone does not hold the whole range, or it is too
 * large.
 */
export function entriesOnPhone(
  { db, userId, clock }: Core,
  appId: string,
  formId: string,
  days: DayRange,
): Promise<ReportEntry[] | undefined> {
  return db.read(async (repositories) => {
    const { org } = await accountOf(repositories, userId);
    const firstWholeDay = lastDays(org.historyDays, dayIn(org.timeZone, clock.now())).from;
    if (days.from < firstWholeDay || !(await repositories.settings.get('pulledAt'))) {
      return undefined;
    }

    const submissions = await repositories.submissions.list(
      { appId, formId, days, counted: true },
      'oldest',
      MOST_ROWS + 1,
    );
    if (submissions.length > MOST_ROWS) return undefined;

    const forms = new Map<number, FormDef>();
    const entries: ReportEntry[] = [];
    for (const summary of await summarize(repositories, submissions)) {
      const version = summary.submission.formVersion;
      const form = forms.get(version) ?? (await repositories.forms.get(formId, version));
      forms.set(version, form);
      entries.push({ ...summary, form });
    }
    return pictureIdsIn(entries).length > MOST_PICTURES ? undefined : entries;
  });
}

/** Returns the address of a temporary PDF. A picture that cannot be had is marked as left out. */
export async function printOnPhone(
  core: Core,
  photos: Photos,
  content: ReportContent,
  language: ReportLanguage,
): Promise<string> {
  const { org } = await core.db.read((repositories) => accountOf(repositories, core.userId));
  const pictures = new Map<string, string>();
  await Promise.allSettled(
    pictureIdsIn(content.entries).map(async (id) => pictures.set(id, await photos.toDataUrl(id))),
  );
  const report = {
    ...content,
    ...language,
    org,
    pictures,
    total: content.entries.length,
    generatedAt: core.clock.instant(),
  };
  return core.device.documents.printPdf(reportHtml(report));
}
