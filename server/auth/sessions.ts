import type { SignedIn } from '@waypost/domain/auth';
import { Refusal } from '@waypost/domain/refusals';
import type { Database } from '../database/connect';
import { fromNow, now } from '../database/expressions';
import { endStreams } from '../notices/streams';
import { getOrg } from '../orgs/orgs';
import { selectUsers } from '../people/queries';
import { digest, newSecret } from './secrets';

const CODE_LIFE = '5 minutes';
const ACCESS_SECONDS = 60 * 60;
const SESSION_LIFE = '120 days';

interface CodeRequest {
  userId: string;
  challenge: string;
  redirectUri: string;
}

export async function issueCode(db: Database, request: CodeRequest): Promise<string> {
  const code = newSecret();
  await db
    .insertInto('signInCodes')
    .values({ ...request, hash: digest(code), expiresAt: fromNow(CODE_LIFE) })
    .execute();
  return code;
}

interface CodeExchange {
  code: string;
  codeVerifier: string;
  redirectUri: string;
}

export async function startSession(db: Database, exchange: CodeExchange): Promise<SignedIn> {
  // Deleted before it is checked, so that a code gets one try.
  const issued = await db
    .deleteFrom('signInCodes')
    .where('hash', '=', digest(exchange.code))
    .where('expiresAt', '>', now)
    .returningAll()
    .executeTakeFirst();
  if (
    issued?.challenge !== digest(exchange.codeVerifier) ||
    issued.redirectUri !== exchange.redirectUri
  ) {
    throw new Refusal('invalid_grant', 'The sign-in code is used, expired or not for this app');
  }

  const refreshToken = newSecret();
  const session = await db
    .insertInto('sessions')
    .values({
      userId: issued.userId,
      refreshHash: digest(refreshToken),
      expiresAt: fromNow(SESSION_LIFE),
    })
    .returning(['id', 'userId'])
    .executeTakeFirstOrThrow();
  const user = await selectUsers(db).where('id', '=', session.userId).executeTakeFirstOrThrow();
  const org = await getOrg(db, user.orgId);
  return { ...(await issueAccess(db, session)), refreshToken, user, org };
}

/** The refresh token does not rotate: a reply lost on a weak link must not end the session. */
export async function refreshSession(db: Database, refreshToken: string) {
  const session = await db
    .updateTable('sessions')
    .set({ expiresAt: fromNow(SESSION_LIFE) })
    .where('refreshHash', '=', digest(refreshToken))
    .where('expiresAt', '>', now)
    .returning(['id', 'userId'])
    .executeTakeFirst();
  if (!session) throw new Refusal('session_ended', 'Sign in again');
  return issueAccess(db, session);
}

async function issueAccess(db: Database, session: { id: string; userId: string }) {
  const accessToken = newSecret();
  await db
    .insertInto('tokens')
    .values({
      hash: digest(accessToken),
      userId: session.userId,
      sessionId: session.id,
      expiresAt: fromNow(`${ACCESS_SECONDS} seconds`),
    })
    .execute();
  return { accessToken, expiresIn: ACCESS_SECONDS };
}

export async function endSession(db: Database, refreshToken: string): Promise<void> {
  await db.deleteFrom('sessions').where('refreshHash', '=', digest(refreshToken)).execute();
}

export async function issueApiToken(db: Database, userId: string): Promise<string> {
  const token = newSecret();
  await db
    .insertInto('tokens')
    .values({ hash: digest(token), userId })
    .execute();
  return token;
}

/** Ends every session, API token and open stream of one person. */
export async function revokeTokens(db: Database, userId: string): Promise<void> {
  for (const table of ['signInCodes', 'sessions', 'tokens'] as const) {
    await db.deleteFrom(table).where('userId', '=', userId).execute();
  }
  await endStreams(db, userId);
}
