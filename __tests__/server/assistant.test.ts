import { randomUUID } from 'node:crypto';
import { eventually } from '../support/eventually';
import { createOrg } from '../support/org';
import { setUpServer } from '../support/server';

const { server, org } = setUpServer({ withModel: true });
const PATH = '/agents/station-helper';
const INSPECTIONS = { formId: 'pump-inspection' };
const CALL_OUT = { name: 'request-call-out', note: 'PUMP-12 has failed' };

beforeEach(() => {
  server.model.requests.length = 0;
  server.model.script = () => ({ text: 'All is well.' });
});

async function ask(person, question) {
  const { events, ended } = await person.stream(`${PATH}/messages`, {
    id: randomUUID(),
    text: 'How are the pumps?',
    ...question,
  });
  await ended;
  return events;
}

function haveModelCall(name, input) {
  server.model.script = ({ messages }) =>
    messages.at(-1).role === 'tool' ? { text: 'Done.' } : { call: { name, input } };
}

/** What the model is given when it calls this tool, its arguments split across chunks. */
async function resultOf(person, name, input) {
  haveModelCall(name, input);
  await ask(person);
  return JSON.parse(server.model.requests.at(-1).messages.at(-1).content);
}

async function propose() {
  haveModelCall('propose_action', CALL_OUT);
  return (await ask(org.worker)).find(({ event }) => event === 'action');
}

describe('a reply', () => {
  test('streams its tokens, then done', async () => {
    expect((await ask(org.worker)).map(({ event, text }) => text ?? event)).toEqual([
      'All ',
      'is ',
      'well.',
      'done',
    ]);
  });

  test('is given again for the same id, without asking the model', async () => {
    const id = randomUUID();
    const [first, second] = [await ask(org.worker, { id }), await ask(org.worker, { id })];
    expect([second.at(-1), server.model.requests.length]).toEqual([first.at(-1), 1]);
  });

  test("draws on this user's own history only", async () => {
    await ask(org.colleague, { text: 'Private' });
    await ask(org.worker, { text: 'First' });
    await ask(org.worker, { text: 'Second' });
    expect(
      server.model.requests
        .at(-1)
        .messages.slice(1)
        .map(({ content }) => content),
    ).toEqual(['First', 'All is well.', 'Second']);
  });

  test('that is cut short ends in an error, and is not stored', async () => {
    server.model.script = () => ({ text: 'Half an', ending: 'cut' });
    expect((await ask(org.worker)).at(-1)).toMatchObject({
      event: 'error',
      code: 'assistant_failed',
    });
    expect(await org.rows('chatMessages')).toEqual([]);
  });

  test("stops the model's request when the client leaves", async () => {
    server.model.script = () => ({ text: 'Thinking', ending: 'hang' });
    const { events, leave } = await org.worker.stream(`${PATH}/messages`, {
      id: randomUUID(),
      text: 'Hello',
    });
    await eventually(() => expect(events).toHaveLength(1));
    leave();
    await eventually(() => expect(server.model.openStreams).toBe(0));
  });

  test('takes six rounds at most', async () => {
    server.model.script = () => ({ call: { name: 'list_tasks', input: {} } });
    await ask(org.worker);
    expect(server.model.requests).toHaveLength(6);
  });

  test('is refused after 60 questions in a quarter of an hour', async () => {
    for (let asked = 0; asked < 60; asked += 1) await ask(org.worker);
    expect(await ask(org.worker)).toMatchObject([{ code: 'too_many_requests' }]);
  });
});

describe('with no model set up', () => {
  const plain = setUpServer();

  test('the user is told so', async () => {
    expect(await ask(plain.org.worker)).toMatchObject([
      { event: 'error', code: 'assistant_not_set_up' },
    ]);
  });
});

