import { manages } from '@waypost/domain/people';
import { Refusal } from '@waypost/domain/refusals';
import type { Catalog } from '../apps/catalog';
import type { Caller } from '../auth/callers';
import { digest } from '../auth/secrets';
import type { Database } from '../database/connect';
import { sharedFormIds } from '../submissions/queries';
import { isLogged, type LogMark } from './changeLog';

/** How far a phone has read. Definitions run ahead of records, so that forms arrive first. */
export interface Cursor {
  definitions: LogMark;
  recordsSeq: number;
}

export const START: Cursor = { definitions: { seq: 0, tag: 0 }, recordsSeq: 0 };

/** Changes whenever this person may see something else than before. */
export function rightsOf(caller: Caller, catalog: Catalog): string {
  const forms = manages(caller) ? 'all' : sharedFormIds(catalog).sort();
  const days = forms.length > 0 ? caller.historyDays : 0;
  return digest(JSON.stringify([caller.id, forms, days])).slice(0, 12);
}

export function writeCursor({ definitions, recordsSeq }: Cursor, rights: string): string {
  return [definitions.seq, definitions.tag, recordsSeq, rights].join('.');
}

export async function readCursor(db: Database, text: string, rights: string): Promise<Cursor> {
  const [, seq, tag, recordsSeq, rightsThen] =
    /^(\d{1,15})\.(\d{1,15})\.(\d{1,15})\.(.+)$/.exec(text) ?? [];
  const definitions = { seq: Number(seq), tag: Number(tag) };
  // After a restore the same number names another row, which has another tag.
  if (rightsThen !== rights || !(await isLogged(db, definitions))) {
    throw new Refusal('cursor_expired', 'Pull again from the start, without `since`');
  }
  return { definitions, recordsSeq: Number(recordsSeq) };
}
