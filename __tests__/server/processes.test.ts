import { once } from 'node:events';
import { request } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';
import pumpStations from '@/dev/demo/apps/pump-stations.json';
import { startMailCatcher } from '@/dev/server/mailCatcher';
import { createScratchStorage } from '@/dev/server/scratchServer';
import { startServerProcess } from '@/dev/server/serverProcess';
import { provision } from '@/dev/server/standInSignIn';
import { connect } from '@/server/database/connect';
import { enqueue } from '@/server/jobs/queue';
import { clientFor } from '../support/client';
import { eventually } from '../support/eventually';
import { inspection } from '../support/samples';

let storage, mail, processes, db, token, first, second;

beforeEach(async () => {
  storage = await createScratchStorage();
  mail = await startMailCatcher();
  // Both start on an empty database, and so both try to migrate it.
  processes = await Promise.all(
    [1, 2].map(() => startServerProcess({ ...storage.settings, SMTP_URL: mail.url })),
  );
  ({ db } = connect(storage.settings.DATABASE_URL));
  token = await provision(db, { org: 'acme', role: 'admin', name: 'Ivan' });
  [first, second] = processes.map(({ url }) => clientFor(url, token));
  await first.put('/admin/apps/pump-stations', pumpStations);
});

afterEach(async () => {
  await Promise.all([...processes.map(({ stop }) => stop('SIGKILL')), mail.stop(), db.destroy()]);
  await storage.remove();
});

test('killing one of two servers under load loses and doubles nothing', async () => {
  const bodies = Array.from({ length: 400 }, () => inspection({ condition: 'Failed' }));
  const waiting = [...bodies];
  async function sendAll(preferred) {
    for (let body = waiting.pop(); body; body = waiting.pop()) {
      if (waiting.length === 200) void processes[0].stop('SIGKILL');
      await preferred.post('/submissions', body).catch(() => second.post('/submissions', body));
    }
  }

  await Promise.all(Array.from({ length: 16 }, (_, index) => sendAll(index % 2 ? first : second)));

  await eventually(async () => {
    const runs = await db
      .selectFrom('workflowRuns')
      .innerJoin('submissions', 'submissions.id', 'submissionId')
      .select('submissionId')
      .where('status', '=', 'waiting_approval')
      .execute();
    expect(runs.map(({ submissionId }) => submissionId).sort()).toEqual(
      bodies.map(({ id }) => id).sort(),
    );
  });
});

test('a scheduled report that both servers fire goes out once', async () => {
  const due = {
    orgId: 'acme',
    kind: 'reports',
    id: 'weekly-inspections',
    cron: '0 6 * * 1',
    dueAt: '2026-03-09T06:00:00.000Z',
  };
  await enqueue(db, 'fireSchedule', Array(8).fill(due));

  await eventually(() => expect(mail.mails).not.toHaveLength(0));
  await Promise.all(processes.map(({ stop }) => stop()));

  expect(mail.mails).toHaveLength(1);
  expect(await db.selectFrom('reportRuns').select('status').execute()).toEqual([
    { status: 'sent' },
  ]);
});

test('a notice made on one server reaches a phone connected to the other', async () => {
  const ana = clientFor(
    processes[1].url,
    await provision(db, { org: 'acme', role: 'worker', name: 'Ana' }),
  );
  const { events } = await ana.stream('/push', { token: 'phone' });

  await first.assign((await ana.get('/me')).body);

  await eventually(() => expect(events.at(-1).event).toBe('notice'));
});

test('SIGTERM finishes a request in flight, then exits cleanly', async () => {
  const headers = {
    authorization: `Bearer ${token}`,
    'content-type': 'application/json',
    expect: '100-continue',
  };
  const slow = request(`${processes[0].url}/submissions`, { method: 'POST', headers });
  await once(slow, 'continue');

  const exitCode = processes[0].stop();
  await sleep(500);
  const [response] = await once(slow.end(JSON.stringify(inspection())), 'response');

  expect([response.resume().statusCode, await exitCode]).toEqual([200, 0]);
});
