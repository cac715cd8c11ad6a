import type { FormListing } from '@waypost/domain/apps';
import { oldestAcceptedVersion } from '@waypost/domain/versions';
import { z } from 'zod';
import type { Database } from '../database/connect';

export const strandedSchema = z.object({
  email: z.string(),
  displayName: z.string(),
  lastContactAt: z.string(),
  formId: z.string(),
  formVersion: z.int(),
});
export type Stranded = z.infer<typeof strandedSchema>;

/** Whose phones last synced on a version of these forms that is now refused. */
export async function findStranded(
  db: Database,
  orgId: string,
  forms: FormListing[],
): Promise<Stranded[]> {
  const versionsHeld = await db
    .selectFrom('users')
    .innerJoin('contacts', 'contacts.userId', 'users.id')
    .innerJoin('forms', 'forms.orgId', 'users.orgId')
    .select(({ fn }) => [
      'email',
      'displayName',
      'at as lastContactAt',
      'forms.id as formId',
      fn.max('version').as('formVersion'),
    ])
    .where('users.orgId', '=', orgId)
    .where('disabled', '=', false)
    .whereRef('publishedAt', '<=', 'at')
    .groupBy(['users.id', 'at', 'forms.id'])
    .orderBy('email')
    .execute();
  return versionsHeld.filter(({ formId, formVersion }) =>
    forms.some(({ id, version }) => id === formId && formVersion < oldestAcceptedVersion(version)),
  );
}
