import { carryOver } from '@waypost/domain/versions';

function move(from, to, answer) {
  const formWith = (field) => ({ fields: field ? [{ key: 'a', label: 'A', ...field }] : [] });
  return carryOver(formWith(from), formWith(to), { a: answer });
}

test.each([
  ['whose field was removed', { type: 'text' }, undefined, 'x'],
  [
    'whose option was removed',
    { type: 'choice', options: ['x'] },
    { type: 'choice', options: ['y'] },
    'x',
  ],
  ['that its new type cannot hold', { type: 'text' }, { type: 'number' }, 'x'],
])('an answer %s is left behind', (_name, from, to, answer) => {
  expect(move(from, to, answer)).toEqual({
    answers: {},
    leftBehind: [expect.objectContaining({ key: 'a' })],
  });
});

test.each([
  ['that only breaks a new bound', { type: 'number' }, { type: 'number', max: 1 }, 5],
  ['that its new type can hold', { type: 'text' }, { type: 'qr' }, 'x'],
])('an answer %s carries over', (_name, from, to, answer) => {
  expect(move(from, to, answer)).toEqual({ answers: { a: answer }, leftBehind: [] });
});
