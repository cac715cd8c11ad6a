import { rename } from 'node:fs/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import { publishApp } from '@/server/apps/publish';
import { connect } from '@/server/database/connect';
import pumpStations from '../demo/apps/pump-stations.json';
import { createScratchStorage } from '../server/scratchServer';
import { startServerProcess } from '../server/serverProcess';

export const SOAK_ORG = 'soak';

// Now and then holds a commit after it has taken its place in the log, as a busy disk would.
const SLOW_COMMITS = `
  create function dawdle() returns trigger language plpgsql as
    'begin perform pg_sleep(0.3); return null; end';
  create trigger dawdle after insert on changes for each row
    when (new.seq % 499 = 0) execute function dawdle()`;

/** The production server as its own process, and the ways that the soak hurts it. */
export async function startBackend() {
  const { settings, remove } = await createScratchStorage();
  let server = await startServerProcess(settings);
  const { db, pool } = connect(
    Object.assign(new URL(settings.DATABASE_URL), { search: 'application_name=soak' }).href,
  );
  await pool.query(SLOW_COMMITS);
  let edition = 0;

  function publish() {
    edition += 1;
    const forms = pumpStations.forms.map((form) => ({
      ...form,
      title: `${form.title} ${edition}`,
    }));
    return publishApp(db, SOAK_ORG, { ...pumpStations, forms });
  }

  const faults: Record<string, () => Promise<unknown>> = {
    async 'server killed'() {
      await server.stop('SIGKILL');
      server = await startServerProcess(settings);
    },
    'database connections lost': () =>
      pool.query(`select pg_terminate_backend(pid) from pg_stat_activity
        where datname = current_database() and usename = current_user and application_name <> 'soak'`),
    async 'server disk refused writes'() {
      const incoming = `${settings.MEDIA_DIR}/.incoming`;
      await rename(incoming, `${incoming}-away`);
      await sleep(1000);
      await rename(`${incoming}-away`, incoming);
    },
    'new form version': publish,
  };

  return {
    db,
    faults,
    publish,
    mediaDir: settings.MEDIA_DIR,
    url: () => server.url,
    async stop() {
      await Promise.all([server.stop('SIGKILL'), pool.end()]);
      await remove();
    },
  };
}
export type Backend = Awaited<ReturnType<typeof startBackend>>;
