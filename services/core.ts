import { dayIn, type Day } from '@waypost/domain/days';
import type { Org, User } from '@waypost/domain/people';
import type { StoreApi } from 'zustand/vanilla';
import type { Api } from './api/api';
import type { Database } from './database/database';
import type { Repositories } from './database/repositories';
import type { Device } from './device/device';
import type { Clock } from './sync/clock';
import type { SyncStatus } from './sync/status';

/** What every service of one signed-in user is built on. */
export interface Core {
  userId: string;
  device: Device;
  db: Database;
  api: Api;
  clock: Clock;
  status: StoreApi<SyncStatus>;
}

export interface Account {
  user: User;
  org: Org;
}

export async function accountOf({ users, orgs }: Repositories, userId: string): Promise<Account> {
  const user = await users.get(userId);
  return { user, org: await orgs.get(user.orgId) };
}

export async function todayInOrg({ db, userId, clock }: Core): Promise<Day> {
  const { org } = await db.read((repositories) => accountOf(repositories, userId));
  return dayIn(org.timeZone, clock.now());
}
