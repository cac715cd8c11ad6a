import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK = 'waypost-sync';
const SHORTEST_INTERVAL_MINUTES = 15;

export interface BackgroundSync {
  /** Call it while the bundle loads: in the background no screen is ever mounted. */
  register(sync: () => Promise<void>): void;
}

export const backgroundSync: BackgroundSync = {
  register(sync) {
    defineTask(TASK, () =>
      sync().then(
        () => BackgroundTaskResult.Success,
        () => BackgroundTaskResult.Failed,
      ),
    );
    // The system may refuse, and the app then syncs when it is opened.
    registerTaskAsync(TASK, { minimumInterval: SHORTEST_INTERVAL_MINUTES }).catch(() => {});
  },
};
