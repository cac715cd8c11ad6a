import type { SyncPage } from '@waypost/domain/sync';
import type { Caller } from '../auth/callers';
import type { Context } from '../context';
import { newestChange, readDefinitions, readRecords, type LogRow } from './changeLog';
import { readCursor, rightsOf, START, writeCursor } from './cursor';
import { loadChanges } from './loaders';

export async function pull(
  { db, catalogs }: Context,
  caller: Caller,
  since: string | undefined,
): Promise<SyncPage> {
  const catalog = await catalogs.of(caller);
  const rights = rightsOf(caller, catalog);
  let { definitions, recordsSeq } = since ? await readCursor(db, since, rights) : START;
  const newest = (await newestChange(db, caller, catalog)) ?? definitions;

  const rows: LogRow[] = [];
  if (definitions.seq < newest.seq) {
    const page = await readDefinitions(db, caller.orgId, definitions.seq, newest);
    rows.push(...page.rows);
    definitions = page.end;
  }
  // The very first page has no records, so that work can start while history is still arriving.
  if (since && definitions.seq === newest.seq && recordsSeq < newest.seq) {
    const page = await readRecords(db, caller, catalog, recordsSeq, newest);
    rows.push(...page.rows);
    recordsSeq = page.end.seq;
  }

  return {
    changes: await loadChanges({ db, caller, catalog }, rows),
    cursor: writeCursor({ definitions, recordsSeq }, rights),
    more: recordsSeq < newest.seq,
    serverTime: new Date().toISOString(),
  };
}
