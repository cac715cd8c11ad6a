import { spellingFor } from '@waypost/domain/answerText';
import { dayIn } from '@waypost/domain/days';
import { parseTypedDay } from '@waypost/domain/typedDays';
import { parseTypedNumber } from '@waypost/domain/typedNumbers';

test.each([
  ['3,5', 3.5],
  ['١٢٫٥', 12.5],
  ['-0.4', -0.4],
  ['−7', -7],
  [' 1. ', 1],
  ['.5', 0.5],
  ['0,125', 0.125],
  ['1.234', 1.234],
  ['1,234.5', 1234.5],
  ['1.234,5', 1234.5],
  ['1 234', 1234],
  ['3.5E+01', 35],
])('an English phone reads %j as %d', (typed, number) => {
  expect(parseTypedNumber(typed, '.')).toBe(number);
});

test.each(['1,234', '12abc', '1e5', '1.2.3', '-', '', '99999999999999999999'])(
  'an English phone does not guess at %j',
  (typed) => {
    expect(parseTypedNumber(typed, '.')).toBeUndefined();
  },
);

test('a French phone reads 1,234 as a decimal', () => {
  expect(parseTypedNumber('1,234', ',')).toBe(1.234);
});

test.each([
  '2027-03-14',
  '2027/3/14',
  '14.03.2027',
  '3/14/2027',
  '14 March 2027',
  'Mar 14, 2027',
  '2027-03-14 00:00:00',
])('%j is 14 March 2027', (typed) => {
  expect(parseTypedDay(typed)).toBe('2027-03-14');
});

test.each(['03/04/2027', '14/03/27', '31/02/2027', 'yesterday'])(
  '%j is not one clear day',
  (typed) => {
    expect(parseTypedDay(typed)).toBeUndefined();
  },
);

test.each(['America/Los_Angeles', 'Pacific/Tongatapu'])(
  'a date answer is the same day in %s',
  (timeZone) => {
    expect(
      spellingFor({ locale: 'en-US', timeZone, yes: '', no: '' }).answer('2027-03-14', 'date'),
    ).toBe('Mar 14, 2027');
  },
);

test("an instant falls on the day of the org's time zone", () => {
  expect(dayIn('Pacific/Auckland', '2027-03-14T12:00:00Z')).toBe('2027-03-15');
});
