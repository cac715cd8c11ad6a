import { whileProgressing } from '@/services/api/transport';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** A transfer that takes 80 s, as 1 MB does at 100 kbit/s, and reports progress this often. */
async function outcomeWithProgressEvery(milliseconds, bytesBufferedAtOnce = 0) {
  const transfer = whileProgressing(
    (signal, progressed) =>
      new Promise((resolve, reject) => {
        progressed(bytesBufferedAtOnce);
        setInterval(progressed, milliseconds);
        setTimeout(() => resolve('uploaded'), 80_000);
        signal.addEventListener('abort', reject);
      }),
  ).catch(({ code }) => code);
  await jest.advanceTimersByTimeAsync(80_000);
  return transfer;
}

test('a 1 MB photo at 100 kbit/s is given all the time it needs', async () => {
  expect(await outcomeWithProgressEvery(19_000)).toBe('uploaded');
});

test('so is one that the system buffers whole, and then reports nothing of', async () => {
  expect(await outcomeWithProgressEvery(600_000, 1_000_000)).toBe('uploaded');
});

test('a call gives up after 20 s without progress', async () => {
  expect(await outcomeWithProgressEvery(21_000)).toBe('unreachable');
});
