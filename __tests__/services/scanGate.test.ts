import { createScanGate } from '@/services/business/scanGate';

let now, gate;
beforeEach(() => {
  now = 0;
  gate = createScanGate(() => now);
  gate.isFresh('PUMP-12');
});

function seenAfter(milliseconds, code = 'PUMP-12') {
  now += milliseconds;
  return gate.isFresh(code);
}

test('a code held in view is read only once', () => {
  expect(Array.from({ length: 20 }, () => seenAfter(500))).not.toContain(true);
});

test('another code is read at once', () => {
  expect(seenAfter(100, 'PUMP-13')).toBe(true);
});

test('a code that left the view is read again', () => {
  expect(seenAfter(3000)).toBe(true);
});

test('back from a long form, the code still in view is not read again', () => {
  now += 600_000;
  gate.resume();
  expect(seenAfter(300)).toBe(false);
});
