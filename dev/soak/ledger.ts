import type { Answers } from '@waypost/domain/answers';

export interface Captured {
  userId: string;
  /** The `notes` answer is different in each, so a double shows under any id. */
  answers: Answers;
  photoHashes: string[];
}

/** The soak's own record of what people did, kept apart from everything that it tests. */
export function createLedger() {
  const faults = new Map<string, number>();
  return {
    /** By submission id, from the moment that the app said its draft was saved. */
    captured: new Map<string, Captured>(),
    taskIds: new Set<string>(),
    /** What only a full disk or a killed app may explain, when neither did. */
    strayErrors: [] as string[],
    faults,
    noteFault: (kind: string) => void faults.set(kind, (faults.get(kind) ?? 0) + 1),
    faultCount: () => [...faults.values()].reduce((sum, count) => sum + count, 0),
  };
}
export type Ledger = ReturnType<typeof createLedger>;
