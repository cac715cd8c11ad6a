import { publishApp } from '@/server/apps/publish';
import type { Caller } from '@/server/auth/callers';
import { hashPassword } from '@/server/auth/passwords';
import type { Context } from '@/server/context';
import { addOrg } from '@/server/orgs/orgs';
import { inviteUser } from '@/server/people/people';
import { TEST_PASSWORD } from '../server/standInSignIn';
import coldChain from './apps/cold-chain.json';
import pumpStations from './apps/pump-stations.json';
import siteSafety from './apps/site-safety.json';
import { DEMO_CREW, DEMO_LOGINS } from './people';
import { LOGO_SVG } from './pictures';
import { seedRecords } from './seedRecords';

/** Makes the demo org, unless it is there already. */
export async function seedDemo(given: Context, orgId: string): Promise<void> {
  const context = { ...given, mailer: undefined };
  const { db } = context;
  if (await db.selectFrom('orgs').select('id').where('id', '=', orgId).executeTakeFirst()) return;

  const org = await addOrg(db, {
    id: orgId,
    name: 'Riverbend Services',
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    brandColor: '#0B6B5D',
    logo: Buffer.from(LOGO_SVG).toString('base64'),
  });
  for (const app of [pumpStations, siteSafety, coldChain]) await publishApp(db, orgId, app);

  const callers: Caller[] = [];
  for (const person of [...DEMO_LOGINS, ...DEMO_CREW]) {
    const { user } = await inviteUser(context, orgId, person);
    callers.push({ ...org, ...user, catalogTag: 'seeding' });
  }
  await db
    .updateTable('users')
    .set({ passwordHash: await hashPassword(TEST_PASSWORD) })
    .where('orgId', '=', orgId)
    .execute();

  const workers = callers.filter(({ role }) => role === 'worker');
  const manager = callers.find(({ role }) => role === 'manager');
  if (manager) await seedRecords(context, manager, workers);
}
