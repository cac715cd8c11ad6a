import { DISK_FULL, setUpPhones } from '../support/phones';
import { setUpServer } from '../support/server';

const { server, org } = setUpServer();
const phoneOf = setUpPhones(server);
const shareHistory = (isShared) => org.publish(({ forms }) => (forms[0].sharedHistory = isShared));

test('a disk that fills during a pulled page shows an error, and the page comes again', async () => {
  const phone = await phoneOf(org.manager);
  const id = await org.worker.submit();
  phone.beforeCall = (call) =>
    call.includes('INTO submissions') ? Promise.reject(DISK_FULL) : undefined;
  await phone.sync();
  expect(phone.services.status.getState().failure.code).toBe('storage_full');

  phone.beforeCall = () => {};
  await phone.sync();

  expect(await phone.statusOf(id)).toBe('synced');
});

test('work queued during a long pull goes out between its pages', async () => {
  const phone = await phoneOf(org.worker);
  await shareHistory(true);
  phone.spoil(async () => void (phone.calls.length === 2 && (await phone.inspect())));

  await phone.sync();

  expect(phone.calls.slice(0, 4)).toEqual([
    'GET /sync',
    'GET /sync',
    'POST /submissions',
    'GET /sync',
  ]);
});

describe('when shared history is turned off', () => {
  let phone, shared;
  beforeEach(async () => {
    await shareHistory(true);
    shared = await org.colleague.submit();
    phone = await phoneOf(org.worker);
    await shareHistory(false);
  });

  test('what was shared leaves the phone', async () => {
    await phone.sync();
    expect(await phone.stored(shared)).toBeUndefined();
  });

  test('nothing is dropped until the new pull is whole', async () => {
    phone.spoil(() => (phone.calls.length > 2 ? 'drop-request' : undefined));
    await phone.sync();
    expect(await phone.statusOf(shared)).toBe('synced');
  });

  test('drafts stay', async () => {
    const editor = await phone.fillInspection();
    await editor.close();
    await phone.sync();
    expect(await phone.statusOf(editor.draft.id)).toBe('draft');
  });
});

test("a submission that a manager deleted leaves its author's phone, and is not sent again", async () => {
  const phone = await phoneOf(org.worker);
  const id = await phone.inspect();
  await phone.sync();
  await org.manager.delete(`/submissions/${id}`);
  await shareHistory(true);

  await phone.sync();

  expect([await phone.stored(id), await phone.queue()]).toEqual([undefined, []]);
});

test("past the history window, others' work is pruned unless it awaits approval", async () => {
  const ids = [
    await org.worker.submit(),
    await org.worker.submit({ condition: 'Failed' }),
    await org.manager.submit(),
  ];
  await org.waitingRun();
  const phone = await phoneOf(org.manager);

  await phone.tidyUpAfterDays(91);

  expect(await Promise.all(ids.map(phone.statusOf))).toEqual([undefined, 'synced', 'synced']);
});

test('a withdrawn app stays listed only while it holds a draft', async () => {
  const phone = await phoneOf(org.worker);
  const editor = await phone.fillInspection();
  await editor.close();
  await org.admin.delete('/admin/apps/pump-stations');
  await phone.sync();
  expect(await phone.services.apps.list()).toMatchObject([{ app: { withdrawn: true }, drafts: 1 }]);

  await phone.services.submissions.remove(editor.draft.id);

  expect(await phone.services.apps.list()).toEqual([]);
});

test('a change of preferences shows at once, and outlasts a pull', async () => {
  const phone = await phoneOf(org.worker);
  phone.spoil((call) => (call.startsWith('PATCH') ? 'drop-request' : undefined));
  await phone.services.preferences.change('pump-stations', { layout: 'grid' });
  await org.worker.patch('/preferences/pump-stations', { layout: 'list', tabOrder: ['tasks'] });
  await phone.sync();
  expect(await phone.services.preferences.of('pump-stations')).toMatchObject({
    layout: 'grid',
    tabOrder: ['tasks'],
  });
});
