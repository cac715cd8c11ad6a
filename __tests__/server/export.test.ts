import { parse } from 'csv-parse/sync';
import { inspection } from '../support/samples';
import { setUpServer } from '../support/server';

const { org } = setUpServer();
const download = () => org.manager.get('/forms/pump-inspection/submissions.csv');
const exportedRows = async () => parse((await download()).bytes, { bom: true, columns: true });

test('starts with the mark that makes Excel read UTF-8', async () => {
  expect((await download()).body).toMatch(/^\uFEFFSubmission ID,/);
});

test.each(['=1+1', '+1', '-cmd', '@SUM(A1)', '\t=1'])('the answer %j stays text', async (notes) => {
  await org.worker.submit({ notes });
  expect(await exportedRows()).toMatchObject([{ Notes: `'${notes}` }]);
});

test('-0.4 stays a number', async () => {
  await org.worker.submit({ pressure: -0.4 });
  expect(await exportedRows()).toMatchObject([{ 'Pressure (bar)': '-0.4' }]);
});

test('commas, quotes and line breaks stay in their cell', async () => {
  const notes = 'Süd, "old" pump\nsecond line';
  await org.worker.submit({ notes });
  expect(await exportedRows()).toMatchObject([{ Notes: notes }]);
});

test('a field that was removed keeps its column', async () => {
  await org.worker.submit({ notes: 'Kept' });
  await org.publish(({ forms }) => forms[0].fields.splice(9, 1));
  expect(await exportedRows()).toMatchObject([{ Notes: 'Kept' }]);
});

test('a replaced submission is marked, with its review', async () => {
  const first = await org.worker.submit({ condition: 'Failed' });
  await org.manager.decide(await org.waitingRun(), 'reject', 'No');
  const second = await org.worker.submit({}, { replacesId: first });
  expect(await exportedRows()).toMatchObject([
    { Review: 'rejected', 'Replaced by': second },
    { Replaces: first },
  ]);
});

test('a deleted submission is left out', async () => {
  await org.manager.delete(`/submissions/${await org.worker.submit()}`);
  expect(await exportedRows()).toEqual([]);
});

test('rows made in the same instant each come once, across pages', async () => {
  const submissions = Array.from({ length: 300 }, () =>
    inspection({}, { submittedAt: '2026-03-04T12:00:00Z' }),
  );
  await org.worker.post('/submissions/batch', { submissions });
  expect((await exportedRows()).map((row) => row['Submission ID'])).toEqual(
    submissions.map(({ id }) => id).sort(),
  );
});
