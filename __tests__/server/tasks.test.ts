import { randomUUID } from 'node:crypto';
import { eventually } from '../support/eventually';
import { minutesFromNow } from '../support/samples';
import { setUpServer } from '../support/server';

const { org } = setUpServer();
const assignEarlier = () => org.manager.assign(org.worker, { updatedAt: minutesFromNow(-600) });
const edit = async (person, id, minutes, fields) =>
  (await person.patch(`/tasks/${id}`, { ...fields, updatedAt: minutesFromNow(minutes) })).body;
const lostEditsOf = async (person) =>
  (await person.pull()).records('notice').filter(({ event }) => event.kind === 'task_edit_lost');

test('assigning twice makes one task and one notice', async () => {
  const id = await org.manager.assign(org.worker);
  await org.manager.assign(org.worker, { id });
  expect(await org.rows('notices')).toMatchObject([
    { userId: org.worker.id, actorId: org.manager.id, entityId: id },
  ]);
});

test('a worker cannot rename their task', async () => {
  expect((await edit(org.worker, await assignEarlier(), 0, { title: 'Mine now' })).code).toBe(
    'forbidden',
  );
});

test('a task finished offline at 9 and renamed at 10 is done, with the new title', async () => {
  const id = await assignEarlier();
  await edit(org.manager, id, -60, { title: 'Inspect PUMP-13' });
  expect(await edit(org.worker, id, -120, { status: 'done' })).toMatchObject({
    status: 'done',
    title: 'Inspect PUMP-13',
  });
});

test('a phone set a year ahead does not beat a later edit', async () => {
  const id = await assignEarlier();
  await edit(org.worker, id, 525_600, { status: 'in_progress' });
  expect((await edit(org.manager, id, 0, { status: 'cancelled' })).status).toBe('cancelled');
});

test('a resent edit does not undo one made since', async () => {
  const id = await assignEarlier();
  const resent = { status: 'in_progress', editId: randomUUID() };
  await edit(org.worker, id, 525_600, resent);
  await edit(org.manager, id, 0, { status: 'cancelled' });
  expect((await edit(org.worker, id, 525_600, resent)).status).toBe('cancelled');
});

describe('whoever loses a conflict is told what they had written', () => {
  const toldToWorker = () => [{ actorId: org.manager.id, event: { lost: { status: 'done' } } }];

  test('when their edit arrives second', async () => {
    const id = await assignEarlier();
    await edit(org.manager, id, -60, { status: 'cancelled' });
    await edit(org.worker, id, -120, { status: 'done' });
    expect(await lostEditsOf(org.worker)).toMatchObject(toldToWorker());
  });

  test('when their edit arrived first', async () => {
    const id = await assignEarlier();
    await edit(org.worker, id, -120, { status: 'done', seenRevision: 1 });
    await edit(org.manager, id, -60, { status: 'cancelled', seenRevision: 1 });
    expect(await lostEditsOf(org.worker)).toMatchObject(toldToWorker());
  });

  test('but not when the other had seen it', async () => {
    const id = await assignEarlier();
    await edit(org.worker, id, -120, { status: 'done', seenRevision: 1 });
    await edit(org.manager, id, -60, { status: 'open', seenRevision: 2 });
    expect(await lostEditsOf(org.worker)).toEqual([]);
  });
});

test('submitting from a task completes it and links the submission', async () => {
  const submissionId = await org.worker.submit({}, { taskId: await assignEarlier() });
  expect(await org.rows('tasks')).toMatchObject([{ status: 'done', submissionId }]);
});

test("someone else's task is ignored, and the submission kept", async () => {
  await org.manager.submit({}, { taskId: await assignEarlier() });
  expect(await org.rows('tasks')).toMatchObject([{ status: 'open', submissionId: null }]);
});

describe('the push stream', () => {
  test('tells only the assignee', async () => {
    const [assignee, other] = await Promise.all(
      [org.worker, org.colleague].map(({ stream }) => stream('/push', { token: 'phone' })),
    );
    await org.manager.assign(org.worker);
    await eventually(() =>
      expect(assignee.events).toMatchObject([{ event: 'ready' }, { event: 'notice' }]),
    );
    expect(other.events).toEqual([{ event: 'ready' }]);
  });

  test('ends when its user is disabled', async () => {
    const { ended } = await org.worker.stream('/push', { token: 'phone' });
    await org.admin.patch(`/admin/users/${org.worker.id}`, { disabled: true });
    await expect(ended).resolves.toBeUndefined();
  });
});
