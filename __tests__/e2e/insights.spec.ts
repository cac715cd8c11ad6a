import { readFile } from 'node:fs/promises';
import { LOGO_SVG } from '@/dev/demo/pictures';
import { readPdf } from '../support/pdf';
import { daysAgo, dayOf } from '../support/samples';
import { expect, test } from './support/fixtures';

/** In the preview, a download stands in for the share sheet. */
async function sharedBy(phone, button) {
  const [download] = await Promise.all([
    phone.page.waitForEvent('download', { timeout: 60_000 }),
    phone.tap(button),
  ]);
  return readFile(await download.path());
}

async function openReport(phone) {
  await phone.openApp();
  await phone.openTab('Reports');
  await phone.tap('Generate: Weekly pump inspections');
}

test("a report of five submissions is shared as a PDF with the org's logo and colour", async ({
  newPhone,
  org,
}) => {
  await org.admin.patch('/admin/org', {
    brandColor: '#7a1fa2',
    logo: Buffer.from(LOGO_SVG).toString('base64'),
  });
  const assets = ['PUMP-1', 'PUMP-2', 'PUMP-3', 'PUMP-4', 'PUMP-5'];
  for (const asset of assets) await org.worker.submit({ asset });
  const phone = await newPhone(org.manager);
  await openReport(phone);

  const pdf = await readPdf(await sharedBy(phone, 'Generate PDF'));

  expect([...new Set(pdf.text.match(/PUMP-\d/g))]).toEqual(assets);
  expect(pdf.imageWidths).toContain(256);
  expect(pdf.firstPageColours).toContain('#7a1fa2');
});

test('a range older than the phone holds is built by the server', async ({ newPhone, org }) => {
  await org.worker.submit({ asset: 'PUMP-77' }, { submittedAt: daysAgo(150) });
  await org.update('submissions', { syncedAt: daysAgo(150) });
  const phone = await newPhone(org.manager);
  await openReport(phone);
  await phone.tap(/^From:/);
  await phone.page.getByLabel('From', { exact: true }).fill(dayOf(daysAgo(200)));

  const pdf = await readPdf(await sharedBy(phone, 'Generate PDF'));

  expect(pdf.text).toContain('PUMP-77');
});

test('a report sent offline is queued, then mailed', async ({ newPhone, org, server }) => {
  const phone = await newPhone(org.manager);
  await phone.goOffline();
  await openReport(phone);
  await phone.tap('Send to recipients');
  await phone.confirm('Send');
  await expect(phone.text('Queued')).toBeVisible();

  await phone.goOnline();

  await expect(phone.text('Sent')).toBeVisible({ timeout: 60_000 });
  expect(server.mail.mails.filter(({ html }) => html.includes(org.id))).toMatchObject([
    { recipients: ['operations@example.com'] },
  ]);
});

test('a dashboard counts a queued submission once before, during and after its sync', async ({
  newPhone,
  org,
}) => {
  await org.worker.submit();
  const phone = await newPhone(org.manager);
  const inspections = (count) => phone.page.getByRole('group', { name: `Inspections: ${count}` });
  await phone.openApp();
  await phone.openTab('Dashboards');
  await expect(inspections(1)).toBeVisible();
  await phone.goOffline();
  await phone.openTab('Forms');
  await phone.submitInspection('PUMP-3');
  await phone.openTab('Dashboards');
  await expect(inspections(2)).toBeVisible();

  // The server stores it, and its reply is held back.
  let deliverReply;
  await phone.page.route('**/submissions', async (route) => {
    const response = await route.fetch();
    deliverReply = () => route.fulfill({ response });
  });
  await phone.goOnline();
  await expect.poll(() => deliverReply).toBeDefined();
  await org.worker.submit();
  await phone.choose('7 days');
  await expect(inspections(3)).toBeVisible();

  await Promise.all([phone.page.waitForResponse(/\/sync/), deliverReply()]);
  await org.worker.submit();
  await phone.choose('30 days');
  await expect(inspections(4)).toBeVisible();
});

test('an average of nothing shows as a dash', async ({ newPhone, org }) => {
  const phone = await newPhone(org.manager);
  await phone.openApp();
  await phone.openTab('Dashboards');
  await expect(phone.page.getByRole('group', { name: 'Average pressure: —' })).toBeVisible();
});

test("a form's CSV is shared from the Reports tab", async ({ newPhone, org }) => {
  await org.worker.submit({ asset: 'PUMP-9' });
  const phone = await newPhone(org.manager);
  await phone.openApp();
  await phone.openTab('Reports');
  expect(String(await sharedBy(phone, 'Pump inspection'))).toContain(',PUMP-9,');
});

test('a worker shares one submission as a PDF', async ({ newPhone, org }) => {
  await org.worker.submit({ notes: 'Greased the bearings' });
  const phone = await newPhone(org.worker);
  await phone.openApp();
  await phone.tap(/^PUMP-12/);
  expect((await readPdf(await sharedBy(phone, 'Share as PDF'))).text).toContain(
    'Greased the bearings',
  );
});
