import { randomUUID } from 'node:crypto';
import pumpStations from '@/dev/demo/apps/pump-stations.json';
import { fixedToken } from '@/dev/server/standInSignIn';
import { clientFor } from '../support/client';
import { inspection, photo } from '../support/samples';
import { setUpServer } from '../support/server';

const { server, org } = setUpServer();
const CSV = { type: 'text/csv' };
const now = () => new Date().toISOString();
const reportRequest = () => ({
  id: randomUUID(),
  templateId: 'weekly-inspections',
  rangeFrom: '2027-01-01',
  rangeTo: '2027-01-01',
  delivery: 'file',
});

/**
 * Each route, what it answers to [nobody, a worker, another org's admin], and how to call it.
 * Whatever a call names belongs to the worker's colleague. A 200 for the other org's admin is about
 * their own org.
 */
const ROUTES = [
  ['GET /health', [200, 200, 200]],
  ['GET /openapi.json', [200, 200, 200]],
  ['POST /auth/start', [200, 200, 200], () => ({ body: { org: org.id } })],
  [
    'POST /auth/token',
    [400, 400, 400],
    () => ({ body: { code: '', codeVerifier: '', redirectUri: '' } }),
  ],
  ['POST /auth/refresh', [401, 401, 401], () => ({ body: { refreshToken: '' } })],
  ['POST /auth/sign-out', [200, 200, 200], () => ({ body: { refreshToken: '' } })],
  ['GET /auth/sign-in', [422, 422, 422]],
  ['POST /auth/sign-in', [422, 422, 422]],
  ['GET /auth/forgot-password', [422, 422, 422]],
  ['POST /auth/forgot-password', [422, 422, 422]],
  ['GET /auth/set-password', [422, 422, 422]],
  ['POST /auth/set-password', [422, 422, 422]],

  ['GET /me', [401, 200, 200]],
  ['GET /apps', [401, 200, 200]],
  ['GET /sync', [401, 200, 200]],
  ['POST /push', [401, 200, 200], () => ({ body: { token: 'phone' } })],
  [
    'PATCH /preferences/:appId',
    [401, 200, 200],
    () => ({ ids: ['pump-stations'], body: { layout: 'grid' } }),
  ],
  ['GET /forms/:id', [401, 200, 404], () => ({ ids: ['pump-inspection'] })],
  ['POST /submissions', [401, 200, 409], () => ({ body: inspection() })],
  ['POST /submissions/batch', [401, 200, 200], () => ({ body: { submissions: [inspection()] } })],
  [
    'PUT /media/:photoId',
    [401, 409, 200],
    async () => ({ ids: [await org.colleague.upload()], body: await photo(), type: 'image/jpeg' }),
  ],
  ['GET /media/:photoId', [401, 404, 404], async () => ({ ids: [await submittedPhoto()] })],
  [
    'PATCH /tasks/:id',
    [401, 404, 404],
    async () => ({
      ids: [await org.manager.assign(org.colleague)],
      body: { status: 'done', updatedAt: now() },
    }),
  ],
  [
    'POST /agents/:id/messages',
    [401, 200, 404],
    () => ({ ids: ['station-helper'], body: { id: randomUUID(), text: 'Hello' } }),
  ],
  [
    'POST /agents/:id/actions/:name',
    [401, 404, 404],
    async () => ({
      ids: ['station-helper', 'request-call-out'],
      body: { proposalId: await proposal() },
    }),
  ],
  [
    'DELETE /agents/:id/proposals/:proposalId',
    [401, 404, 404],
    async () => ({ ids: ['station-helper', await proposal()] }),
  ],

  ['GET /crew', [401, 403, 200]],
  [
    'DELETE /submissions/:id',
    [401, 403, 404],
    async () => ({ ids: [await org.colleague.submit()] }),
  ],
  [
    'POST /tasks',
    [401, 403, 404],
    () => ({
      body: {
        id: randomUUID(),
        appId: 'pump-stations',
        title: 'Job',
        assigneeId: org.colleague.id,
      },
    }),
  ],
  [
    'POST /approvals/:runId',
    [401, 403, 404],
    async () => ({
      ids: [await waitingRun()],
      body: { id: randomUUID(), stepId: 'confirm-failure', decision: 'approve' },
    }),
  ],
  ['GET /dashboards/:id/data', [401, 403, 404], () => ({ ids: ['station-health'] })],
  ['GET /forms/:id/submissions.csv', [401, 403, 404], () => ({ ids: ['pump-inspection'] })],
  ['POST /reports/runs', [401, 403, 404], () => ({ body: reportRequest() })],
  ['GET /reports/runs/:id', [401, 403, 404], async () => ({ ids: [await reportRun()] })],
  ['GET /reports/runs/:id/file', [401, 403, 404], async () => ({ ids: [await reportRun()] })],

  ['PATCH /admin/org', [401, 403, 200], () => ({ body: { historyDays: 30 } })],
  ['GET /admin/users', [401, 403, 200]],
  [
    'POST /admin/users',
    [401, 403, 200],
    () => ({ body: { email: 'new@example.com', name: 'Noor', role: 'admin' } }),
  ],
  [
    'POST /admin/users/import',
    [401, 403, 200],
    () => ({ ...CSV, body: 'email,name,role\nnew@example.com,Noor,admin' }),
  ],
  [
    'PATCH /admin/users/:id',
    [401, 403, 404],
    () => ({ ids: [org.colleague.id], body: { role: 'admin' } }),
  ],
  ['POST /admin/users/:id/password-link', [401, 403, 404], () => ({ ids: [org.colleague.id] })],
  ['DELETE /admin/users/:id/tokens', [401, 403, 404], () => ({ ids: [org.colleague.id] })],
  ['PUT /admin/apps/:id', [401, 403, 200], () => ({ ids: ['pump-stations'], body: pumpStations })],
  ['DELETE /admin/apps/:id', [401, 403, 404], () => ({ ids: ['pump-stations'] })],
  [
    'POST /admin/forms/:id/labels',
    [401, 403, 404],
    () => ({ ...CSV, ids: ['pump-inspection'], body: 'asset\nPUMP-1' }),
  ],
];

