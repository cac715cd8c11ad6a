import { whileDatabaseIsDown } from '@/dev/server/databases';
import { fixedToken, TEST_PASSWORD } from '@/dev/server/standInSignIn';
import { createCallerFinder } from '@/server/auth/callers';
import { digest } from '@/server/auth/secrets';
import { clientFor } from '../support/client';
import { eventually } from '../support/eventually';
import { daysAgo } from '../support/samples';
import { setUpServer } from '../support/server';

const { server, org } = setUpServer({ withMail: true });
const redirectUri = 'waypost://signed-in';
const codeVerifier = 'a-verifier-that-only-the-app-knows';
const nobody = () => clientFor(server.url);

function postForm(path, fields) {
  return fetch(server.url + path, {
    method: 'POST',
    body: new URLSearchParams(fields),
    redirect: 'manual',
  });
}

function signInPath(changes) {
  const query = {
    org: org.id,
    redirect_uri: redirectUri,
    state: 's',
    code_challenge: digest(codeVerifier),
    code_challenge_method: 'S256',
  };
  return `/auth/sign-in?${new URLSearchParams({ ...query, ...changes })}`;
}

const tryPassword = (email, password) => postForm(signInPath(), { email, password });
const exchange = (code, changes) =>
  nobody().post('/auth/token', { code, codeVerifier, redirectUri, ...changes });
const pathOf = (link) => link.replace('http://127.0.0.1', '');

async function getCode() {
  const response = await tryPassword(org.worker.email, TEST_PASSWORD);
  return new URL(response.headers.get('location')).searchParams.get('code');
}

const signIn = async () => (await exchange(await getCode())).body;
const newLinkPath = async () =>
  pathOf((await org.admin.post(`/admin/users/${org.worker.id}/password-link`)).body.passwordLink);

describe('signing in', () => {
  test('finds an org however its name is typed', async () => {
    expect(
      (await nobody().post('/auth/start', { org: ` ${org.id.toUpperCase()} ` })).body.org,
    ).toBe(org.id);
  });

  test('names an unknown org', async () => {
    expect(await nobody().post('/auth/start', { org: 'nope' })).toMatchObject({
      status: 404,
      body: { code: 'unknown_org' },
    });
  });

  test('gives a token that works', async () => {
    const { accessToken } = await signIn();
    expect((await clientFor(server.url, accessToken).get('/me')).body.id).toBe(org.worker.id);
  });

  test('takes a code only once', async () => {
    const code = await getCode();
    await exchange(code);
    expect((await exchange(code)).body.code).toBe('invalid_grant');
  });

  test('refuses a code without its verifier', async () => {
    expect((await exchange(await getCode(), { codeVerifier: 'another' })).body.code).toBe(
      'invalid_grant',
    );
  });

  test('never redirects to an address outside the allow-list', async () => {
    const response = await postForm(signInPath({ redirect_uri: 'other://app' }), {
      email: org.worker.email,
      password: TEST_PASSWORD,
    });
    expect([response.status, response.headers.get('location')]).toEqual([422, null]);
  });

  test("shows the org's name as text", async () => {
    await org.admin.patch('/admin/org', { name: '<b>Acme</b>' });
    expect((await nobody().get(signInPath())).body).toContain('&#60;b&#62;Acme');
  });

  test('stores no token as it was issued', async () => {
    const { accessToken, refreshToken } = await signIn();
    const stored = await Promise.all(
      ['tokens', 'sessions'].map((table) => server.db.selectFrom(table).selectAll().execute()),
    );
    expect(JSON.stringify(stored)).not.toMatch(new RegExp(`${accessToken}|${refreshToken}`));
  });

  test('does not work with a stand-in token on the production check', async () => {
    expect(
      await createCallerFinder(server.db)(fixedToken({ org: org.id, role: 'admin', name: 'Ivan' })),
    ).toBeUndefined();
  });
});

describe('after ten wrong guesses', () => {
  beforeEach(async () => {
    for (let guess = 0; guess < 10; guess += 1) await tryPassword(org.worker.email, 'wrong');
  });

  test('that account must wait', async () => {
    expect((await tryPassword(org.worker.email, TEST_PASSWORD)).status).toBe(429);
  });

  test('a colleague on the same address still gets in', async () => {
    expect((await tryPassword(org.colleague.email, TEST_PASSWORD)).status).toBe(303);
  });
});

describe('a session', () => {
  test('outlasts 90 days offline', async () => {
    await signIn();
    const { expiresAt } = await server.db
      .selectFrom('sessions')
      .selectAll()
      .where('userId', '=', org.worker.id)
      .executeTakeFirst();
    expect(expiresAt > daysAgo(-90)).toBe(true);
  });

  test('ends with sign-out', async () => {
    const { refreshToken } = await signIn();
    await nobody().post('/auth/sign-out', { refreshToken });
    expect((await nobody().post('/auth/refresh', { refreshToken })).body.code).toBe(
      'session_ended',
    );
  });

  test('ends when its user is disabled', async () => {
    const { refreshToken } = await signIn();
    await org.admin.patch(`/admin/users/${org.worker.id}`, { disabled: true });
    expect((await nobody().post('/auth/refresh', { refreshToken })).body.code).toBe(
      'session_ended',
    );
  });
});

describe('a password link', () => {
  test('sets the password', async () => {
    await postForm(await newLinkPath(), { password: 'three random words' });
    expect((await tryPassword(org.worker.email, 'three random words')).status).toBe(303);
  });

  test('works only once', async () => {
    const path = await newLinkPath();
    await postForm(path, { password: 'three random words' });
    expect((await postForm(path, { password: 'three other words' })).status).toBe(404);
  });

  test('is not used up by a password that is too short', async () => {
    const path = await newLinkPath();
    await postForm(path, { password: 'short' });
    expect((await postForm(path, { password: 'three random words' })).status).toBe(200);
  });

  test('is mailed to someone who forgot theirs', async () => {
    await postForm(`/auth/forgot-password?org=${org.id}`, { email: org.worker.email });
    await eventually(() =>
      expect(org.mails()).toMatchObject([
        {
          recipients: [org.worker.email],
          text: expect.stringContaining('/auth/set-password?token='),
        },
      ]),
    );
  });

  test('is mailed to someone who is invited', async () => {
    await org.admin.post('/admin/users', {
      email: 'new@example.com',
      name: 'Noor',
      role: 'worker',
    });
    await eventually(() =>
      expect(org.mails()).toMatchObject([
        { recipients: ['new@example.com'], subject: `Join ${org.id} on Waypost` },
      ]),
    );
  });
});

test('the log holds no token, password or answer', async () => {
  const { accessToken } = await signIn();
  const path = await newLinkPath();
  await postForm(path, { password: 'hush' });
  await clientFor(server.url, accessToken).post('/submissions', '{"values": hush-hush', {
    type: 'application/json',
  });
  expect(server.logLines.join('')).not.toMatch(
    new RegExp([accessToken, path.split('=')[1], TEST_PASSWORD, 'hush'].join('|')),
  );
});

test('a database that is down gives 503, and signs nobody out', async () => {
  const during = await whileDatabaseIsDown(server.settings.DATABASE_URL, () =>
    org.worker.get('/me'),
  );
  expect([during.status, (await org.worker.get('/me')).status]).toEqual([503, 200]);
});
