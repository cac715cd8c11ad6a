import fc from 'fast-check';
import { createOrg } from '../support/org';
import { setUpPhones } from '../support/phones';
import { daysAgo, dayOf } from '../support/samples';
import { setUpServer } from '../support/server';

const { server, org } = setUpServer();
const phoneOf = setUpPhones(server);

async function groupsOn(phone, period = 30) {
  const { dashboards } = phone.services;
  const app = await phone.read(({ apps }) => apps.get('pump-stations'));
  await dashboards.refresh('station-health', period).catch(() => {});
  return (await dashboards.figures(app, app.dashboards[0], period)).widgets.map(({ groups }) =>
    groups.filter(({ count }) => count > 0),
  );
}
const countOn = async (phone) => (await groupsOn(phone))[0][0]?.count ?? 0;

const WIDGETS = [
  { type: 'kpi', agg: 'count' },
  { type: 'kpi', agg: 'count', fieldKey: 'leak' },
  { type: 'kpi', agg: 'avg', fieldKey: 'pressure' },
  { type: 'line', agg: 'sum', fieldKey: 'pressure' },
  { type: 'bar', agg: 'count', groupBy: 'checks' },
  { type: 'bar', agg: 'count', groupBy: 'pressure' },
  { type: 'bar', agg: 'avg', fieldKey: 'pressure', groupBy: 'leak' },
].map((widget) => ({ ...widget, formId: 'pump-inspection' }));

function plainLoop(records, { type, fieldKey, groupBy }) {
  const groups = {};
  for (const { values, age } of records) {
    const answer = fieldKey ? values[fieldKey] : true;
    if (age >= 30 || answer === undefined || answer === false) continue;
    const keys =
      type === 'kpi' ? [''] : groupBy ? [values[groupBy] ?? ''].flat() : [dayOf(daysAgo(age))];
    for (const key of keys.map(String)) {
      groups[key] ??= { key, count: 0, sum: 0 };
      groups[key].count += 1;
      groups[key].sum += typeof answer === 'number' ? answer : 0;
    }
  }
  return Object.keys(groups)
    .sort()
    .map((key) => groups[key]);
}

test("the phone's and the server's sums agree with a plain loop", async () => {
  const values = fc.record(
    {
      // Quarters add up exactly in any order.
      pressure: fc.integer({ min: -4, max: 12 }).map((quarters) => quarters / 4),
      leak: fc.boolean(),
      leakDetails: fc.constant('Seal'),
      checks: fc.subarray(['Seals', 'Bearings', 'Valves'], { minLength: 1 }),
    },
    { requiredKeys: ['leakDetails'] },
  );
  const someRecords = fc.array(
    fc.record({ values, isMine: fc.boolean(), age: fc.constantFrom(0, 1, 29, 30) }),
    { maxLength: 30, size: 'max' },
  );

  await fc.assert(
    fc.asyncProperty(someRecords, async (records) => {
      const { manager, worker, publish } = await createOrg(server);
      await publish(({ dashboards }) => (dashboards[0].widgets = WIDGETS));
      for (const record of records) {
        await (record.isMine ? manager : worker).submit(record.values, {
          submittedAt: daysAgo(record.age),
        });
      }

      expect(await groupsOn(await phoneOf(manager))).toEqual(
        WIDGETS.map((widget) => plainLoop(records, widget)),
      );
    }),
    { seed: 20270107, numRuns: 20 },
  );
});

test('a submission that the server has, and the phone still thinks queued, counts once', async () => {
  const phone = await phoneOf(org.manager);
  phone.spoil((call) => ({ 'POST /submissions': 'drop-reply', 'GET /sync': 'drop-request' })[call]);
  await phone.inspect();
  await phone.settle();
  expect(await countOn(phone)).toBe(1);
});

test('a draft does not count', async () => {
  const phone = await phoneOf(org.manager);
  await (await phone.fillInspection()).close();
  expect(await countOn(phone)).toBe(0);
});

test('a submission that the server rejected does not count', async () => {
  const phone = await phoneOf(org.manager);
  await org.publishNewVersions(3);
  await phone.inspect();
  await phone.sync();
  expect(await countOn(phone)).toBe(0);
});

test('a queued correction counts in place of the first', async () => {
  const id = await org.manager.submit();
  const phone = await phoneOf(org.manager);
  const editor = await phone.services.drafts.resume(
    (await phone.services.copies.reopen(id)).draftId,
  );
  await phone.whileOffline(() => editor.submit());
  expect(await countOn(phone)).toBe(1);
});

test('offline, a dashboard never opened before counts the synced work on the phone', async () => {
  await org.worker.submit();
  const phone = await phoneOf(org.manager);
  phone.goOffline();
  await phone.inspect();
  await phone.settle();
  expect(await countOn(phone)).toBe(2);
});

test('offline, the last figures still show', async () => {
  await org.worker.submit();
  const phone = await phoneOf(org.manager);
  await countOn(phone);
  phone.goOffline();
  await phone.restart();
  expect(await countOn(phone)).toBe(1);
});
