import type { Context } from '../context';
import type { Payloads } from '../jobs/queue';
import { getOrg } from '../orgs/orgs';
import { composeMail } from './compose';

export async function sendLetter(
  { db, mailer }: Context,
  { orgId, to, letter }: Payloads['sendLetter'],
): Promise<void> {
  await mailer?.send({ ...composeMail(await getOrg(db, orgId), letter), to: [to] });
}
