import type { Context } from '../context';
import type { Database } from '../database/connect';
import { enqueue, type Payloads } from '../jobs/queue';
import { composeMail } from '../mail/compose';
import { getOrg } from '../orgs/orgs';
import { selectUsers } from '../people/queries';
import { spendTry } from './allowances';
import { createPasswordLink } from './passwords';

interface ResetRequest {
  org: string;
  email: string;
  address: string;
}

/** Says nothing of whether the account exists. */
export async function requestPasswordReset(db: Database, request: ResetRequest): Promise<void> {
  const { org, email, address } = request;
  await spendTry(db, [
    { key: `reset ${org} ${email}`, tries: 3 },
    { key: `reset from ${address}`, tries: 100 },
  ]);
  const users = await selectUsers(db)
    .where((match) => match.and({ orgId: org, email, disabled: false }))
    .execute();
  await enqueue(
    db,
    'mailPasswordLink',
    users.map(({ id }) => ({ userId: id, invited: false })),
  );
}

/** The link is made here, so that it never rests in the job queue. */
export async function mailPasswordLink(
  context: Context,
  { userId, invited }: Payloads['mailPasswordLink'],
): Promise<void> {
  const user = await selectUsers(context.db).where('id', '=', userId).executeTakeFirstOrThrow();
  const org = await getOrg(context.db, user.orgId);
  const life = invited ? '7 days' : '1 hour';
  const mail = composeMail(org, {
    subject: invited ? `Join ${org.name} on Waypost` : 'Choose a new Waypost password',
    paragraphs: [
      `Hello ${user.displayName},`,
      invited
        ? `Choose a password, then open the Waypost app and sign in to the organization "${org.id}".`
        : 'Someone asked to reset your password. If it was not you, ignore this mail.',
      `The link works once, within ${life}.`,
    ],
    button: { label: 'Choose a password', url: await createPasswordLink(context, userId, life) },
  });
  await context.mailer?.send({ ...mail, to: [user.email] });
}
