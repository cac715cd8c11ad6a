import { sql } from 'kysely';
import pLimit from 'p-limit';
import { createOrg } from '../support/org';
import { daysAgo, inspection } from '../support/samples';
import { setUpServer } from '../support/server';

const { server, org } = setUpServer();
const idsHeldBy = async (person, entity = 'submission') =>
  (await person.pull()).records(entity).map(({ id }) => id);
const shareHistory = (isShared) => org.publish(({ forms }) => (forms[0].sharedHistory = isShared));
const removal = (entity, id) => ({ entity, id, data: null });

test('the first page has the definitions and no records', async () => {
  await org.worker.submit();
  const { changes } = (await org.worker.get('/sync')).body;
  expect([...new Set(changes.map(({ entity }) => entity))].sort()).toEqual([
    'app',
    'form',
    'org',
    'user',
  ]);
});

test('a pull brings only what changed since its cursor', async () => {
  await org.worker.submit();
  const { cursor } = await org.worker.pull();
  const id = await org.worker.submit();
  expect((await org.worker.pull(cursor)).changes).toMatchObject([{ entity: 'submission', id }]);
});

test('a history longer than one page arrives whole', async () => {
  for (let batch = 0; batch < 9; batch += 1) {
    await org.worker.post('/submissions/batch', {
      submissions: Array.from({ length: 500 }, () => inspection()),
    });
  }
  expect(await idsHeldBy(org.manager)).toHaveLength(4500);
});

test('a reader misses nothing while writers commit out of order', async () => {
  // Holds each commit for a moment after it has taken its number in the log.
  await sql`
    create function dawdle() returns trigger language plpgsql as 'begin perform pg_sleep(random() * 0.02); return null; end';
    create trigger dawdle after insert on changes for each row execute function dawdle()`.execute(
    server.db,
  );
  let { cursor } = await org.manager.pull();
  const eightAtOnce = pLimit(8);
  let written;
  void Promise.all(Array.from({ length: 200 }, () => eightAtOnce(org.worker.submit))).then(
    (ids) => (written = ids),
  );

  const seen = [];
  for (let isLastPull = false; !isLastPull;) {
    isLastPull = written !== undefined;
    const pulled = await org.manager.pull(cursor);
    seen.push(...pulled.changes.map(({ id }) => id));
    cursor = pulled.cursor;
  }

  await sql`drop function dawdle cascade`.execute(server.db);
  expect(seen.sort()).toEqual(written.sort());
});

describe('a worker', () => {
  test("gets nothing at all of a colleague's work", async () => {
    const { cursor } = await org.worker.pull();
    await org.colleague.submit({ condition: 'Failed' });
    await org.waitingRun();
    await org.manager.assign(org.colleague);
    await org.colleague.patch('/preferences/pump-stations', { layout: 'grid' });
    expect((await org.worker.pull(cursor)).changes).toEqual([]);
  });

  test('gets no dashboards or reports', async () => {
    expect((await org.worker.pull()).records('app')).toMatchObject([
      { tabs: ['forms', 'tasks', 'assistant'], dashboards: [], reports: [] },
    ]);
  });

  test('gets a submission newly linked to their task', async () => {
    const submissionId = await org.colleague.submit();
    const { cursor } = await org.worker.pull();
    await org.manager.assign(org.worker, { submissionId });
    expect((await org.worker.pull(cursor)).records('submission')).toMatchObject([
      { id: submissionId },
    ]);
  });

  test('loses a reassigned task and its submission', async () => {
    const submissionId = await org.manager.submit();
    const taskId = await org.manager.assign(org.worker, { submissionId });
    const { cursor } = await org.worker.pull();
    await org.manager.patch(`/tasks/${taskId}`, {
      assigneeId: org.colleague.id,
      updatedAt: new Date().toISOString(),
    });
    expect((await org.worker.pull(cursor)).changes).toEqual([
      removal('task', taskId),
      removal('submission', submissionId),
    ]);
  });

  test('is told when their submission is deleted', async () => {
    const id = await org.worker.submit();
    const { cursor } = await org.worker.pull();
    await org.manager.delete(`/submissions/${id}`);
    expect((await org.worker.pull(cursor)).changes).toEqual([removal('submission', id)]);
  });
});

describe('shared history', () => {
  test("gives a worker the crew's work on that form only", async () => {
    await shareHistory(true);
    const shared = await org.colleague.submit();
    await org.colleague.submit(
      {},
      { formId: 'injury-report', values: { summary: 'Private', severity: 'First aid' } },
    );
    expect(await idsHeldBy(org.worker)).toEqual([shared]);
  });

  test('stops at the history window', async () => {
    await shareHistory(true);
    await org.colleague.submit();
    await org.update('submissions', { syncedAt: daysAgo(91) });
    expect(await idsHeldBy(org.worker)).toEqual([]);
  });
});

test('beyond the history window a manager gets only their own work, and what awaits approval', async () => {
  await org.worker.submit();
  const kept = [await org.manager.submit(), await org.worker.submit({ condition: 'Failed' })];
  await org.waitingRun();
  await org.update('submissions', { syncedAt: daysAgo(91) });
  expect((await idsHeldBy(org.manager)).sort()).toEqual(kept.sort());
});

test('nobody gets a system prompt, a push token or a password hash', async () => {
  await org.update('users', { pushToken: 'a-push-token' });
  expect(JSON.stringify((await org.admin.pull()).changes)).not.toMatch(
    /water-utility crews|a-push-token|argon2/,
  );
});

test("nobody gets another org's records", async () => {
  const { cursor } = await org.admin.pull();
  await (await createOrg(server)).worker.submit();
  expect((await org.admin.pull(cursor)).changes).toEqual([]);
});

test.each([
  [
    'their role changes',
    () => org.admin.patch(`/admin/users/${org.worker.id}`, { role: 'manager' }),
  ],
  ['a form starts sharing its history', () => shareHistory(true)],
  [
    'its log row is another one, as after a restore',
    () => org.update('changes', { tag: sql`tag / 2` }),
  ],
])("a worker's cursor gets 410 once %s", async (_name, change) => {
  const { cursor } = await org.worker.pull();
  await change();
  expect((await org.worker.get(`/sync?since=${cursor}`)).status).toBe(410);
});

test('a cursor that makes no sense gets 410', async () => {
  expect((await org.worker.get('/sync?since=yesterday')).status).toBe(410);
});

test("two phones each keep their own form's hidden fields", async () => {
  await org.worker.patch('/preferences/pump-stations', {
    hiddenFields: { 'pump-inspection': ['notes'] },
  });
  const { body } = await org.worker.patch('/preferences/pump-stations', {
    hiddenFields: { 'injury-report': ['photos'] },
  });
  expect(body.hiddenFields).toEqual({ 'pump-inspection': ['notes'], 'injury-report': ['photos'] });
});
