import { randomUUID } from 'node:crypto';
import pumpStations from '@/dev/demo/apps/pump-stations.json';
import { fixedToken } from '@/dev/server/standInSignIn';
import { clientFor } from './client';
import { eventually } from './eventually';

/** A new org on a running server, with four people and the pump stations app. */
export async function createOrg(server) {
  const id = `org-${randomUUID().slice(0, 8)}`;

  async function addPerson(name, role) {
    const client = clientFor(server.url, fixedToken({ org: id, role, name }));
    return { ...client, ...(await client.get('/me')).body };
  }

  const admin = await addPerson('Ivan', 'admin');
  let definition = pumpStations;

  /** Publishes the app again, with these changes on top of the earlier ones. */
  async function publish(edit = (_app) => {}) {
    const app = JSON.parse(JSON.stringify(definition));
    edit(app);
    const reply = await admin.put(`/admin/apps/${app.id}`, app);
    if (reply.status === 200) definition = app;
    return reply;
  }

  await publish();
  return {
    id,
    admin,
    manager: await addPerson('Marta', 'manager'),
    worker: await addPerson('Ana', 'worker'),
    colleague: await addPerson('Joe', 'worker'),
    addPerson,
    publish,
    async publishNewVersions(count) {
      for (let done = 0; done < count; done += 1) {
        await publish(({ forms }) => (forms[0].fields[0].hint += '.'));
      }
    },
    waitingRun: () =>
      eventually(() =>
        server.context.db
          .selectFrom('workflowRuns')
          .selectAll()
          .where('orgId', '=', id)
          .where('status', '=', 'waiting_approval')
          .executeTakeFirstOrThrow(),
      ),
    /** This org's rows of one table, straight from PostgreSQL. */
    rows: (table) =>
      server.context.db.selectFrom(table).selectAll().where('orgId', '=', id).execute(),
    update: (table, changes) =>
      server.context.db.updateTable(table).set(changes).where('orgId', '=', id).execute(),
  };
}
