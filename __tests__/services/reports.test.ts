import { ENGLISH_REPORT_WORDS } from '@waypost/domain/report/content';
import pumpStations from '@/dev/demo/apps/pump-stations.json';
import { SERVER_ERROR, setUpPhones } from '../support/phones';
import { daysAgo, dayOf } from '../support/samples';
import { setUpServer } from '../support/server';

const { server, org } = setUpServer();
const phoneOf = setUpPhones(server);
const orderFor = (days) => ({
  appId: 'pump-stations',
  template: pumpStations.reports[0],
  range: { from: dayOf(daysAgo(days)), to: dayOf(daysAgo(-1)) },
});

async function generateOffline(phone, days = 7) {
  phone.goOffline();
  await phone.services.reports.generate(orderFor(days), {
    locale: 'en',
    words: ENGLISH_REPORT_WORDS,
  });
  return phone.hardware.shared[0].toString();
}

describe('a report made offline', () => {
  test('includes queued work, marked as such', async () => {
    const phone = await phoneOf(org.manager);
    await phone.queueInspections(1);
    expect(await generateOffline(phone)).toMatch(/PUMP-12.*Not yet synced/s);
  });

  test("says how recent its knowledge of colleagues' work is", async () => {
    expect(await generateOffline(await phoneOf(org.manager))).toContain(
      'Made without a connection',
    );
  });

  test("says so when a colleague's photo cannot be fetched", async () => {
    await org.worker.submit({ photos: [{ id: await org.worker.upload() }] });
    expect(await generateOffline(await phoneOf(org.manager))).toContain('Picture not included');
  });

  test('is refused for a range that the phone does not hold', async () => {
    await expect(generateOffline(await phoneOf(org.manager), 120)).rejects.toMatchObject({
      code: 'report_needs_server',
    });
  });
});

test("a request to mail waits for the sender's own queued work", async () => {
  const phone = await phoneOf(org.manager);
  phone.spoil((call) => (call === 'POST /submissions' ? SERVER_ERROR : undefined));
  await phone.inspect();
  await phone.services.reports.send(orderFor(7));
  await phone.sync();
  expect(await phone.services.reports.runs('pump-stations')).toMatchObject([{ status: 'unsent' }]);
});
