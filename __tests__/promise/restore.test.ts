import { createScratchDatabase, dropDatabase } from '@/dev/server/databases';
import { startScratchServer } from '@/dev/server/scratchServer';
import { fixedToken } from '@/dev/server/standInSignIn';
import { clientFor } from '../support/client';
import { createOrg } from '../support/org';
import { setUpPhones } from '../support/phones';
import { photo } from '../support/samples';

const server = {};
const phoneOf = setUpPhones(server);
let live, backup, org, ana, marta, beforeBackup;

/** Each start has an empty media folder, so going back also loses the photos. */
async function serveFrom(DATABASE_URL) {
  Object.assign(server, await startScratchServer({ DATABASE_URL }));
  for (const phone of [ana, marta]) if (phone) phone.proxy.target = server.url;
}

async function restore() {
  await server.stop();
  await serveFrom(backup);
  ana.goOnline();
}

const idsOnServer = async () =>
  (await server.context.db.selectFrom('submissions').select('id').execute())
    .map(({ id }) => id)
    .sort();

beforeEach(async () => {
  live = await createScratchDatabase();
  await serveFrom(live);
  org = await createOrg(server);
  [ana, marta] = [await phoneOf(org.worker), await phoneOf(org.manager)];
  beforeBackup = await ana.inspect();
  await ana.sync();
  await server.stop();
  backup = await createScratchDatabase(live);
  await serveFrom(live);
});

afterEach(async () => {
  await server.stop();
  await Promise.all([live, backup].map(dropDatabase));
});

test('every submission comes back, a correction and its original included', async () => {
  const first = await ana.inspect();
  await ana.sync();
  const { draftId } = await ana.services.copies.reopen(first);
  await (await ana.services.drafts.resume(draftId)).submit();
  await ana.sync();

  await restore();
  await ana.sync();

  expect(await idsOnServer()).toEqual([beforeBackup, first, draftId].sort());
});

test('photos come back byte for byte', async () => {
  const picture = await photo();
  const id = await ana.inspect({}, { photos: [picture] });
  await ana.sync();

  await restore();
  await ana.sync();

  const manager = clientFor(
    server.url,
    fixedToken({ org: org.id, role: 'manager', name: 'Marta' }),
  );
  expect((await manager.get(`/media/${(await ana.stored(id)).values.photos[0].id}`)).bytes).toEqual(
    picture,
  );
});

test("a submission comes back even when the phone's cursor is older than the backup", async () => {
  ana.spoil((call) => (call === 'GET /sync' ? 'drop-request' : undefined));
  const id = await ana.inspect();
  await ana.sync();

  await restore();
  await ana.sync();

  expect(await idsOnServer()).toContain(id);
});

test("a manager's phone drops what the server lost, until its author sends it again", async () => {
  const id = await ana.inspect();
  await ana.sync();
  await marta.sync();

  await restore();
  await marta.sync();

  expect([await marta.statusOf(beforeBackup), await marta.statusOf(id)]).toEqual([
    'synced',
    undefined,
  ]);
});
