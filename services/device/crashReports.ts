import * as Sentry from '@sentry/react-native';

export interface CrashReports {
  setEnabled(enabled: boolean): void;
  report(error: unknown): void;
}

/** Keeps where a crash happened and on what. Messages go, since one can quote an answer. */
function withoutUserData(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  const { type, event_id, timestamp, platform, level, release, dist, sdk, debug_meta, contexts } =
    event;
  const values = event.exception?.values?.map(({ type, stacktrace, mechanism }) => ({
    type,
    stacktrace,
    mechanism,
  }));
  return {
    ...{ type, event_id, timestamp, platform, level, release, dist, sdk, debug_meta },
    contexts: { os: contexts?.os, device: { model: contexts?.device?.model } },
    exception: { values },
  };
}

export function createCrashReports(dsn: string | undefined): CrashReports {
  let isOn = false;
  return {
    setEnabled(enabled) {
      if (!dsn || enabled === isOn) return;
      isOn = enabled;
      if (!enabled) return void Sentry.close();
      Sentry.init({
        dsn,
        sendDefaultPii: false,
        maxBreadcrumbs: 0,
        enableAutoSessionTracking: false,
        maxCacheItems: 1,
        // Closing flushes first, so this is what stops events once consent is withdrawn.
        beforeSend: (event) => (isOn ? withoutUserData(event) : null),
      });
    },
    report(error) {
      if (isOn) Sentry.captureException(error);
    },
  };
}
