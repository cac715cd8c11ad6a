import type { Answers } from '@waypost/domain/answers';
import { taskStatusSchema } from '@waypost/domain/tasks';
import { hash } from 'node:crypto';
import type { Random } from '../random';
import type { Ledger } from './ledger';
import type { TroubledPhone } from './troubledPhone';

const APP = { appId: 'pump-stations' };

export interface Shift {
  member: TroubledPhone;
  crewIds: string[];
  ledger: Ledger;
  random: Random;
  jpeg: Buffer;
}

async function inspect({ member, ledger, random, jpeg }: Shift, taskId?: string): Promise<void> {
  const notes = `Süd 水 ${member.userId} ${random.between(0, 2 ** 31)} ${ledger.captured.size}`;
  const failure: Answers = random.chance(0.03)
    ? { condition: 'Failed', leak: true, leakDetails: 'Seal' }
    : {};
  const answers = {
    asset: `PUMP-${random.between(1, 9999)}`,
    inspectedOn: '2027-01-07',
    condition: 'Good',
    pressure: random.between(-10, 400) / 10,
    notes,
    ...failure,
  };
  const photos = Array.from(
    { length: random.chance(0.05) ? random.between(1, 3) : 0 },
    (_, index) => Buffer.concat([jpeg, Buffer.from(notes + index)]),
  );

  const editor = await member.phone.fillIn({ formId: 'pump-inspection', answers, photos, taskId });
  await editor.save();
  ledger.captured.set(editor.draft.id, {
    userId: member.userId,
    answers,
    photoHashes: photos.map((bytes) => hash('sha256', bytes)),
  });
  await editor.submit();
  await editor.close();
}

/** Submits the drafts that a crash or a full disk got in the way of. */
export async function finishDrafts({ member, ledger }: Shift): Promise<void> {
  const { submissions, drafts } = member.phone.services;
  for (const { submission } of await submissions.list(
    { ...APP, status: 'draft' },
    'oldest',
    1000,
  )) {
    if (!ledger.captured.has(submission.id)) await submissions.remove(submission.id);
    else await drafts.resume(submission.id).then((editor) => editor.submit().finally(editor.close));
  }
}

async function workOnTasks(shift: Shift): Promise<void> {
  const { member, crewIds, ledger, random } = shift;
  const { tasks } = member.phone.services;
  if (member.isManager) {
    ledger.taskIds.add(
      (await tasks.create(APP.appId, { title: 'Inspect', assigneeId: random.pick(crewIds) })).id,
    );
  }

  const known = await tasks.list();
  if (known.length === 0) return;
  const task = random.pick(known.slice(0, 5));
  if (task.assigneeId === member.userId && random.chance(0.4)) return inspect(shift, task.id);
  const reassigns = member.isManager && random.chance(0.5);
  await tasks.edit(
    task,
    reassigns
      ? { assigneeId: random.pick(crewIds) }
      : { status: random.pick(taskStatusSchema.options) },
  );
}

async function decideApprovals({ member, random }: Shift): Promise<void> {
  const { approvals } = member.phone.services;
  for (const { run } of (await approvals.list()).filter(
    ({ canDecide }) => canDecide && random.chance(0.3),
  )) {
    await approvals.decide(run, random.chance(0.8) ? 'approve' : 'reject', 'Seen');
  }
}

/** One stretch of a person's day. */
export async function takeTurn(shift: Shift): Promise<void> {
  const { random } = shift;
  await finishDrafts(shift);
  for (let left = random.pick([1, 1, 2, 5, 12, 40]); left > 0; left -= 1) await inspect(shift);
  if (random.chance(0.3)) await workOnTasks(shift);
  if (shift.member.isManager) await decideApprovals(shift);
  if (random.chance(0.8)) await shift.member.phone.services.sync.runNow();
}
