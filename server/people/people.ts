import { roleSchema, userSchema, type User } from '@waypost/domain/people';
import { emailSchema, titleSchema } from '@waypost/domain/primitives';
import { Refusal } from '@waypost/domain/refusals';
import { sql } from 'kysely';
import { z } from 'zod';
import { createPasswordLink } from '../auth/passwords';
import { revokeTokens } from '../auth/sessions';
import type { Context } from '../context';
import type { Database } from '../database/connect';
import { enqueue } from '../jobs/queue';
import { getUser } from './queries';

const typedRoleSchema = z
  .string()
  .trim()
  .toLowerCase()
  .pipe(z.enum(roleSchema.options, 'Use worker, manager or admin'));

export const newUserSchema = z.object({
  email: emailSchema,
  name: titleSchema,
  role: typedRoleSchema,
});
export type NewUser = z.infer<typeof newUserSchema>;

export const userChangesSchema = z
  .object({ name: titleSchema, role: typedRoleSchema, disabled: z.boolean() })
  .partial();

export const invitationSchema = z.object({ user: userSchema, passwordLink: z.string() });
export type Invitation = z.infer<typeof invitationSchema>;

/** Adds a person and, when mail is set up, mails them an invitation. */
export async function inviteUser(
  context: Pick<Context, 'db' | 'mailer' | 'publicUrl'>,
  orgId: string,
  { email, name, role }: NewUser,
): Promise<Invitation> {
  // Someone added again after a restore gets the same id, and so finds the work on their phone.
  const id = sql<string>`left(encode(sha256(convert_to(${`${orgId} ${email}`}, 'utf8')), 'hex'), 32)::uuid`;
  const user = await context.db
    .insertInto('users')
    .values({ id, orgId, email, displayName: name, role })
    .onConflict((conflict) => conflict.doNothing())
    .returning(userSchema.keyof().options)
    .executeTakeFirst();
  if (!user) throw new Refusal('id_in_use', `${email} is already in this organization`);

  if (context.mailer) {
    await enqueue(context.db, 'mailPasswordLink', [{ userId: user.id, invited: true }]);
  }
  return { user, passwordLink: await createPasswordLink(context, user.id) };
}

export function changeUser(
  db: Database,
  { id, orgId, displayName }: User,
  { name = displayName, role, disabled }: z.infer<typeof userChangesSchema>,
): Promise<User> {
  return db.transaction().execute(async (tx) => {
    await tx
      .updateTable('users')
      .set({ displayName: name, role, disabled })
      .where('id', '=', id)
      .execute();
    if (disabled) await revokeTokens(tx, id);
    return getUser(tx, { orgId, id });
  });
}
