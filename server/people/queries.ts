import { userSchema, type User } from '@waypost/domain/people';
import type { Database } from '../database/connect';
import { notFound } from '../http/errors';

/** People as others may see them: without password hashes or push tokens. */
export function selectUsers(db: Database) {
  return db.selectFrom('users').select(userSchema.keyof().options);
}

export function listUsers(db: Database, orgId: string): Promise<User[]> {
  return selectUsers(db).where('orgId', '=', orgId).orderBy('email').execute();
}

export async function getUser(
  db: Database,
  key: { orgId: string; id: string } | { orgId: string; email: string },
): Promise<User> {
  const user = await selectUsers(db)
    .where((match) => match.and(key))
    .executeTakeFirst();
  return user ?? notFound('person in this organization');
}
