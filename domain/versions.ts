import { isAnswered, type Answers } from './answers';
import type { FieldDef, FormDef } from './forms';
import { problemWith } from './validation';

export const OLDER_VERSIONS_ACCEPTED = 2;

export function oldestAcceptedVersion(currentVersion: number): number {
  return currentVersion - OLDER_VERSIONS_ACCEPTED;
}

export interface CarriedOver {
  answers: Answers;
  /** Answered fields of the old version whose answer has no place in the new one. */
  leftBehind: FieldDef[];
}

export function carryOver(from: FormDef, to: FormDef, given: Answers): CarriedOver {
  const answers: Answers = {};
  const leftBehind: FieldDef[] = [];
  for (const field of from.fields) {
    const answer = given[field.key];
    if (!isAnswered(answer)) continue;
    const successor = to.fields.find(({ key }) => key === field.key);
    if (successor && canHold(successor, field, answer)) answers[field.key] = answer;
    else leftBehind.push(field);
  }
  return { answers, leftBehind };
}

// An answer that only breaks a new bound or pattern is kept: its author can see it and fix it.
function canHold(successor: FieldDef, field: FieldDef, answer: unknown): boolean {
  const problem = problemWith(successor, answer)?.code;
  if (successor.type !== field.type) return problem === undefined;
  return problem !== 'wrong_type' && problem !== 'not_an_option';
}
