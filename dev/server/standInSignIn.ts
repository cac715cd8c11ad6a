import { palette } from '@waypost/domain/palette';
import { roleSchema, type Role } from '@waypost/domain/people';
import { hashPassword } from '@/server/auth/passwords';
import { issueApiToken } from '@/server/auth/sessions';
import type { Context } from '@/server/context';
import type { Database } from '@/server/database/connect';

export const TEST_PASSWORD = 'waypost-demo';

export interface Identity {
  org: string;
  role: Role;
  name: string;
}

/** The same for the same person, always. Only a server given `withStandInSignIn` takes it. */
export function fixedToken({ org, role, name }: Identity): string {
  return `stand-in:${org}:${role}:${name}`;
}

export function emailOf({ name }: Pick<Identity, 'name'>): string {
  return `${name.toLowerCase()}@example.com`;
}

let testPasswordHash: Promise<string> | undefined;

/** Makes the org and the person if they are new, and returns a real API token of theirs. */
export async function provision(db: Database, identity: Identity): Promise<string> {
  const { org, role, name } = identity;
  const passwordHash = await (testPasswordHash ??= hashPassword(TEST_PASSWORD));
  await db
    .insertInto('orgs')
    .values({ id: org, name: org, timeZone: 'UTC', brandColor: palette.accent })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const user = await db
    .insertInto('users')
    .values({ orgId: org, email: emailOf(identity), displayName: name, role, passwordHash })
    .onConflict((conflict) => conflict.columns(['orgId', 'email']).doUpdateSet({ passwordHash }))
    .returning('id')
    .executeTakeFirstOrThrow();
  return issueApiToken(db, user.id);
}

/**
 * Lets a fixed token in for any org. It is swapped for a real one, so the real check still runs.
 */
export function withStandInSignIn(context: Context): Context {
  const realTokens = new Map<string, Promise<string>>();
  return {
    ...context,
    async findCaller(token) {
      const [scheme, org = '', role, name = ''] = token.split(':');
      if (scheme !== 'stand-in') return context.findCaller(token);
      const realToken =
        realTokens.get(token) ?? provision(context.db, { org, role: roleSchema.parse(role), name });
      realTokens.set(token, realToken);
      return context.findCaller(await realToken);
    },
  };
}
