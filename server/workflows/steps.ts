import { holds } from '@waypost/domain/conditions';
import type { User } from '@waypost/domain/people';
import { mayDecide, type RunFailure, type Step } from '@waypost/domain/workflows';
import { sql } from 'kysely';
import type { Database } from '../database/connect';
import { selectUsers } from '../people/queries';
import { submissionsOf } from '../submissions/queries';
import type { OrgRun } from './queries';
import { tellAndMail, type RunContext } from './tell';

export type StepResult = 'done' | 'not_met' | 'waiting' | RunFailure;

export async function performStep(
  context: RunContext,
  run: OrgRun,
  step: Step,
): Promise<StepResult> {
  const { db } = context;
  switch (step.kind) {
    case 'approval': {
      const deciders = (await peopleFor(db, run, 'managers')).filter((user) =>
        mayDecide(user, step),
      );
      if (deciders.length === 0) return 'no_approver';
      // An admin can always decide, and is asked only when no named approver is left.
      const named = deciders.filter(({ email }) => step.config.approvers?.includes(email));
      const text = `${step.config.title ?? 'An approval'} is waiting for you. Open Waypost to decide.`;
      await tellAndMail(
        context,
        run,
        named.length > 0 ? named : deciders,
        { kind: 'approval_waiting' },
        text,
      );
      return 'waiting';
    }
    case 'notify': {
      const { to, message } = step.config;
      if (to === 'starter' && !run.starterId) return 'no_starter';
      await tellAndMail(
        context,
        run,
        await peopleFor(db, run, to),
        { kind: 'message', message },
        message,
      );
      return 'done';
    }
    case 'condition': {
      const submission = await submissionOf(db, run);
      if (!submission) return 'no_submission';
      const { key } = step.config;
      return holds(step.config, submission.additions[key]?.value ?? submission.answers[key])
        ? 'done'
        : 'not_met';
    }
    case 'set_field': {
      const submission = await submissionOf(db, run);
      if (!submission) return 'no_submission';
      const { key, label = key, value } = step.config;
      await db
        .updateTable('submissions')
        .set({ additions: sql`additions || ${JSON.stringify({ [key]: { label, value } })}` })
        .where((match) => match.and({ orgId: run.orgId, id: submission.id }))
        .execute();
      return 'done';
    }
  }
}

export function peopleFor(
  db: Database,
  run: OrgRun,
  audience: 'starter' | 'managers' | 'everyone',
): Promise<User[]> {
  const everyone = selectUsers(db).where((match) =>
    match.and({ orgId: run.orgId, disabled: false }),
  );
  if (audience === 'starter') return everyone.where('id', '=', run.starterId).execute();
  if (audience === 'managers') return everyone.where('role', '!=', 'worker').execute();
  return everyone.execute();
}

function submissionOf(db: Database, { orgId, submissionId }: OrgRun) {
  return submissionsOf(db, orgId)
    .select(['id', 'answers', 'additions'])
    .where('id', '=', submissionId)
    .executeTakeFirst();
}
