import { ENGLISH_REPORT_WORDS } from '@waypost/domain/report/content';
import { reportHtml } from '@waypost/domain/report/template';
import pumpStations from '@/dev/demo/apps/pump-stations.json';
import { inspection } from '../support/samples';

function reportOf(answerSets, changes) {
  const entries = answerSets.map((values) => ({
    submission: { ...inspection(values), additions: {}, status: 'synced', day: '2027-03-14' },
    form: { ...pumpStations.forms[0], version: 1 },
    authorName: 'Ana',
    review: null,
  }));
  return reportHtml({
    org: { name: 'Riverbend', brandColor: '#0B6B5D', timeZone: 'UTC', logoUrl: null },
    title: 'Weekly',
    range: { from: '2027-03-08', to: '2027-03-14' },
    entries,
    total: entries.length,
    pictures: new Map(),
    locale: 'en-GB',
    words: ENGLISH_REPORT_WORDS,
    generatedAt: '2027-03-15T06:00:00Z',
    ...changes,
  });
}

test('an answer that looks like markup stays text', () => {
  expect(reportOf([{ notes: '<img src=x onerror="go()">' }])).toContain(
    '&#60;img src=x onerror=&#34;go()&#34;&#62;',
  );
});

test('the summary averages numbers without counting blanks', () => {
  expect(reportOf([{ pressure: 2 }, { pressure: 4 }, {}])).toContain('Average <b>3</b>');
});

test('a picture that is left out is counted and marked in its place', () => {
  expect(reportOf([{ photos: [{ id: 'gone' }] }])).toMatch(
    /Pictures not included, each marked in its place: 1.*Picture not included/s,
  );
});

test('the marked-up copy of a photo is the one shown', () => {
  const pictures = new Map([
    ['original', 'data:original'],
    ['marked', 'data:marked'],
  ]);
  const html = reportOf([{ photos: [{ id: 'original', annotatedId: 'marked' }] }], { pictures });
  expect(html.match(/data:\w+/g)).toEqual(['data:marked']);
});

test('an empty range says so', () => {
  expect(reportOf([])).toContain('Nothing was submitted in this range.');
});
