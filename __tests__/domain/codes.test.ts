import { answerInCode, readCode, writeCode } from '@waypost/domain/codes';
import { answersFromPrefill } from '@waypost/domain/prefill';
import fc from 'fast-check';
import pumpStations from '@/dev/demo/apps/pump-stations.json';
import { codeFor } from '../support/samples';

const seeded = { seed: 20270107, numRuns: 500 };
const text = fc.string({ unit: 'grapheme', minLength: 1, maxLength: 8 });
const codes = fc.record({
  appId: fc.stringMatching(/^[a-z][a-z0-9-]{0,20}$/),
  formId: fc.stringMatching(/^[a-z][a-z0-9-]{0,20}$/),
  prefill: fc.dictionary(
    fc.stringMatching(/^[a-z]{1,8}$/),
    fc.oneof(text, fc.integer(), fc.boolean()),
    { maxKeys: 5 },
  ),
});

test('any code that we write reads back the same', () => {
  fc.assert(
    fc.property(codes, (code) => expect(readCode(writeCode(code))).toEqual(code)),
    seeded,
  );
});

test('a URL with the same parameters reads the same', () => {
  const bases = fc.constantFrom('waypost://open', 'https://example.com/labels');
  fc.assert(
    fc.property(codes, bases, (code, base) => {
      const query = new URLSearchParams({
        a: code.appId,
        f: code.formId,
        p: JSON.stringify(code.prefill),
      });
      expect(readCode(`${base}?${query}`)).toEqual(code);
    }),
    seeded,
  );
});

test('anything else is unreadable, and never throws', () => {
  const cutShort = codes.map((code) => writeCode(code).slice(0, -1));
  fc.assert(
    fc.property(fc.oneof(fc.string({ unit: 'binary' }), fc.json(), cutShort), (junk) =>
      expect(readCode(junk)).toBeUndefined(),
    ),
    seeded,
  );
});

describe('the limit counts UTF-8 bytes', () => {
  const room = 2048 - codeFor({ notes: '' }).length;
  const filling = 'ü'.repeat(Math.floor(room / 2)) + 'x'.repeat(room % 2);

  test('2,048 are read', () => {
    expect(readCode(codeFor({ notes: filling })).prefill).toEqual({ notes: filling });
  });

  test('2,049 are not', () => {
    expect(readCode(codeFor({ notes: `${filling}x` }))).toBeUndefined();
  });
});

test.each([
  ['its key from one of our codes', codeFor({ asset: 'Süd & 3', notes: 'No' }), 'Süd & 3'],
  ['nothing from one of ours without its key', codeFor({ notes: 'No' }), ''],
  ['the cleaned text of any other code', 'SN-\u00001234\n', 'SN-1234'],
])("a field's scan takes %s", (_name, scanned, answer) => {
  expect(answerInCode(scanned, 'asset')).toBe(answer);
});

describe('prefill', () => {
  const [form] = pumpStations.forms;

  test('sets only keys that the form has, and never a picture', () => {
    expect(
      answersFromPrefill(form, { asset: 'PUMP-1', colour: 'red', photos: [{ id: 'x' }] }),
    ).toEqual({ asset: 'PUMP-1' });
  });

  test('reads values as people write them', () => {
    const prefill = {
      pressure: '3,5',
      inspectedOn: '14/03/2027',
      condition: 'worn',
      leak: 'Yes',
      checks: 'seals; ALARM',
    };
    expect(answersFromPrefill(form, prefill)).toEqual({
      pressure: 3.5,
      inspectedOn: '2027-03-14',
      condition: 'Worn',
      leak: true,
      checks: ['Seals', 'Alarm'],
    });
  });

  test('keeps a value that does not fit, for validation to name', () => {
    expect(answersFromPrefill(form, { pressure: 'high' })).toEqual({ pressure: 'high' });
  });
});
