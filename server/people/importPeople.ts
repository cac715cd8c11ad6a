import { mistakesIn, Refusal, refusalNaming, type Mistake } from '@waypost/domain/refusals';
import { z } from 'zod';
import type { Context } from '../context';
import { readSheet } from '../sheets/readSheet';
import { invitationSchema, inviteUser, newUserSchema, type NewUser } from './people';
import { listUsers } from './queries';

const COLUMNS = [
  { key: 'email', names: ['email', 'email address'] },
  { key: 'name', names: ['name', 'full name', 'display name'] },
  { key: 'role', names: ['role'] },
];

export const importResultSchema = z.object({
  added: z.array(invitationSchema),
  updated: z.int(),
  unchanged: z.int(),
});
type ImportResult = z.infer<typeof importResultSchema>;

/** Refuses the whole file, naming each bad row. */
function readPeople(file: Buffer): NewUser[] {
  const sheet = readSheet(file, COLUMNS);
  const missing = COLUMNS.find(({ key }) => !sheet.keys.includes(key));
  if (missing) throw new Refusal('invalid_request', `The file has no "${missing.key}" column.`);

  const people = new Map<string, NewUser>();
  const mistakes: Mistake[] = [];
  for (const { number, cells } of sheet.rows) {
    const { data: person, error } = newUserSchema.safeParse(cells);
    if (error) {
      for (const { place, message } of mistakesIn(error)) {
        const value = cells[place];
        mistakes.push({
          place: `Row ${number}, ${place}`,
          message: value ? `${message} ("${value}")` : 'Is empty',
        });
      }
      continue;
    }
    const earlier = people.get(person.email);
    if (earlier && (earlier.name !== person.name || earlier.role !== person.role)) {
      const message = `${person.email} is on an earlier row with another name or role`;
      mistakes.push({ place: `Row ${number}`, message });
    }
    people.set(person.email, person);
  }
  if (mistakes.length > 0) throw refusalNaming('invalid_request', mistakes);
  return [...people.values()];
}

/**
 * All or nothing. People who are already there keep their password, and stay disabled if they are.
 */
export async function importPeople(
  context: Context,
  orgId: string,
  file: Buffer,
): Promise<ImportResult> {
  const people = readPeople(file);
  return context.db.transaction().execute(async (db) => {
    const known = new Map((await listUsers(db, orgId)).map((user) => [user.email, user]));
    const result: ImportResult = { added: [], updated: 0, unchanged: 0 };
    for (const person of people) {
      const { name: displayName, role } = person;
      const user = known.get(person.email);
      if (!user) {
        result.added.push(await inviteUser({ ...context, db }, orgId, person));
      } else if (user.displayName === displayName && user.role === role) {
        result.unchanged += 1;
      } else {
        await db
          .updateTable('users')
          .set({ displayName, role })
          .where('id', '=', user.id)
          .execute();
        result.updated += 1;
      }
    }
    return result;
  });
}
