import { isTimeZone } from '@waypost/domain/days';
import { palette } from '@waypost/domain/palette';
import { orgSchema, type Org } from '@waypost/domain/people';
import { slugSchema, titleSchema } from '@waypost/domain/primitives';
import { Refusal } from '@waypost/domain/refusals';
import { cleanText } from '@waypost/domain/text';
import { z } from 'zod';
import type { Database } from '../database/connect';
import { toLogoUrl } from '../media/resize';

/** An org's short name, as someone typed it. */
export const typedOrgSchema = z.string().overwrite(cleanText).trim().toLowerCase().max(100);

export const orgChangesSchema = z
  .object({
    name: titleSchema,
    brandColor: z
      .string()
      .regex(/^#?[0-9a-f]{6}$/i, 'Use a colour such as #0A5CE0')
      .overwrite((color) => (color.startsWith('#') ? color : `#${color}`)),
    logo: z.base64().describe('An image, in base64'),
    historyDays: z.int().min(1).max(90),
  })
  .partial();
type OrgChanges = z.infer<typeof orgChangesSchema>;

export const newOrgSchema = orgChangesSchema.required({ name: true }).extend({
  id: typedOrgSchema.pipe(slugSchema),
  timeZone: z.string().refine(isTimeZone, 'Use a time zone such as Europe/Paris').default('UTC'),
});

async function columnsOf({ logo, ...columns }: OrgChanges) {
  return { ...columns, logoUrl: logo && (await toLogoUrl(Buffer.from(logo, 'base64'))) };
}

export async function getOrg(db: Database, id: string): Promise<Org> {
  const org = await db
    .selectFrom('orgs')
    .select(orgSchema.keyof().options)
    .where('id', '=', id)
    .executeTakeFirst();
  if (!org) throw new Refusal('unknown_org', `There is no organization "${id}"`);
  return org;
}

export async function addOrg(db: Database, org: z.infer<typeof newOrgSchema>): Promise<Org> {
  const { id, name, timeZone, brandColor = palette.accent } = org;
  const added = await db
    .insertInto('orgs')
    .values({ ...(await columnsOf(org)), id, name, timeZone, brandColor })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!added) throw new Refusal('id_in_use', `The organization "${id}" already exists`);
  return getOrg(db, id);
}

export async function changeOrg(db: Database, id: string, changes: OrgChanges): Promise<Org> {
  await db
    .updateTable('orgs')
    .set({ ...(await columnsOf(changes)), id })
    .where('id', '=', id)
    .execute();
  return getOrg(db, id);
}
