import { picturesIn } from '@waypost/domain/answers';
import { byId, groupBy } from '@waypost/domain/collections';
import { hash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import type { Backend } from './backend';
import type { Ledger } from './ledger';
import type { TroubledPhone } from './troubledPhone';

/** The check that failed, and the record that it failed on. */
export type Finding = [check: string, id: string];

async function readServer({ db }: Backend) {
  return {
    submissions: await db
      .selectFrom('submissions')
      .select(['id', 'userId', 'answers as values', 'additions'])
      .execute(),
    tasks: await db
      .selectFrom('tasks')
      .select(['id', 'assigneeId', 'status', 'submissionId', 'revision'])
      .execute(),
    runs: await db
      .selectFrom('workflowRuns')
      .select(['id', 'submissionId', 'starterId', 'status', 'history'])
      .execute(),
    media: byId(await db.selectFrom('media').select(['id', 'key']).execute()),
  };
}
type ServerState = Awaited<ReturnType<typeof readServer>>;

export async function runChecks(backend: Backend, members: TroubledPhone[], ledger: Ledger) {
  const server = await readServer(backend);
  const rejected = new Set<string>();
  const findings = [[...checkWorkflows(server)], [...checkTasks(server, ledger)]];
  for (const member of members) {
    const phone = await member.phone.services.db.read(async ({ submissions, tasks, runs }) => ({
      submissions: await submissions.all(),
      tasks: await tasks.all(),
      runs: await runs.all(),
    }));
    // Nothing else that the soak does gives the server cause to refuse.
    for (const { id, error } of phone.submissions) {
      if (error?.code === 'form_version_too_old') rejected.add(id);
    }
    const held = {
      ...phone,
      submissions: phone.submissions.filter(({ status }) => status === 'synced'),
    };
    findings.push([...checkAgreement(server, member, held)]);
  }
  findings.push([...checkSubmissions(server, backend.mediaDir, ledger, rejected)]);
  return {
    findings: findings.flat(),
    stored: server.submissions.length,
    rejected: rejected.size,
    photos: server.media.size,
    runs: server.runs.length,
  };
}

function* checkSubmissions(
  server: ServerState,
  mediaDir: string,
  ledger: Ledger,
  rejected: Set<string>,
): Generator<Finding> {
  const copiesOf = groupBy(server.submissions, ({ values }) => values.notes);
  const hashOf = (photoId: string) =>
    hash('sha256', readFileSync(join(mediaDir, server.media.get(photoId)?.key ?? '')));

  for (const [id, { userId, answers, photoHashes }] of ledger.captured) {
    const copies = copiesOf.get(answers.notes) ?? [];
    const places = copies.length + Number(rejected.has(id));
    if (places === 0) yield ['submission lost', id];
    if (places > 1) yield ['submission doubled', id];
    for (const copy of copies) {
      const { photos, ...stored } = copy.values;
      if (copy.userId !== userId || !isDeepStrictEqual(stored, answers)) {
        yield ['answers changed', id];
      }
      if (
        !isDeepStrictEqual(
          picturesIn(photos).map((photo) => hashOf(photo.id)),
          photoHashes,
        )
      ) {
        yield ['photo bytes changed', id];
      }
    }
  }
}

function* checkWorkflows({ submissions, runs }: ServerState): Generator<Finding> {
  const runsOf = groupBy(runs, ({ submissionId }) => submissionId);
  for (const { id, values } of submissions) {
    if ((runsOf.get(id)?.length ?? 0) !== Number(values.condition === 'Failed')) {
      yield ['workflow not run once', id];
    }
  }
  for (const { id, status, history } of runs) {
    if (status === 'running') yield ['workflow stuck', id];
    if (new Set(history.map(({ stepId }) => stepId)).size < history.length) {
      yield ['workflow step repeated', id];
    }
  }
}

function* checkTasks({ tasks }: ServerState, ledger: Ledger): Generator<Finding> {
  const stored = byId(tasks);
  for (const id of ledger.taskIds) if (!stored.has(id)) yield ['task lost', id];
}

type Held = Record<'submissions' | 'tasks' | 'runs', { id: string }[]>;

/** Works out who should hold what by itself, and not with the server's code. */
function* checkAgreement(
  server: ServerState,
  { userId, isManager }: TroubledPhone,
  held: Held,
): Generator<Finding> {
  const tasks = server.tasks.filter(({ assigneeId }) => isManager || assigneeId === userId);
  const linked = new Set(tasks.map(({ submissionId }) => submissionId));
  const expected: Held = {
    tasks,
    submissions: server.submissions.filter(
      (row) => isManager || row.userId === userId || linked.has(row.id),
    ),
    runs: server.runs.filter(({ starterId }) => isManager || starterId === userId),
  };
  for (const kind of ['submissions', 'tasks', 'runs'] as const) {
    const onPhone = byId(held[kind]);
    for (const row of expected[kind]) {
      const copy = onPhone.get(row.id);
      if (!isDeepStrictEqual({ ...copy, ...row }, copy)) {
        yield [`phone disagrees on ${kind}`, row.id];
      }
      onPhone.delete(row.id);
    }
    for (const id of onPhone.keys()) yield [`phone holds ${kind} that it should not`, id];
  }
}
