import { checkAnswers, problemWith } from '@waypost/domain/validation';

const field = (type, more) => ({ key: 'answer', label: 'Answer', type, required: false, ...more });
const picture = { id: '3f2b8c1e-7a40-4c55-9d11-0a1b2c3d4e5f' };
const required = { required: true };

test.each([
  ['blank text in a required field', field('text', required), '  ', 'required'],
  ['an unticked required checkbox', field('checkbox', required), false, 'required'],
  ['text over the limit', field('text'), 'x'.repeat(20_001), 'too_long'],
  [
    'text that only contains the pattern',
    field('qr', { regex: 'PUMP-\\d+' }),
    'xPUMP-1',
    'no_match',
  ],
  ['one side of an alternation plus more', field('text', { regex: 'a|b' }), 'ab', 'no_match'],
  ['a number below the minimum', field('number', { min: 0 }), -0.1, 'below_min'],
  ['a number above the maximum', field('number', { max: 40 }), 41, 'above_max'],
  ['text in a number field', field('number'), '12abc', 'not_a_number'],
  ['a number that reads two ways', field('number'), '1,234', 'ambiguous_number'],
  ['a day that does not exist', field('date'), '2027-02-30', 'not_a_date'],
  ['an unknown option', field('choice', { options: ['A'] }), 'B', 'not_an_option'],
  ['an option picked twice', field('checkbox', { options: ['A'] }), ['A', 'A'], 'wrong_type'],
  [
    'more photos than the field allows',
    field('photo', { maxPhotos: 1 }),
    [picture, picture],
    'too_many_photos',
  ],
  ['more than ten photos by default', field('photo'), Array(11).fill(picture), 'too_many_photos'],
  ['a latitude off the globe', field('location'), { lat: 91, lng: 0, accuracyM: 1 }, 'wrong_type'],
])('refuses %s', (_name, definition, answer, code) => {
  expect(problemWith(definition, answer)?.code).toBe(code);
});

test.each([
  ['0 in a required number', field('number', required), 0],
  ['a number on its bound', field('number', { max: 40 }), 40],
  ['a missing location, even when required', field('location', required), undefined],
  ['a blank optional field with a pattern', field('text', { regex: '\\d+' }), ''],
])('accepts %s', (_name, definition, answer) => {
  expect(problemWith(definition, answer)).toBeUndefined();
});

test('a pattern that would freeze a backtracking engine still gives an answer', () => {
  expect(problemWith(field('text', { regex: '^(a+)+$' }), `${'a'.repeat(5000)}!`)).toEqual({
    code: 'no_match',
  });
});

describe('a field hidden by visibleIf', () => {
  const form = {
    fields: [
      field('checkbox', { key: 'leak' }),
      field('text', {
        key: 'where',
        ...required,
        visibleIf: { key: 'leak', op: 'eq', value: true },
      }),
      field('text', {
        key: 'part',
        ...required,
        visibleIf: { key: 'where', op: 'contains', value: 'seal' },
      }),
    ],
  };

  test('is left out on submit', () => {
    expect(checkAnswers(form, { leak: false, where: 'Flange' }).answers).toEqual({ leak: false });
  });

  test('counts as empty for the fields that depend on it', () => {
    expect(checkAnswers(form, { where: 'Shaft seal' }).problems.size).toBe(0);
  });

  test('is required again once it shows', () => {
    expect([...checkAnswers(form, { leak: true, where: 'Shaft SEAL' }).problems.keys()]).toEqual([
      'part',
    ]);
  });
});
