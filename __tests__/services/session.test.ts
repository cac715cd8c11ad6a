import { z } from 'zod';
import { eventually } from '../support/eventually';
import { setUpPhones } from '../support/phones';
import { daysAgo, photo } from '../support/samples';
import { setUpServer } from '../support/server';

const { server, org } = setUpServer();
const phoneOf = setUpPhones(server);
const expireTokens = () =>
  server.db
    .updateTable('tokens')
    .set({ expiresAt: daysAgo(7) })
    .where('userId', '=', org.worker.id)
    .execute();

let phone;
beforeEach(async () => {
  phone = await phoneOf(org.worker);
});
const phase = () => phone.session.store.getState().phase;

test('five calls that get a 401 together share one refresh', async () => {
  await expireTokens();
  await Promise.all(
    [1, 2, 3, 4, 5].map(() =>
      phone.services.api.call({ method: 'GET', path: '/apps' }, z.unknown()),
    ),
  );
  expect(phone.calls.filter((call) => call === 'POST /auth/refresh')).toHaveLength(1);
});

test("after a refresh's reply is lost, the retry works", async () => {
  await expireTokens();
  phone.spoil((call) => (call === 'POST /auth/refresh' ? 'drop-reply' : undefined));
  await phone.sync();
  phone.goOnline();
  await phone.sync();
  expect(await phone.bar()).toBe('synced');
});

test('the cached apps are there although the server never answers', async () => {
  phone.spoil(() => 'hang');
  await phone.restart();
  expect(await phone.services.apps.list()).toHaveLength(1);
});

test('offline, with a token that expired last week, forms can be filled and queued', async () => {
  await expireTokens();
  const id = await phone.whileOffline(() => phone.restart().then(() => phone.inspect()));
  expect(await phone.statusOf(id)).toBe('queued');
});

describe.each([
  [
    'their session ends',
    () => org.admin.delete(`/admin/users/${org.worker.id}/tokens`).then(phone.sync),
  ],
  ['they switch user', () => phone.session.switchUser()],
])('with work queued, when %s', (_name, leave) => {
  let id;
  beforeEach(async () => {
    [id] = await phone.queueInspections(1);
    await leave();
    await eventually(() => expect(phase()).toBe('signedOut'));
  });

  test('the next person neither sees nor sends it', async () => {
    await phone.signInAs(org.manager);
    await phone.sync();
    expect([await phone.stored(id), await org.rows('submissions')]).toEqual([undefined, []]);
  });

  test('it goes out when they return', async () => {
    await phone.signInAs(org.worker);
    await phone.sync();
    expect(await org.rows('submissions')).toMatchObject([{ id, userId: org.worker.id }]);
  });
});

test("signing out removes the user's database and photos", async () => {
  await phone.fillInspection({}, { photos: [await photo()] });
  await phone.session.signOut();
  const { databases, files } = phone.hardware.disk;
  expect([databases.size, files.size]).toEqual([0, 0]);
});

test('a session that outlived an uninstall is dropped', async () => {
  phone.hardware.disk.databases.clear();
  await phone.restart();
  expect(phase()).toBe('signedOut');
});

test('a database that will not open keeps its work for a retry', async () => {
  const [id] = await phone.queueInspections(1);
  phone.beforeCall = () => Promise.reject(new Error('unable to open database file'));
  await phone.restart();
  expect(phase()).toBe('broken');

  phone.beforeCall = () => {};
  await phone.session.restore();

  expect(await phone.stored(id)).toBeDefined();
});

test('data from a newer version of the app is left untouched', async () => {
  const [database] = phone.hardware.disk.databases.values();
  database.exec('PRAGMA user_version = 99');
  await phone.restart();
  expect(phone.session.store.getState().error.message).toContain('newer Waypost');
});

describe('a background sync', () => {
  beforeEach(() => {
    phone.hardware.isInForeground = false;
  });

  test('sends what is queued', async () => {
    const [id] = await phone.queueInspections(1);
    await phone.session.syncInBackground();
    expect(await phone.statusOf(id)).toBe('synced');
  });

  test('shows what it finds as a notification', async () => {
    await org.manager.assign(org.worker);
    await phone.session.syncInBackground();
    expect([...phone.hardware.scheduled.values()]).toMatchObject([
      { title: 'Inspect PUMP-12', body: 'Marta assigned this to you' },
    ]);
  });
});

describe('crash reports', () => {
  test('are off by default', () => {
    expect(phone.hardware.sendsCrashReports).toBe(false);
  });

  test("start with one person's consent, and stop when that person leaves", async () => {
    await phone.services.db.write(({ settings }) => settings.set('diagnosticsConsent', true));
    await eventually(() => expect(phone.hardware.sendsCrashReports).toBe(true));
    await phone.session.switchUser();
    expect(phone.hardware.sendsCrashReports).toBe(false);
  });
});
