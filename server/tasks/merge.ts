import { TASK_FIELDS, type Task, type TaskField, type TaskFields } from '@waypost/domain/tasks';
import { isDeepStrictEqual } from 'node:util';
import type { Stamp } from '../database/tables';

export interface StampedTask extends Task {
  stamps: Record<TaskField, Stamp>;
}

export interface Write {
  fields: Partial<TaskFields>;
  at: string;
  by: string;
  seenRevision?: number;
}

export interface Merged {
  won: TaskField[];
  /** By user id: the values that this person wrote, and that did not stand. */
  lost: Map<string, Partial<TaskFields>>;
}

/** A clock set ahead must not win every conflict from now until then. */
export function cappedAtNow(instant: string | undefined): string {
  return new Date(Math.min(instant ? Date.parse(instant) : Infinity, Date.now())).toISOString();
}

/** The last write wins, field by field. */
export function merge(
  task: StampedTask,
  { fields, at, by, seenRevision = task.revision }: Write,
): Merged {
  const won: TaskField[] = [];
  const lost: Merged['lost'] = new Map();

  for (const field of TASK_FIELDS.filter((name) => fields[name] !== undefined)) {
    const standing = task.stamps[field];
    const wins = at >= standing.at;
    if (wins) won.push(field);

    const knowinglyReplaced = wins && standing.revision <= seenRevision;
    if (knowinglyReplaced || standing.by === by || isDeepStrictEqual(task[field], fields[field])) {
      continue;
    }
    const [loser, value] = wins ? [standing.by, task[field]] : [by, fields[field]];
    lost.set(loser, { ...lost.get(loser), [field]: value });
  }
  return { won, lost };
}
