import { createApi } from './api/api';
import type { Credentials, SessionEvents } from './api/authorize';
import { createApprovals } from './business/approvals';
import { createApps } from './business/apps';
import { createAssistant } from './business/assistant';
import { createCopies } from './business/copies';
import { createCrew } from './business/crew';
import { createDashboards } from './business/dashboards';
import { createDrafts } from './business/drafts';
import { databaseName } from './business/paths';
import { createPhotos } from './business/photos';
import { createPreferences } from './business/preferences';
import { createReports } from './business/reports';
import { createSubmissions } from './business/submissions';
import { createTasks } from './business/tasks';
import type { Core } from './core';
import { openDatabase } from './database/database';
import type { Device } from './device/device';
import { createClock } from './sync/clock';
import { createSyncEngine } from './sync/engine';
import { createSyncStatus } from './sync/status';

/** Opens one user's own database, and builds their services on it. */
export async function openServices(
  device: Device,
  credentials: Credentials,
  events: SessionEvents,
) {
  const { userId } = credentials;
  const db = await openDatabase(device.sqlite, databaseName(userId));
  const clockOffsetMs = await db
    .write(async ({ submissions, settings }) => {
      await submissions.requeueSyncing();
      return (await settings.get('clockOffsetMs')) ?? 0;
    })
    .catch(async (error: unknown) => {
      await db.close();
      throw error;
    });

  const api = createApi(device, credentials, events);
  const core: Core = {
    userId,
    device,
    db,
    api,
    clock: createClock(device.system, clockOffsetMs),
    status: createSyncStatus(),
  };
  const sync = createSyncEngine(core);
  const photos = createPhotos(core);
  const assistant = createAssistant(core, sync);

  return {
    ...core,
    sync,
    photos,
    assistant,
    apps: createApps(core),
    drafts: createDrafts(core, photos),
    copies: createCopies(core, photos),
    submissions: createSubmissions(core, photos),
    tasks: createTasks(core),
    approvals: createApprovals(core),
    dashboards: createDashboards(core),
    reports: createReports(core, sync, photos),
    preferences: createPreferences(core),
    crew: createCrew(core),
    async close() {
      assistant.stop();
      api.close();
      await sync.close();
      await db.close();
    },
  };
}
export type Services = Awaited<ReturnType<typeof openServices>>;
