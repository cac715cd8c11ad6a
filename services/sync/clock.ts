import type { System } from '../device/system';

/** The server's time, as well as this phone can know it. */
export function createClock(system: System, knownOffsetMs: number) {
  let offsetMs = knownOffsetMs;
  const now = () => system.now() + offsetMs;
  return {
    now,
    instant: () => new Date(now()).toISOString(),
    /** Returns the offset to remember. */
    learn(serverTime: string): number {
      offsetMs = Date.parse(serverTime) - system.now();
      return offsetMs;
    },
  };
}
export type Clock = ReturnType<typeof createClock>;
