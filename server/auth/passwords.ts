import { hash, verify } from '@node-rs/argon2';
import type { User } from '@waypost/domain/people';
import { Refusal } from '@waypost/domain/refusals';
import pLimit from 'p-limit';
import type { Context } from '../context';
import type { Database } from '../database/connect';
import { fromNow, now } from '../database/expressions';
import { selectUsers } from '../people/queries';
import { refundTry, spendTry } from './allowances';
import { digest, newSecret } from './secrets';

export const SHORTEST_PASSWORD = 10;

// Each hash takes 19 MB.
const inTurn = pLimit(2);

export function hashPassword(password: string): Promise<string> {
  return inTurn(() => hash(password.normalize()));
}

interface SignInTry {
  org: string;
  email: string;
  password: string;
  address: string;
}

/**
 * Returns the user's id. Only wrong guesses count, so a crew on one address is never locked out.
 */
export async function checkPassword(db: Database, attempt: SignInTry): Promise<string> {
  const { org, email, password, address } = attempt;
  const allowances = [
    { key: `guess ${org} ${email} from ${address}`, tries: 10 },
    { key: `guess ${org} ${email}`, tries: 50 },
    { key: `guess from ${address}`, tries: 500 },
  ];
  await spendTry(db, allowances);

  const user = await db
    .selectFrom('users')
    .select(['id', 'passwordHash'])
    .where((match) => match.and({ orgId: org, email, disabled: false }))
    .executeTakeFirst();
  const matches = await isPasswordOf(user?.passwordHash, password);
  if (!user || !matches) throw new Refusal('unauthorized', 'That email and password do not match.');

  await refundTry(db, allowances);
  return user.id;
}

async function isPasswordOf(stored: string | null | undefined, password: string): Promise<boolean> {
  if (stored) return inTurn(() => verify(stored, password.normalize()));
  // Takes as long as a real check, so that timing does not tell who has an account.
  await hashPassword(password);
  return false;
}

export async function createPasswordLink(
  { db, publicUrl }: Pick<Context, 'db' | 'publicUrl'>,
  userId: string,
  life = '7 days',
): Promise<string> {
  const token = newSecret();
  await db
    .insertInto('passwordLinks')
    .values({ hash: digest(token), userId, expiresAt: fromNow(life) })
    .execute();
  return `${publicUrl}/auth/set-password?token=${token}`;
}

export async function ownerOfLink(db: Database, token: string): Promise<User> {
  const user = await selectUsers(db)
    .innerJoin('passwordLinks', 'passwordLinks.userId', 'users.id')
    .where('hash', '=', digest(token))
    .where('expiresAt', '>', now)
    .where('disabled', '=', false)
    .forUpdate('passwordLinks')
    .executeTakeFirst();
  if (!user) {
    throw new Refusal(
      'not_found',
      'This link has been used or has expired. Ask your admin for a new one.',
    );
  }
  return user;
}

export async function setPassword(db: Database, token: string, password: string): Promise<void> {
  if (password.length < SHORTEST_PASSWORD) {
    throw new Refusal('invalid_request', `Use at least ${SHORTEST_PASSWORD} characters.`);
  }
  const passwordHash = await hashPassword(password);
  await db.transaction().execute(async (tx) => {
    const { id } = await ownerOfLink(tx, token);
    await tx.updateTable('users').set({ passwordHash }).where('id', '=', id).execute();
    await tx.deleteFrom('passwordLinks').where('userId', '=', id).execute();
    // Whoever knew the old password is signed out. Their phones keep unsent work.
    await tx.deleteFrom('sessions').where('userId', '=', id).execute();
  });
}
