const OUT_OF_VIEW_MS = 2000;

/**
 * The camera reports a code many times a second. This lets it through once each time it comes into
 * view.
 */
export function createScanGate(now: () => number) {
  const lastSeen = new Map<string, number>();
  return {
    isFresh(code: string): boolean {
      const seenAt = lastSeen.get(code) ?? -Infinity;
      lastSeen.set(code, now());
      return now() - seenAt > OUT_OF_VIEW_MS;
    },

    /**
     * While the camera was off nobody was looking, so what was in view is taken to be there still.
     */
    resume() {
      const stoppedAt = Math.max(...lastSeen.values());
      for (const [code, seenAt] of lastSeen) {
        if (stoppedAt - seenAt > OUT_OF_VIEW_MS) lastSeen.delete(code);
        else lastSeen.set(code, now());
      }
    },
  };
}
