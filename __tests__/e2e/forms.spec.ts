import { expect, test } from './support/fixtures';

test('an offline submission survives a restart, then syncs to PostgreSQL', async ({
  newPhone,
  org,
}) => {
  const phone = await newPhone(org.worker);
  await phone.goOffline();
  await phone.openApp();
  await phone.submitInspection('PUMP-12');
  await expect(phone.button(/^PUMP-12.*Queued/)).toBeVisible();

  await phone.restart();
  await expect(phone.button('Offline · Pending 1')).toBeVisible();
  await expect(phone.button(/Pump stations.*1 unsynced/)).toBeVisible();
  await phone.openApp();
  await phone.goOnline();

  await expect(phone.button(/^PUMP-12.*Synced/)).toBeVisible({ timeout: 30_000 });
  expect(await org.rows('submissions')).toMatchObject([
    { answers: { asset: 'PUMP-12', condition: 'Good' } },
  ]);
});

test('an empty required field blocks Submit, and is scrolled into view', async ({
  newPhone,
  org,
}) => {
  const phone = await newPhone(org.worker);
  await phone.openApp();
  await phone.tap('New: Pump inspection');
  await phone.tap('Today');
  await phone.choose('Good');
  await phone.field('Notes').fill('Far down the form');

  await phone.tap('Submit');

  await expect(phone.text('This needs an answer')).toBeInViewport();
  expect(await org.rows('submissions')).toEqual([]);
});

test('an org with no apps shows the empty state', async ({ newPhone, org }) => {
  await org.admin.delete('/admin/apps/pump-stations');
  const phone = await newPhone(org.worker);
  await expect(phone.text('No apps published to you yet')).toBeVisible();
});

test('the first sign-in asks for a connection', async ({ newPhone }) => {
  const phone = await newPhone();
  await phone.goOffline();
  await expect(phone.text('Connect to sign in the first time')).toBeVisible();
});

test('a wrong password is refused on the hosted page', async ({ newPhone, org }) => {
  const phone = await newPhone();
  const hostedPage = await phone.enterPassword(org.worker.email, 'not the password');
  await expect(hostedPage.getByRole('alert')).toHaveText('That email and password do not match.');
});

test('leaving a form keeps a draft that opens with its answers', async ({ newPhone, org }) => {
  const phone = await newPhone(org.worker);
  await phone.openApp();
  await phone.tap('New: Pump inspection');
  await phone.field('Pump').fill('PUMP-3');
  await phone.field('Pressure (bar)').fill('3,5');
  await phone.back();

  await phone.tap(/^PUMP-3.*Draft/);

  await expect(phone.field('Pressure (bar)')).toHaveValue('3.5');
});

test('a submission rejected as too old reopens as a copy on the current version', async ({
  newPhone,
  org,
}) => {
  const phone = await newPhone(org.worker);
  await phone.goOffline();
  await phone.openApp();
  await phone.submitInspection('PUMP-12', 'Worn');
  await org.publishNewVersions(2);
  await org.publish(({ forms }) => (forms[0].fields[2].options = ['Good', 'Fair', 'Failed']));
  await phone.goOnline();

  await phone.tap(/^PUMP-12.*Rejected/);
  await phone.tap('Reopen as a copy');
  await expect(phone.text('These answers did not carry over: Condition')).toBeVisible();
  await phone.choose('Fair');
  await phone.tap('Submit');

  await expect(phone.button(/^PUMP-12.*Synced/)).toBeVisible();
  expect(await org.rows('submissions')).toMatchObject([
    { formVersion: 4, answers: { condition: 'Fair' } },
  ]);
});

test("a manager finds a colleague's submission and deletes it offline", async ({
  newPhone,
  org,
}) => {
  await org.worker.submit({ asset: 'PUMP-1' });
  const id = await org.worker.submit({ asset: 'PUMP-2', notes: 'Près du café' });
  const phone = await newPhone(org.manager);
  await phone.goOffline();
  await phone.openApp();
  await phone.choose('Team');
  await phone.page.getByRole('searchbox').fill('CAFE');
  await expect(phone.button(/^PUMP-/)).toHaveCount(1);

  await phone.tap(/^PUMP-2/);
  await phone.tap('Delete');
  await phone.confirm('Delete');
  await expect(phone.text('Nothing matches')).toBeVisible();
  await phone.goOnline();

  await expect
    .poll(async () => (await org.rows('submissions')).filter((row) => row.deletedAt))
    .toMatchObject([{ id }]);
});
