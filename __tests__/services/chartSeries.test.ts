import { seriesOf } from '@/services/business/chartSeries';

const TWO_DAYS = [
  { key: '2027-03-01', count: 2, sum: 6 },
  { key: '2027-03-03', count: 1, sum: -1 },
];

test.each([
  ['count', [2, 0, 1]],
  ['avg', [3, null, -1]],
])('a quiet day keeps its place in a line of %s', (agg, values) => {
  expect(seriesOf({ type: 'line', agg }, TWO_DAYS).points.map(({ value }) => value)).toEqual(
    values,
  );
});

test('groups beyond the twelfth share one bar', () => {
  const groups = Array.from({ length: 15 }, (_, index) => ({
    key: `Site ${index}`,
    count: index + 1,
    sum: 0,
  }));
  expect(seriesOf({ type: 'bar', agg: 'count' }, groups).points.slice(11)).toEqual([
    { key: 'Site 3', value: 4 },
    { key: null, value: 6 },
  ]);
});
