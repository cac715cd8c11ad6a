import { setTimeout as sleep } from 'node:timers/promises';

/** Tries until `check` stops throwing, for what a job or another process does in its own time. */
export async function eventually(check, patienceMs = 45_000) {
  const deadline = performance.now() + patienceMs;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (performance.now() > deadline) throw error;
      await sleep(25);
    }
  }
}
