import { reasonFor } from '@/services/failure';
import { setUpPhones } from '../support/phones';
import { daysAgo } from '../support/samples';
import { setUpServer } from '../support/server';

const { server, org } = setUpServer();
const phoneOf = setUpPhones(server);
const answer = (editor, key, value) =>
  editor.setAnswer(
    editor.form.fields.find((field) => field.key === key),
    value,
  );

let phone;
beforeEach(async () => {
  phone = await phoneOf(org.worker);
});

test('a form that was only prefilled leaves no draft', async () => {
  const editor = await phone.services.drafts.start({
    formId: 'pump-inspection',
    prefill: { asset: 'PUMP-1' },
  });
  await editor.close();
  expect(await phone.stored(editor.draft.id)).toBeUndefined();
});

test('tapping Submit twice queues one submission', async () => {
  const editor = await phone.fillInspection();
  await phone.whileOffline(() => Promise.all([editor.submit(), editor.submit()]));
  expect(await phone.queue()).toHaveLength(1);
});

test('an autosave just after Submit changes nothing', async () => {
  const editor = await phone.fillInspection({ notes: 'As submitted' });
  await phone.whileOffline(() => editor.submit());

  answer(editor, 'notes', 'Typed a moment too late');
  await editor.save();

  expect(await phone.read(({ submissions }) => submissions.all())).toMatchObject([
    { status: 'queued', values: { notes: 'As submitted' } },
  ]);
});

describe('a draft open on two screens', () => {
  let first, second;
  beforeEach(async () => {
    first = await phone.fillInspection();
    await first.save();
    second = await phone.services.drafts.resume(first.draft.id);
  });

  test('keeps what was typed on both', async () => {
    answer(second, 'notes', 'From the second');
    await second.close();
    answer(first, 'pressure', 4);
    await first.close();
    expect((await phone.stored(first.draft.id)).values).toMatchObject({
      notes: 'From the second',
      pressure: 4,
    });
  });

  test('says so when the other has already submitted it', async () => {
    await second.submit();
    answer(first, 'notes', 'Late');
    await expect(first.submit()).rejects.toMatchObject({ code: 'already_submitted' });
  });
});

test('a disk that fills during Submit gives a named error, and the draft stays', async () => {
  const editor = await phone.fillInspection({ notes: 'x'.repeat(20_000) });
  await editor.save();
  const [database] = phone.hardware.disk.databases.values();
  database.exec('PRAGMA max_page_count = 1');

  const reason = await editor.submit().catch(reasonFor);

  expect([reason.code, await phone.statusOf(editor.draft.id), await phone.queue()]).toEqual([
    'storage_full',
    'draft',
    [],
  ]);
});

test('answers too large for the server are refused while they can still be shortened', async () => {
  const editor = await phone.fillInspection({
    notes: '\u0001'.repeat(20_000),
    leak: true,
    leakDetails: '水'.repeat(20_000),
  });
  expect((await editor.submit().catch(reasonFor)).code).toBe('answers_too_large');
});

describe('an answer hidden by visibleIf', () => {
  const hidden = () => phone.fillInspection({ leak: false, leakDetails: 'Flange' });

  test('stays in the draft', async () => {
    const editor = await hidden();
    await editor.save();
    expect((await phone.stored(editor.draft.id)).values.leakDetails).toBe('Flange');
  });

  test('is not submitted', async () => {
    const editor = await hidden();
    await editor.submit();
    expect((await phone.stored(editor.draft.id)).values).not.toHaveProperty('leakDetails');
  });
});

test('a draft keeps its form version', async () => {
  const editor = await phone.fillInspection();
  await editor.close();
  await org.publishNewVersions(1);
  await phone.sync();
  expect((await phone.services.drafts.resume(editor.draft.id)).form.version).toBe(1);
});

test('a scanned NUL is cleaned, and syncs', async () => {
  await phone.inspect({}, { prefill: { notes: 'a\u0000b' } });
  await phone.sync();
  expect(await org.rows('submissions')).toMatchObject([{ answers: { notes: 'ab' } }]);
});

test("a phone set a year ahead stamps its work with the server's time, even after a restart", async () => {
  phone.hardware.clockSkewMs = 365 * 86_400_000;
  await phone.sync();
  const id = await phone.whileOffline(() => phone.restart().then(() => phone.inspect()));
  expect((await phone.stored(id)).submittedAt < daysAgo(-1)).toBe(true);
});

test('the last visit is the newest submission about that asset, in any letter case', async () => {
  await org.worker.submit({ pressure: 1 }, { submittedAt: daysAgo(9) });
  await org.worker.submit({ pressure: 2 }, { submittedAt: daysAgo(2) });
  await org.worker.submit({ pressure: 3, asset: 'PUMP-120' });
  await phone.sync();
  const { draft } = await phone.fillInspection();

  const { lastVisit } = await phone.services.submissions.aboutAsset(draft, 'pump-12');

  expect(lastVisit.submission.values.pressure).toBe(2);
});
