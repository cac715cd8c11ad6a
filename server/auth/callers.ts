import type { Org, User } from '@waypost/domain/people';
import type { Database } from '../database/connect';
import { prepare } from '../database/prepare';
import { digest } from './secrets';

/** Who is calling, with what every route needs to know about their org. */
export interface Caller extends Omit<User, 'disabled'>, Pick<Org, 'timeZone' | 'historyDays'> {
  catalogTag: string;
}

const selectCaller = prepare<Caller>(`
  select users.id, org_id, email, display_name, role, time_zone, history_days, catalog_tag
  from tokens
  join users on users.id = tokens.user_id
  join orgs on orgs.id = users.org_id
  where hash = $1 and (expires_at is null or expires_at > now()) and not disabled`);

/** Asked of the database on every call, so that disabling someone takes effect at once. */
export async function findCaller(db: Database, token: string): Promise<Caller | undefined> {
  const [caller] = await selectCaller(db, [digest(token)]);
  return caller;
}
