import type { Org, User } from '@waypost/domain/people';
import DataLoader from 'dataloader';
import type { Database } from '../database/connect';
import { prepare } from '../database/prepare';
import { digest } from './secrets';

/** Who is calling, with what every route needs to know about their org. */
export interface Caller extends Omit<User, 'disabled'>, Pick<Org, 'timeZone' | 'historyDays'> {
  catalogTag: string;
}

const selectCallers = prepare<{ caller: Caller | null }>(`
  select (
    select json_build_object('id', users.id, 'orgId', org_id, 'email', email, 'role', role,
      'displayName', display_name, 'timeZone', time_zone, 'historyDays', history_days,
      'catalogTag', catalog_tag)
    from tokens
    join users on users.id = tokens.user_id
    join orgs on orgs.id = users.org_id
    where hash = asked and (expires_at is null or expires_at > now()) and not disabled
  ) as caller
  from unnest($1::text[]) with ordinality as hashes (asked, place)
  order by place`);

/**
 * Asks the database on every call and caches nothing, so that disabling someone takes effect at
 * once. Calls that arrive together share one query.
 */
export function createCallerFinder(db: Database): (token: string) => Promise<Caller | undefined> {
  const loader = new DataLoader((hashes: readonly string[]) => selectCallers(db, [hashes]), {
    cache: false,
    batchScheduleFn: setImmediate,
  });
  return async (token) => (await loader.load(digest(token))).caller ?? undefined;
}