async function submittedPhoto() {
  const id = await org.colleague.upload();
  await org.colleague.submit({ photos: [{ id }] });
  return id;
}

async function waitingRun() {
  await org.colleague.submit({ condition: 'Failed' });
  return (await org.waitingRun()).id;
}

async function reportRun() {
  return (await org.manager.post('/reports/runs', reportRequest())).body.id;
}

async function proposal() {
  const id = randomUUID();
  const action = {
    role: 'action',
    text: 'PUMP-1',
    actionName: 'request-call-out',
    actionState: 'proposed',
  };
  await server.db
    .insertInto('chatMessages')
    .values({
      ...action,
      id,
      questionId: id,
      orgId: org.id,
      userId: org.colleague.id,
      agentId: 'station-helper',
    })
    .execute();
  return id;
}

test.each(ROUTES.map(([route, expected, prepare]) => ({ route, expected, prepare })))(
  '$route answers $expected',
  async ({ route, expected, prepare }) => {
    const { ids = [], body, type } = (await prepare?.()) ?? {};
    const [method, path] = route.replace(/:\w+/g, () => ids.shift()).split(' ');
    const outsider = clientFor(
      server.url,
      fixedToken({ org: `other-${org.id}`, role: 'admin', name: 'Olga' }),
    );

    const statuses = [];
    for (const caller of [clientFor(server.url), org.worker, outsider]) {
      const response = await caller.request(method, path, body, { type });
      await response.body.cancel();
      statuses.push(response.status);
    }

    expect(statuses).toEqual(expected);
  },
);

test('the table above has every route', async () => {
  const { paths } = (await org.admin.get('/openapi.json')).body;
  const routes = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map(
      (method) => `${method.toUpperCase()} ${path.replace(/\{(\w+)\}/g, ':$1')}`,
    ),
  );
  expect(routes.sort()).toEqual(ROUTES.map(([route]) => route).sort());
});
