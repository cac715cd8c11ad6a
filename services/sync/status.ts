import { createStore } from 'zustand/vanilla';
import type { QueueCount } from '../database/repositories/outbox';
import { meansOffline, type Reason } from '../failure';

export interface SyncStatus {
  isRunning: boolean;
  /** Whether a sync has run to its end since the app started. */
  hasFinished: boolean;
  /** Why the last push or pull as a whole did not work. */
  failure: Reason | null;
  /** How far each photo now uploading has come, from 0 to 1. */
  uploads: Record<string, number>;
}

export function createSyncStatus() {
  return createStore<SyncStatus>(() => ({
    isRunning: false,
    hasFinished: false,
    failure: null,
    uploads: {},
  }));
}

export type QueueTotals = Omit<QueueCount, 'appId'>;

export function totalOf(counts: QueueCount[]): QueueTotals {
  const sum = (name: keyof QueueTotals) => counts.reduce((total, count) => total + count[name], 0);
  return { waiting: sum('waiting'), failing: sum('failing'), stopped: sum('stopped') };
}

export type SyncState = 'synced' | 'syncing' | 'pending' | 'offline' | 'error';

/** Synced only when nothing is waiting and the last push and pull both worked. */
export function syncStateOf(
  { failure, hasFinished }: Pick<SyncStatus, 'failure' | 'hasFinished'>,
  queue: QueueTotals,
): SyncState {
  if (meansOffline(failure)) return 'offline';
  if (failure || queue.stopped > 0 || queue.failing > 0) return 'error';
  if (queue.waiting > 0) return 'pending';
  return hasFinished ? 'synced' : 'syncing';
}
