import { manages } from '@waypost/domain/people';
import type { EntityName } from '@waypost/domain/sync';
import type { Catalog } from '../apps/catalog';
import type { Caller } from '../auth/callers';
import type { Database } from '../database/connect';
import { prepare } from '../database/prepare';
import { sharedFormIds } from '../submissions/queries';

const PAGE_ROWS = 4000;
const PAGE_BYTES = 3 * 1024 * 1024;

export interface LogMark {
  seq: number;
  tag: number;
}

export interface LogRow extends LogMark {
  entity: EntityName;
  entityId: string;
  bytes: number;
}

export interface LogPage {
  rows: LogRow[];
  /** Where the next page starts. */
  end: LogMark;
}

// Forms are listed by PostgreSQL, so that one published during this very pull is not passed over.
const RECORD_AUDIENCES = `
  select 'managers' as name where $3
  union select 'form:' || id from forms where org_id = $1 and ($3 or id = any($4))`;
const COLUMNS = 'seq, tag, entity, entity_id, bytes';

function readerOf(caller: Caller, catalog: Catalog): unknown[] {
  return [caller.orgId, caller.id, manages(caller), sharedFormIds(catalog)];
}

const selectMark = prepare('select from changes where seq = $1 and tag = $2::bigint');

export async function isLogged(db: Database, { seq, tag }: LogMark): Promise<boolean> {
  return (await selectMark(db, [seq, tag])).length > 0;
}

const selectNewest = prepare<LogMark>(`
  (select seq, tag from changes where user_id = $2 order by seq desc limit 1)
  union all
  select newest.* from (${RECORD_AUDIENCES} union select 'everyone') audiences, lateral (
    select seq, tag from changes where org_id = $1 and audience = name order by seq desc limit 1
  ) newest
  order by seq desc limit 1`);

/** The newest change that concerns this person. Every earlier one in their org has committed. */
export async function newestChange(
  db: Database,
  caller: Caller,
  catalog: Catalog,
): Promise<LogMark | undefined> {
  const [newest] = await selectNewest(db, readerOf(caller, catalog));
  return newest;
}

const selectDefinitions = prepare<LogRow>(`
  select ${COLUMNS} from changes
  where org_id = $1 and audience = 'everyone' and seq > $2 and seq <= $3
  order by seq limit ${PAGE_ROWS}`);

export async function readDefinitions(
  db: Database,
  orgId: string,
  after: number,
  until: LogMark,
): Promise<LogPage> {
  return pageOf(await selectDefinitions(db, [orgId, after, until.seq]), until);
}

const selectRecords = prepare<LogRow>(`
  (select ${COLUMNS} from changes where user_id = $2 and seq > $5 and seq <= $6
   order by seq limit ${PAGE_ROWS})
  union
  select shared.* from (${RECORD_AUDIENCES}) audiences, lateral (
    select ${COLUMNS} from changes
    where org_id = $1 and audience = name and seq > $5 and seq <= $6
      and (name = 'managers' or logged_at > now() - make_interval(days => $7))
    order by seq limit ${PAGE_ROWS}
  ) shared
  order by seq limit ${PAGE_ROWS}`);

export async function readRecords(
  db: Database,
  caller: Caller,
  catalog: Catalog,
  after: number,
  until: LogMark,
): Promise<LogPage> {
  const rows = await selectRecords(db, [
    ...readerOf(caller, catalog),
    after,
    until.seq,
    caller.historyDays,
  ]);
  return pageOf(rows, until);
}

function pageOf(candidates: LogRow[], until: LogMark): LogPage {
  let bytes = 0;
  for (const [index, row] of candidates.entries()) {
    bytes += row.bytes;
    if (bytes >= PAGE_BYTES || index + 1 === PAGE_ROWS) {
      return { rows: candidates.slice(0, index + 1), end: row };
    }
  }
  return { rows: candidates, end: until };
}