describe('the model never gets', () => {
  test("another worker's records", async () => {
    await org.colleague.submit();
    expect(await resultOf(org.worker, 'find_submissions', INSPECTIONS)).toMatchObject({
      submissions: [],
      covers: expect.stringContaining("Not the whole organization's"),
    });
  });

  test("another worker's tasks", async () => {
    await org.manager.assign(org.colleague);
    expect((await resultOf(org.worker, 'list_tasks', {})).tasks).toEqual([]);
  });

  test("another org's records", async () => {
    await (await createOrg(server)).worker.submit();
    expect((await resultOf(org.admin, 'find_submissions', INSPECTIONS)).submissions).toEqual([]);
  });

  test("a form outside the agent's scopes", async () => {
    expect(await resultOf(org.admin, 'find_submissions', { formId: 'injury-report' })).toEqual({
      error: 'formId must be one of: pump-inspection',
    });
  });

  test("tasks outside the agent's scopes", async () => {
    await org.publish(({ agents }) => (agents[0].dataScopes = ['form:pump-inspection']));
    expect(await resultOf(org.admin, 'list_tasks', {})).toEqual({ error: 'There is no such tool' });
  });
});

describe('tools', () => {
  test.each([
    [{ key: 'condition', op: 'eq', value: 'Worn' }, 'PUMP-1'],
    [{ key: 'condition', op: 'ne', value: 'Worn' }, 'PUMP-2'],
    [{ key: 'pressure', op: 'gt', value: 9 }, 'PUMP-2'],
    [{ key: 'leak', op: 'eq', value: false }, 'PUMP-2'],
    [{ key: 'leakDetails', op: 'contains', value: "O'RING" }, 'PUMP-1'],
  ])('find by %j', async (condition, asset) => {
    await org.worker.submit({
      asset: 'PUMP-1',
      condition: 'Worn',
      pressure: 2,
      leak: true,
      leakDetails: "The o'ring",
    });
    await org.worker.submit({ asset: 'PUMP-2', pressure: 10 });
    expect(
      (await resultOf(org.manager, 'find_submissions', { ...INSPECTIONS, where: [condition] }))
        .submissions,
    ).toMatchObject([{ answers: { asset } }]);
  });

  test('total only the newest of a corrected pair', async () => {
    await org.worker.submit(
      { pressure: 4 },
      { replacesId: await org.worker.submit({ pressure: 40 }) },
    );
    const { groups } = await resultOf(org.manager, 'total_submissions', {
      ...INSPECTIONS,
      agg: 'sum',
      fieldKey: 'pressure',
    });
    expect(groups).toMatchObject([{ value: 4 }]);
  });

  test('cut a long answer', async () => {
    await org.worker.submit({ notes: 'x'.repeat(20_000) });
    expect(
      (await resultOf(org.worker, 'find_submissions', INSPECTIONS)).submissions[0].answers.notes,
    ).toMatch(/^x{400}… \(cut\)$/);
  });

  test.each([['{"formId": '], [{ ...INSPECTIONS, limit: 9000 }]])(
    'hand bad arguments %j back as an error',
    async (input) => {
      expect(await resultOf(org.worker, 'find_submissions', input)).toEqual({
        error: expect.any(String),
      });
    },
  );
});

describe('an action', () => {
  const confirm = ({ proposalId }) =>
    org.worker.post(`${PATH}/actions/request-call-out`, { proposalId });

  test('is only proposed by the model', async () => {
    expect(await propose()).toMatchObject(CALL_OUT);
    expect(await org.rows('workflowRuns')).toEqual([]);
  });

  test('starts one run with its note, however often it is confirmed', async () => {
    const proposal = await propose();
    const [first, second] = await Promise.all([confirm(proposal), confirm(proposal)]);
    expect(second.body.id).toBe(first.body.id);
    expect(await org.rows('workflowRuns')).toMatchObject([
      { note: CALL_OUT.note, starterId: org.worker.id },
    ]);
  });

  test('cannot run without a proposal', async () => {
    expect((await confirm({ proposalId: randomUUID() })).status).toBe(404);
  });

  test('cannot run once dismissed', async () => {
    const proposal = await propose();
    await org.worker.delete(`${PATH}/proposals/${proposal.proposalId}`);
    expect((await confirm(proposal)).status).toBe(409);
  });
});
