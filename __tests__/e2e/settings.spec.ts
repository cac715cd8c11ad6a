import axe from 'axe-core';
import { seedDemo } from '@/dev/demo/seed';
import { expect, test } from './support/fixtures';

test('the grid layout puts forms side by side', async ({ newPhone, org }) => {
  const phone = await newPhone(org.worker);
  await phone.openApp();
  await phone.tap('Arrange this app');

  await phone.choose('Grid');
  await phone.back();

  const topOf = async (name) => (await phone.button(name).boundingBox()).y;
  await expect
    .poll(async () => (await topOf('New: Injury report')) - (await topOf('New: Pump inspection')))
    .toBe(0);
});

test('an order of sections chosen offline follows the user to another phone', async ({
  newPhone,
  org,
}) => {
  const first = await newPhone(org.worker);
  await first.goOffline();
  await first.openApp();
  await first.tap('Arrange this app');
  await first.tap('Move Tasks up');
  await first.back();
  await expect(first.page.getByRole('tab')).toContainText(['Tasks', 'Forms', 'Assistant']);
  await first.goOnline();
  await expect.poll(() => org.rows('preferences')).toHaveLength(1);

  const second = await newPhone(org.worker);
  await second.openApp();

  await expect(second.page.getByRole('tab')).toContainText(['Tasks', 'Forms', 'Assistant']);
});

test('a hidden field goes, unless it holds an answer', async ({ newPhone, org }) => {
  const phone = await newPhone(org.worker);
  await phone.openApp();
  await phone.tap('New: Pump inspection');
  await phone.field('Pressure (bar)').fill('4');
  await phone.tap('Choose fields');

  for (const name of ['Notes', 'Pressure (bar)']) {
    await phone.page.getByRole('switch', { name }).click();
    await expect(phone.page.getByRole('switch', { name })).not.toBeChecked();
  }
  await phone.back();

  await expect(phone.field('Pressure (bar)')).toBeVisible();
  await expect(phone.field('Notes')).toBeHidden();
});

test("the app starts in the phone's language", async ({ newPhone }) => {
  const phone = await newPhone(null, { locale: 'es-MX' });
  await expect(phone.button('Iniciar sesión')).toBeVisible();
});

test('choosing French changes words, dates and numbers', async ({ newPhone, org }) => {
  await org.worker.submit({ pressure: 3.5 });
  const phone = await newPhone(org.worker);
  await phone.tap('Settings');
  await phone.tap(/^Language/);

  await phone.choose('Français');
  await expect(phone.heading('Langue')).toBeVisible();
  await phone.restart();
  await phone.openApp();
  await phone.tap(/^PUMP-12/);

  for (const text of ['Réponses', '14 mars 2027', '3,5']) {
    await expect(phone.text(text)).toBeVisible();
  }
});

test('signing out warns of queued work and drafts, and Cancel keeps them', async ({
  newPhone,
  org,
}) => {
  const phone = await newPhone(org.worker);
  await phone.goOffline();
  await phone.openApp();
  await phone.submitInspection('PUMP-1');
  await phone.tap('New: Pump inspection');
  await phone.field('Pump').fill('PUMP-2');
  await phone.back();
  await expect(phone.button(/^PUMP-2.*Draft/)).toBeVisible();
  await phone.back();
  await phone.tap('Settings');

  await phone.tap(/^Sign out/);

  await expect(phone.text('2 items not yet synced will be lost')).toBeVisible();
  await phone.confirm('Cancel');
  await expect(phone.button('Pending queue 1 unsynced')).toBeVisible();
});

test('a confirmed sign-out leaves a clean phone to sign in to again', async ({ newPhone, org }) => {
  const phone = await newPhone(org.worker);
  await phone.tap('Settings');
  await phone.tap(/^Sign out/);
  await phone.confirm('Sign out');

  await phone.signIn(org.worker.email);

  await expect(phone.button(/^Pump stations/)).toBeVisible();
});

async function accessProblemsOn(page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() =>
    // Phones scroll by touch and have no page title, so those two rules are about the preview only.
    window.axe.run('#root', {
      runOnly: ['wcag2a', 'wcag2aa'],
      rules: {
        'scrollable-region-focusable': { enabled: false },
        'document-title': { enabled: false },
      },
    }),
  );
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`),
  );
}

test('the main screens have no missing label or weak contrast', async ({
  newPhone,
  org,
  server,
}) => {
  await seedDemo(server.context, `${org.id}-demo`);
  const phone = await newPhone(null, { orgId: `${org.id}-demo` });
  const tour = [
    [() => {}, phone.button('Sign in')],
    [() => phone.signIn('manager@example.com'), phone.heading('Apps')],
    [() => phone.tap('Settings'), phone.heading('Settings')],
    [() => phone.back().then(() => phone.tap(/^Crew/)), phone.text('Ana Silva')],
    [() => phone.back().then(() => phone.tap(/^Approvals/)), phone.heading('Approvals')],
    [
      () =>
        phone
          .button(/^(PUMP|SC)-/)
          .first()
          .click(),
      phone.button('Approve'),
    ],
    [() => phone.restart().then(() => phone.openApp()), phone.button('New: Pump inspection')],
    [() => phone.openTab('Dashboards'), phone.heading('By condition')],
    [() => phone.openTab('Reports'), phone.heading('Past runs')],
    [
      () => phone.openTab('Tasks').then(() => phone.choose('Assigned by me')),
      phone.button(/^Inspect PUMP-12/),
    ],
    [() => phone.tap(/^Inspect PUMP-12/), phone.heading('Task')],
    [
      () =>
        phone
          .back()
          .then(() => phone.openTab('Assistant'))
          .then(() => phone.tap(/^Open/)),
      phone.field('Ask a question'),
    ],
    [
      () =>
        phone
          .back()
          .then(() => phone.openTab('Forms'))
          .then(() => phone.tap('New: Pump inspection')),
      phone.field('Pump'),
    ],
    [() => phone.tap('Submit'), phone.text('This needs an answer').first()],
  ];

  for (const [goThere, landmark] of tour) {
    await goThere();
    await expect(landmark).toBeVisible();
    expect.soft(await accessProblemsOn(phone.page), String(landmark)).toEqual([]);
  }
});
