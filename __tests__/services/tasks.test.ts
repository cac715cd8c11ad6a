import { createStreamPush } from '@/services/api/push';
import { takeNewNotices } from '@/services/business/notices';
import { eventually } from '../support/eventually';
import { SERVER_ERROR, setUpPhones } from '../support/phones';
import { minutesFromNow } from '../support/samples';
import { setUpServer } from '../support/server';

const { server, org } = setUpServer();
const phoneOf = setUpPhones(server);
const editOnServer = (id, fields) =>
  org.manager.patch(`/tasks/${id}`, { ...fields, updatedAt: minutesFromNow(0) });
const editOn = async (phone, id, fields) =>
  phone.services.tasks.edit(await phone.services.tasks.find(id), fields);
const newTextsOn = async ({ services, session }) =>
  (await takeNewNotices(services, session.i18n.t)).map(({ text }) => text);

test('an unsent edit stays when a pull brings an older copy', async () => {
  const id = await org.manager.assign(org.worker);
  const phone = await phoneOf(org.worker);
  phone.spoil((call) => (call.startsWith('PATCH') ? SERVER_ERROR : undefined));
  await editOn(phone, id, { status: 'done' });
  await editOnServer(id, { title: 'Renamed' });

  await phone.sync();

  expect(await phone.services.tasks.find(id)).toMatchObject({ status: 'done', title: 'Renamed' });
});

test('a task made, edited and filled in offline arrives in that order', async () => {
  const phone = await phoneOf(org.manager);
  const submissionId = await phone.whileOffline(async () => {
    const { id } = await phone.services.tasks.create('pump-stations', {
      title: 'Mine',
      assigneeId: org.manager.id,
    });
    await editOn(phone, id, { status: 'in_progress' });
    return phone.inspect({}, { taskId: id });
  });

  await phone.sync();

  expect(await org.rows('tasks')).toMatchObject([{ status: 'done', submissionId }]);
});

test('whoever loses a conflict reads what their edit was', async () => {
  const id = await org.manager.assign(org.worker);
  const phone = await phoneOf(org.worker);
  await phone.whileOffline(() => editOn(phone, id, { status: 'done' }));
  await editOnServer(id, { status: 'cancelled' });

  await phone.sync();

  expect((await newTextsOn(phone)).at(-1)).toBe(
    'A later edit by Marta replaced yours (Status: Done)',
  );
});

test('a decision that comes second is explained, and leaves nothing stuck', async () => {
  await org.worker.submit({ condition: 'Failed' });
  const run = await org.waitingRun();
  const phone = await phoneOf(org.manager);
  await phone.whileOffline(() => phone.services.approvals.decide(run, 'approve', ''));
  await org.admin.decide(run, 'reject', 'No');

  await phone.sync();

  expect([(await newTextsOn(phone)).at(-1), await phone.bar()]).toEqual([
    'Ivan decided first, so your decision was not used',
    'synced',
  ]);
});

describe('notices', () => {
  test('come over the real event stream, with no sync asked for', async () => {
    const phone = await phoneOf(org.worker, { createPush: createStreamPush });
    await org.manager.assign(org.worker);
    await eventually(async () => expect(await phone.services.tasks.list()).toHaveLength(1), 20_000);
  });

  test('are fetched when a push arrives', async () => {
    const phone = await phoneOf(org.worker);
    await org.manager.assign(org.worker);
    phone.hardware.push.emit();
    await eventually(
      async () => expect(await newTextsOn(phone)).toEqual(['Marta assigned this to you']),
      20_000,
    );
  });

  test('show once, even after pulling everything again', async () => {
    await org.manager.assign(org.worker);
    const phone = await phoneOf(org.worker);
    await newTextsOn(phone);
    await org.admin.patch(`/admin/users/${org.worker.id}`, { role: 'manager' });
    await phone.sync();
    expect(await newTextsOn(phone)).toEqual([]);
  });

  test("are in the user's language", async () => {
    await org.worker.patch('/preferences/_all', { language: 'es' });
    await org.manager.assign(org.worker);
    expect(await newTextsOn(await phoneOf(org.worker))).toEqual(['Marta te asignó esta tarea']);
  });
});

describe('a reminder', () => {
  const remindAt = minutesFromNow(60);
  const timesOn = ({ hardware }) =>
    [...hardware.scheduled.values()].map(({ at }) => at.toISOString());
  let id, phone;

  beforeEach(async () => {
    id = await org.manager.assign(org.worker, { remindAt });
    phone = await phoneOf(org.worker);
    await eventually(() => expect(timesOn(phone)).toEqual([remindAt]));
  });

  test("is on the creator's phone too", async () => {
    const creators = await phoneOf(org.manager);
    await eventually(() => expect(timesOn(creators)).toEqual([remindAt]));
  });

  test('follows an edit made offline', async () => {
    const later = minutesFromNow(90);
    phone.goOffline();
    await editOn(phone, id, { remindAt: later });
    await eventually(() => expect(timesOn(phone)).toEqual([later]));
  });

  test.each([
    ['completion', () => editOn(phone, id, { status: 'done' })],
    ['reassignment', () => editOnServer(id, { assigneeId: org.colleague.id }).then(phone.sync)],
    ['sign-out', () => phone.session.signOut()],
  ])('goes with %s', async (_name, change) => {
    await change();
    await eventually(() => expect(timesOn(phone)).toEqual([]));
  });

  test('gives way to the nearest 60', async () => {
    for (let made = 0; made < 60; made += 1) {
      await org.manager.assign(org.worker, { remindAt: minutesFromNow(30) });
    }
    await phone.sync();
    await eventually(() =>
      expect([timesOn(phone).length, timesOn(phone).includes(remindAt)]).toEqual([60, false]),
    );
  });
});
