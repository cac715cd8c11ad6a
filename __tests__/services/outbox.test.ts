import { sql } from 'kysely';
import { setTimeout as sleep } from 'node:timers/promises';
import { LOGIN_PAGE } from '@/dev/network/faultyProxy';
import { backOff } from '@/services/sync/backOff';
import { eventually } from '../support/eventually';
import { SERVER_ERROR, setUpPhones } from '../support/phones';
import { setUpServer } from '../support/server';

const { server, org } = setUpServer();
const phoneOf = setUpPhones(server);
const onSending = (fault) => (call) => (call.startsWith('POST /submissions') ? fault : undefined);
const sendsOf = ({ calls }) => calls.filter((call) => call.startsWith('POST /submissions'));

let phone;
beforeEach(async () => {
  phone = await phoneOf(org.worker);
});

test('queuing starts a sync by itself', async () => {
  const id = await phone.inspect();
  await eventually(async () => expect(await phone.statusOf(id)).toBe('synced'));
});

test('several submissions travel as one batch', async () => {
  await phone.queueInspections(5);
  await phone.sync();
  expect(sendsOf(phone)).toEqual(['POST /submissions/batch']);
});

test.each(['drop-reply', 'cut-reply'])(
  'after the fault %s, a resend leaves one submission, synced',
  async (fault) => {
    phone.spoil((call) => (call === 'POST /submissions' ? fault : 'drop-request'));
    const id = await phone.inspect();
    await phone.settle();
    expect(await phone.statusOf(id)).toBe('queued');

    phone.goOnline();
    await phone.sync();

    expect([await phone.statusOf(id), (await org.rows('submissions')).length]).toEqual([
      'synced',
      1,
    ]);
  },
);

test('reconnect, foreground and Sync now during a slow upload send it once', async () => {
  phone.spoil((call) => (call === 'POST /submissions' ? sleep(300) : undefined));
  await phone.inspect();
  await eventually(() => expect(sendsOf(phone)).toHaveLength(1));

  phone.hardware.events.emit('network');
  phone.hardware.events.emit('lifecycle', true);
  await phone.sync();

  expect(sendsOf(phone)).toHaveLength(1);
});

test('an item that was syncing when the app was killed is queued at start-up', async () => {
  phone.spoil(() => 'hang');
  const id = await phone.inspect();
  await eventually(async () => expect(await phone.statusOf(id)).toBe('syncing'));

  await phone.whileOffline(() => phone.restart());

  expect(await phone.statusOf(id)).toBe('queued');
});

test('when the second of five always gets a 500, the other four sync', async () => {
  const ids = await phone.queueInspections(5);
  await sql`alter table submissions add check (id <> ${sql.lit(ids[1])})`.execute(server.db);

  await phone.sync();

  expect(await Promise.all(ids.map(phone.statusOf))).toEqual([
    'synced',
    'queued',
    'synced',
    'synced',
    'synced',
  ]);
});

test('with no signal, a long queue is not tried item by item', async () => {
  await phone.queueInspections(60);
  phone.goOffline();
  await phone.sync();
  expect(sendsOf(phone).length).toBeLessThan(10);
});

test.each([
  ['200 HTML', LOGIN_PAGE],
  ['a redirect', { status: 302, headers: { location: '/login' } }],
  ['401 HTML', { ...LOGIN_PAGE, status: 401 }],
  ['404 HTML', { ...LOGIN_PAGE, status: 404 }],
  [
    "a receipt for someone else's id",
    { status: 200, body: '{"id":"other","syncedAt":"2027-01-01T00:00:00Z"}' },
  ],
  [
    'a refusal with an unknown code',
    { status: 422, body: '{"code":"blocked_by_policy","message":"No"}' },
  ],
])(
  'when every route answers %s, nothing is settled and the session stays',
  async (_name, reply) => {
    phone.spoil(() => reply);
    const id = await phone.inspect();
    await phone.sync();
    expect(await phone.statusOf(id)).toBe('queued');
  },
);

describe('waiting', () => {
  test('starts at 5 s and doubles up to 30 minutes', () => {
    expect([0, 1, 2, 8, 9, 2000].map((failures) => backOff(failures) / 1000)).toEqual([
      5, 10, 20, 1280, 1800, 1800,
    ]);
  });

  async function failUntilLongestWait() {
    phone.spoil(onSending(SERVER_ERROR));
    const id = await phone.inspect();
    for (let tries = 0; tries < 10; tries += 1) await phone.sync();
    phone.goOnline();
    return id;
  }

  test('is not cut short by queuing something else', async () => {
    const failed = await failUntilLongestWait();
    const fresh = await phone.inspect();
    await phone.settle();
    expect([await phone.statusOf(failed), await phone.statusOf(fresh)]).toEqual([
      'queued',
      'synced',
    ]);
  });

  test('is skipped when the signal returns', async () => {
    const id = await failUntilLongestWait();
    phone.hardware.events.emit('network');
    await eventually(async () => expect(await phone.statusOf(id)).toBe('synced'), 30_000);
  });

  test('is skipped when a pull finds that the signal has returned unannounced', async () => {
    const id = await failUntilLongestWait();
    await phone.whileOffline(phone.sync);
    await phone.settle();
    expect(await phone.statusOf(id)).toBe('synced');
  });

  test('does not last a year when the clock is set back by one', async () => {
    const id = await failUntilLongestWait();
    phone.hardware.clockSkewMs = -365 * 86_400_000;
    await phone.settle();
    expect(await phone.statusOf(id)).toBe('synced');
  });

  test('ends by itself', async () => {
    const [id] = await phone.queueInspections(1);
    await eventually(async () => expect(await phone.statusOf(id)).toBe('synced'));
  });
});

describe('the status bar', () => {
  test.each([
    ['error', 'the push fails and the pull works', onSending(SERVER_ERROR)],
    [
      'error',
      'the pull fails and the push works',
      (call) => (call === 'GET /sync' ? SERVER_ERROR : undefined),
    ],
    ['offline', 'nothing gets through', () => 'drop-request'],
    ['synced', 'both work', () => undefined],
  ])('says %s when %s', async (state, _name, faultFor) => {
    phone.spoil(faultFor);
    await phone.inspect();
    await phone.sync();
    expect(await phone.bar()).toBe(state);
  });
});

test('a final refusal stops a submission with its reason, and keeps its answers', async () => {
  const [id] = await phone.queueInspections(1);
  await org.publishNewVersions(3);
  await phone.sync();
  expect(await phone.stored(id)).toMatchObject({
    status: 'rejected',
    error: { code: 'form_version_too_old' },
    values: { asset: 'PUMP-12' },
  });
});

test('the server learns how much is still unsent', async () => {
  await phone.queueInspections(2);
  phone.spoil(onSending(SERVER_ERROR));
  await phone.sync();
  expect((await org.manager.get('/crew')).body.members.at(-1)).toMatchObject({
    displayName: 'Ana',
    unsentCount: 2,
    appVersion: '1.0.0',
  });
});
