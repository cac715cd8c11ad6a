import { randomUUID } from 'node:crypto';
import { fireSchedule } from '@/server/jobs/schedules';
import { eventually } from '../support/eventually';
import { readPdf } from '../support/pdf';
import { inspection, photo } from '../support/samples';
import { setUpServer } from '../support/server';

const { server, org } = setUpServer({ withMail: true });
const IN_RANGE = { submittedAt: '2026-03-04T12:00:00Z' };
const assetsIn = ({ text }) => [...new Set(text.match(/PUMP-\d+/g))];

async function runReport(delivery) {
  const id = randomUUID();
  await org.manager.post('/reports/runs', {
    id,
    templateId: 'weekly-inspections',
    rangeFrom: '2026-03-02',
    rangeTo: '2026-03-08',
    delivery,
  });
  return eventually(async () => {
    const { body } = await org.manager.get(`/reports/runs/${id}`);
    expect(body.status).not.toBe('queued');
    return body;
  });
}

async function buildPdf() {
  return readPdf(
    (await org.manager.get(`/reports/runs/${(await runReport('file')).id}/file`)).bytes,
  );
}

async function mailOnMonday(day) {
  const earlier = org.mails().length;
  await fireSchedule(server.context, {
    orgId: org.id,
    kind: 'reports',
    id: 'weekly-inspections',
    cron: '0 6 * * 1',
    dueAt: `${day}T06:00:00.000Z`,
  });
  await eventually(() => expect(org.mails()).toHaveLength(earlier + 1));
  return org.mails().at(-1);
}

describe('the PDF', () => {
  test("takes whole days in the org's time zone", async () => {
    await server.db
      .updateTable('orgs')
      .set({ timeZone: 'America/Los_Angeles' })
      .where('id', '=', org.id)
      .execute();
    await org.worker.submit({ asset: 'PUMP-1' }, { submittedAt: '2026-03-02T07:59:00Z' });
    await org.worker.submit({ asset: 'PUMP-2' }, { submittedAt: '2026-03-09T06:59:00Z' });
    expect(assetsIn(await buildPdf())).toEqual(['PUMP-2']);
  });

  test('keeps the labels of an older version', async () => {
    await org.worker.submit({ pressure: 5.5 }, IN_RANGE);
    await org.publish(({ forms }) => (forms[0].fields[3].label = 'Pressure (psi)'));
    expect((await buildPdf()).text).toContain('Pressure (bar) 5.5');
  });

  test('holds photos and signatures', async () => {
    const [picture, signature] = [
      await org.worker.upload(await photo(80, 60)),
      await org.worker.upload(await photo(90, 30)),
    ];
    await org.worker.submit({ photos: [{ id: picture }], signature: { id: signature } }, IN_RANGE);
    expect((await buildPdf()).imageWidths).toEqual([80, 90]);
  });

  test('lists a correction in place of the first', async () => {
    const replacesId = await org.worker.submit({ asset: 'PUMP-1' }, IN_RANGE);
    await org.worker.submit({ asset: 'PUMP-2' }, { ...IN_RANGE, replacesId });
    expect(assetsIn(await buildPdf())).toEqual(['PUMP-2']);
  });

  test("shows a reviewer's decision", async () => {
    await org.worker.submit({ condition: 'Failed' }, IN_RANGE);
    await org.manager.decide(await org.waitingRun(), 'reject', 'No');
    expect((await buildPdf()).text).toContain('PUMP-12 Sent back');
  });
});

describe('a scheduled report', () => {
  test("mails the week before to the template's recipients", async () => {
    expect(await mailOnMonday('2026-03-09')).toMatchObject({
      recipients: ['operations@example.com'],
      subject: 'Weekly pump inspections, 2026-03-02 to 2026-03-08',
      attachments: [{ contentType: 'application/pdf' }],
    });
  });

  test('takes work that synced late, and repeats nothing', async () => {
    await org.worker.submit({ asset: 'PUMP-1' }, IN_RANGE);
    await mailOnMonday('2026-03-09');
    await org.worker.submit({ asset: 'PUMP-2' }, IN_RANGE);

    const { attachments } = await mailOnMonday('2026-03-16');

    expect(assetsIn(await readPdf(attachments[0].content))).toEqual(['PUMP-2']);
  });
});

test('past 2,000 rows the PDF says so, and the mail carries the full CSV', async () => {
  for (let batch = 0; batch < 5; batch += 1) {
    await org.worker.post('/submissions/batch', {
      submissions: Array.from({ length: 401 }, () => inspection({}, IN_RANGE)),
    });
  }

  await runReport('mail');

  const [pdf, csv] = org.mails()[0].attachments;
  expect((await readPdf(pdf.content)).text).toContain(
    'Submissions not listed or summarized here: 5',
  );
  expect(csv.content.toString().match(/PUMP-12/g)).toHaveLength(2005);
});

describe('a run never says sent', () => {
  afterEach(() => jest.restoreAllMocks());

  test('without mail set up', async () => {
    jest.replaceProperty(server.context, 'mailer', undefined);
    expect(await runReport('mail')).toMatchObject({
      status: 'failed',
      failure: 'mail_not_set_up',
      sentAt: null,
    });
  });

  test('when the mail server takes nothing', async () => {
    await org.publish(({ reports }) => (reports[0].recipients = ['refused@example.com']));
    expect(await runReport('mail')).toMatchObject({
      status: 'failed',
      failure: 'mail_failed',
      sentAt: null,
    });
  });

  test('when one recipient was refused', async () => {
    await org.publish(({ reports }) => reports[0].recipients.push('refused@example.com'));
    expect(await runReport('mail')).toMatchObject({ status: 'failed', failure: 'mail_refused' });
  });
});
