import { codeFor, daysAgo } from '../support/samples';
import { expect, test } from './support/fixtures';

test("a colleague's last visit shows offline, and is never filled in", async ({
  newPhone,
  org,
}) => {
  await org.publish(({ forms }) => (forms[0].sharedHistory = true));
  await org.colleague.submit({ pressure: 4.1 }, { submittedAt: daysAgo(9) });
  await org.colleague.submit({ pressure: 5.5 }, { submittedAt: daysAgo(2) });
  const phone = await newPhone(org.worker);
  await phone.goOffline();
  await phone.openApp();
  await phone.tap('New: Pump inspection');

  await phone.field('Pump').fill('PUMP-12');

  await expect(phone.text('Last time: 5.5')).toBeVisible();
  await expect(phone.field('Pressure (bar)')).toHaveValue('');
  await phone.tap(/^Last visit.*Joe/);
  await expect(phone.button(/^PUMP-12.*Joe/)).toHaveCount(2);
});

test('scanning an asset that has a draft offers to resume it', async ({
  newPhone,
  org,
  camera,
}) => {
  await camera.showCodes(codeFor({ asset: 'PUMP-12' }));
  const phone = await newPhone(org.worker);
  await phone.openApp();
  await phone.tap('New: Pump inspection');
  await phone.field('Pump').fill('PUMP-12');
  await phone.field('Notes').fill('Half done');
  await phone.back();

  await phone.tap('Scan');
  await phone.tap('Resume that draft');

  await expect(phone.field('Notes')).toHaveValue('Half done');
});

test('a submission that is sent back is corrected, and goes through the workflow again', async ({
  newPhone,
  org,
}) => {
  const phone = await newPhone(org.worker);
  const firstId = await org.worker.submit({
    condition: 'Failed',
    pressure: 39,
    photos: [{ id: await org.worker.upload() }],
  });
  await org.manager.decide(await org.waitingRun(), 'reject', 'Check the gauge');
  await expect(phone.text('Marta sent this back: Check the gauge')).toBeVisible();
  await phone.openApp();
  await phone.tap(/^PUMP-12.*Sent back/);

  await phone.tap('Open a corrected copy');
  await expect(phone.button('Mark up photo 1')).toBeVisible();
  await expect(phone.text('Check the gauge')).toBeVisible();
  await phone.field('Pressure (bar)').fill('3.9');
  await phone.tap('Submit');

  await expect(phone.button(/^PUMP-12.*Replaced/)).toBeVisible();
  const correction = (await org.rows('submissions')).find(({ id }) => id !== firstId);
  expect(correction).toMatchObject({
    replacesId: firstId,
    answers: { pressure: 3.9, photos: [{}] },
  });
  expect(await org.waitingRun()).toMatchObject({ submissionId: correction.id });
});

test('a draft too old to submit moves to the current version, after saying what it loses', async ({
  newPhone,
  org,
}) => {
  const phone = await newPhone(org.worker);
  await phone.goOffline();
  await phone.openApp();
  await phone.tap('New: Pump inspection');
  await phone.fillInspection('PUMP-12');
  await phone.field('Notes').fill('Goes with its field');
  await org.publishNewVersions(2);
  await org.publish(
    ({ forms }) => (forms[0].fields = forms[0].fields.filter(({ key }) => key !== 'notes')),
  );
  await phone.goOnline();
  await expect(phone.text('This version of the form is too old to submit.')).toBeVisible();

  await phone.tap('Submit');
  await expect(phone.text('These answers will not carry over: Notes')).toBeVisible();
  await phone.confirm('Move');
  await expect(phone.field('Notes')).toBeHidden();
  await phone.tap('Submit');

  await expect(phone.button(/^PUMP-12.*Synced/)).toBeVisible();
  expect(await org.rows('submissions')).toMatchObject([{ formVersion: 4 }]);
});

test('the Crew screen puts the longest silence first', async ({ newPhone, org, server }) => {
  await org.worker.get('/sync?appVersion=0.9.0&unsent=4');
  await org.colleague.get('/sync?appVersion=1.0.0&unsent=0');
  await server.context.db
    .updateTable('contacts')
    .set({ at: daysAgo(3) })
    .where('userId', '=', org.worker.id)
    .execute();
  const phone = await newPhone(org.manager);

  await phone.tap(/^Crew/);

  await expect(phone.text(/^(Ivan|Ana|Joe|Marta)$/)).toHaveText(['Ivan', 'Ana', 'Joe', 'Marta']);
  for (const fact of ['Never synced', '3 days ago', '4 unsent then', /App 0\.9\.0/]) {
    await expect(phone.text(fact)).toBeVisible();
  }
});

test('a worker sees when the server received a submission', async ({ newPhone, org }) => {
  await org.worker.submit();
  await org.update('submissions', { syncedAt: '2026-05-04T13:45:00Z' });
  const phone = await newPhone(org.worker);
  await phone.openApp();
  await phone.tap(/^PUMP-12/);
  await expect(phone.text(/Received by the server May 4, 2026, 1:45\sPM/)).toBeVisible();
});
