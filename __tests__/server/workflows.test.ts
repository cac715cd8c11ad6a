import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { nextDue } from '@/server/jobs/cron';
import { fireSchedule } from '@/server/jobs/schedules';
import { eventually } from '../support/eventually';
import { inspection } from '../support/samples';
import { setUpServer } from '../support/server';

const { server, org } = setUpServer({ withMail: true });
const LEAKING = { leak: true, leakDetails: 'Shaft seal' };
const noticesOf = async (person) => (await person.pull()).records('notice');

async function failPump(answers) {
  await org.worker.submit({ condition: 'Failed', ...answers });
  return org.waitingRun();
}

describe('triggers', () => {
  test('field_equals starts nothing for another value', async () => {
    await org.worker.submit({ condition: 'Worn' });
    expect(await org.rows('workflowRuns')).toEqual([]);
  });

  test('submission_created starts one run, however often it is sent', async () => {
    await org.publish(({ workflows }) =>
      Object.assign(workflows[0], { trigger: 'submission_created', when: undefined }),
    );
    const body = inspection();
    await Promise.all([1, 2, 3].map(() => org.worker.post('/submissions', body)));
    expect(await org.rows('workflowRuns')).toHaveLength(1);
  });
});

describe('a schedule', () => {
  const due = () => ({
    orgId: org.id,
    kind: 'workflows',
    id: 'weekly-round',
    cron: '0 7 * * 1',
    dueAt: '2026-03-02T07:00:00.000Z',
  });

  test('fires by itself, and again', async () => {
    await org.publish(({ workflows }) => (workflows[2].schedule = '* * * * * *'));
    await eventually(async () =>
      expect((await org.rows('workflowRuns')).length).toBeGreaterThan(1),
    );
    await org.admin.delete('/admin/apps/pump-stations');
  });

  test('starts one run for one due time', async () => {
    await Promise.all([1, 2].map(() => fireSchedule(server.context, due())));
    expect(await org.rows('workflowRuns')).toHaveLength(1);
  });

  test('does not fire at a time that it no longer has', async () => {
    await org.publish(({ workflows }) => (workflows[2].schedule = '0 9 1 1 *'));
    await fireSchedule(server.context, due());
    expect(await org.rows('workflowRuns')).toEqual([]);
  });

  test.each([
    ['go forward', '2027-03-27T12:00:00Z', ['2027-03-28', '2027-03-29']],
    ['go back', '2027-10-30T12:00:00Z', ['2027-10-31', '2027-11-01']],
  ])('is due once on the night that clocks %s', (_name, evening, days) => {
    const first = nextDue('30 2 * * *', 'Europe/Paris', new Date(evening));
    const second = nextDue('30 2 * * *', 'Europe/Paris', first);
    expect([first, second].map((time) => time.toISOString().slice(0, 10))).toEqual(days);
  });
});

describe('steps', () => {
  test('two approvals take a leaking pump to the end', async () => {
    const { body: halfWay } = await org.manager.decide(await failPump(LEAKING), 'approve');
    const { body } = await org.manager.decide(halfWay, 'approve');
    expect([body.status, body.history.map(({ outcome }) => outcome)]).toEqual([
      'approved',
      ['approved', 'done', 'done', 'approved', 'done'],
    ]);
  });

  test('a false condition ends the run as done', async () => {
    expect((await org.manager.decide(await failPump(), 'approve')).body).toMatchObject({
      status: 'done',
      currentStepId: null,
    });
  });

  test('set_field writes beside an answer, never over it', async () => {
    await org.publish(({ workflows }) => (workflows[0].steps[1].config.key = 'condition'));
    await org.manager.decide(await failPump(), 'approve');
    expect(await org.rows('submissions')).toMatchObject([
      { answers: { condition: 'Failed' }, additions: { condition: { value: 'Urgent' } } },
    ]);
  });

  test('a run keeps the definition that it started with', async () => {
    const run = await failPump(LEAKING);
    await org.publish(({ workflows }) => workflows[0].steps.splice(1));
    expect((await org.manager.decide(run, 'approve')).body.currentStepId).toBe('approve-shutdown');
  });

  test('a step that cannot work fails the run, with a reason', async () => {
    const run = await failPump();
    await org.manager.delete(`/submissions/${run.submissionId}`);
    expect((await org.manager.decide(run, 'approve')).body).toMatchObject({
      status: 'failed',
      failure: 'no_submission',
    });
  });

  test('a run whose job a dead server was holding carries on', async () => {
    const { id } = await failPump();
    await org.update('workflowRuns', { status: 'running' });
    await server.db.transaction().execute(async (tx) => {
      await sql`select graphile_worker.add_job('advanceRun', ${JSON.stringify({ runId: id })}, job_key => ${id}) is null`.execute(
        tx,
      );
      await sql`update graphile_worker._private_jobs set locked_by = 'dead', locked_at = now() - interval '1 minute' where key = ${id}`.execute(
        tx,
      );
    });
    expect((await org.waitingRun()).id).toBe(id);
  });
});

describe('decisions', () => {
  test('rejecting needs a comment', async () => {
    expect((await org.manager.decide(await failPump(), 'reject', ' ')).status).toBe(422);
  });

  test('the submitter is told of a rejection and its comment', async () => {
    await org.manager.decide(await failPump(), 'reject', 'Check the gauge');
    expect(await noticesOf(org.worker)).toMatchObject([
      { actorId: org.manager.id, event: { kind: 'rejected', comment: 'Check the gauge' } },
    ]);
  });

  test('a resend gets the run, and settles nothing more', async () => {
    const [run, id] = [await failPump(LEAKING), randomUUID()];
    await org.manager.decide(run, 'approve', '', id);
    expect(await org.manager.decide(run, 'approve', '', id)).toMatchObject({
      status: 200,
      body: { currentStepId: 'approve-shutdown' },
    });
  });

  test('of two at the same moment one wins, and the next step still waits', async () => {
    const run = await failPump(LEAKING);
    const replies = await Promise.all(
      [org.manager, org.admin].map((person) => person.decide(run, 'approve')),
    );
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
    expect((await org.waitingRun()).currentStepId).toBe('approve-shutdown');
  });

  test('the one who came second is told who was first', async () => {
    const run = await failPump();
    await org.admin.decide(run, 'approve');
    await org.manager.decide(run, 'reject', 'No');
    expect((await noticesOf(org.manager)).at(-1)).toMatchObject({
      actorId: org.admin.id,
      event: { kind: 'decision_lost' },
    });
  });
});

describe('with named approvers', () => {
  beforeEach(async () => {
    const { email } = await org.addPerson('Noor', 'manager');
    await org.publish(({ workflows }) => (workflows[0].steps[0].config.approvers = [email]));
  });

  test('another manager cannot decide', async () => {
    expect((await org.manager.decide(await failPump(), 'approve')).status).toBe(403);
  });

  test('an admin still can', async () => {
    expect((await org.admin.decide(await failPump(), 'approve')).status).toBe(200);
  });

  test('only they are mailed', async () => {
    await failPump();
    await eventually(() =>
      expect(org.mails()).toMatchObject([
        { recipients: ['noor@example.com'], subject: 'Failed pump: PUMP-12' },
      ]),
    );
  });
});
