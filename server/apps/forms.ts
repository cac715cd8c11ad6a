import type { FormDef } from '@waypost/domain/forms';
import type { Database } from '../database/connect';
import { notFound } from '../http/errors';

function selectVersions(db: Database, orgId: string, id: string) {
  return db
    .selectFrom('forms')
    .select('definition')
    .where((match) => match.and({ orgId, id }))
    .orderBy('version', 'desc');
}

/** The current version, unless another is asked for. */
export async function getForm(
  db: Database,
  orgId: string,
  id: string,
  version?: number,
): Promise<FormDef> {
  const versions = selectVersions(db, orgId, id).limit(1);
  const row = await (
    version ? versions.where('version', '=', version) : versions
  ).executeTakeFirst();
  return row?.definition ?? notFound('form');
}

/** Newest first. */
export async function listFormVersions(
  db: Database,
  orgId: string,
  id: string,
): Promise<FormDef[]> {
  const rows = await selectVersions(db, orgId, id).execute();
  return rows.length > 0 ? rows.map(({ definition }) => definition) : notFound('form');
}
