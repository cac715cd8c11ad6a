import { holds } from '@waypost/domain/conditions';

test.each([
  [5, 'eq', 5, true],
  ['5', 'eq', 5, false],
  [undefined, 'eq', false, true],
  [undefined, 'ne', 'Failed', true],
  [5, 'gt', 5, false],
  [5, 'gte', 5, true],
  [4, 'lt', 5, true],
  [undefined, 'lte', 0, false],
  ['2027-03-14', 'gt', '2027-02-28', true],
  [['Seals', 'Valves'], 'contains', 'Valves', true],
  [['Seals'], 'contains', 'Seal', false],
  ['Près du café', 'contains', 'CAFE', true],
])('%j %s %j is %s', (answer, op, value, expected) => {
  expect(holds({ op, value }, answer)).toBe(expected);
});
