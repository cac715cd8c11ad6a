import { appDefinitionSchema, type AppDefinition, type FormListing } from '@waypost/domain/apps';
import { manages } from '@waypost/domain/people';
import { mistakesIn, refusalNaming } from '@waypost/domain/refusals';
import { sql } from 'kysely';
import { isDeepStrictEqual } from 'node:util';
import { z } from 'zod';
import type { Database } from '../database/connect';
import { now } from '../database/expressions';
import type { StoredApp } from '../database/tables';
import { notFound } from '../http/errors';
import { planSchedules } from '../jobs/schedules';
import { getOrg } from '../orgs/orgs';
import { listUsers } from '../people/queries';
import { appMistakes, type Surroundings } from './appMistakes';
import { currentForm, loadCatalog, type Catalog } from './catalog';
import { findStranded, strandedSchema } from './stranded';

export const publishedSchema = z.object({
  id: z.string(),
  version: z.int(),
  forms: z.array(z.object({ id: z.string(), version: z.int() })),
  stranded: z.array(strandedSchema),
});
export type Published = z.infer<typeof publishedSchema>;

/** Publishes all of a definition or none of it. */
export function publishApp(db: Database, orgId: string, document: unknown): Promise<Published> {
  return db.transaction().execute(async (tx) => {
    await renewCatalogTag(tx, orgId);
    const org = await getOrg(tx, orgId);
    const catalog = await loadCatalog(tx, orgId);
    const managers = (await listUsers(tx, orgId)).filter((user) => manages(user) && !user.disabled);
    const definition = checkDefinition(
      document,
      catalog,
      managers.map(({ email }) => email),
    );

    const forms = await storeForms(tx, orgId, definition, catalog);
    const app: StoredApp = { ...definition, forms };
    const version = await storeApp(tx, orgId, app);
    await planSchedules(tx, org, app);
    return { id: app.id, version, forms, stranded: await findStranded(tx, orgId, forms) };
  });
}

/** Phones stop offering the app. Work already captured in it is still accepted. */
export function withdrawApp(db: Database, orgId: string, id: string): Promise<{ id: string }> {
  return db.transaction().execute(async (tx) => {
    await renewCatalogTag(tx, orgId);
    const app = await tx
      .updateTable('apps')
      .set({ withdrawn: true })
      .where((match) => match.and({ orgId, id }))
      .returning('id')
      .executeTakeFirst();
    return app ?? notFound('app');
  });
}

// The row lock that this takes also makes two publishers in one org take turns.
async function renewCatalogTag(tx: Database, orgId: string): Promise<void> {
  await tx
    .updateTable('orgs')
    .set({ catalogTag: sql`default` })
    .where('id', '=', orgId)
    .execute();
}

function checkDefinition(
  document: unknown,
  { apps }: Catalog,
  managerEmails: string[],
): AppDefinition {
  const schema = appDefinitionSchema.superRefine((app, issues) => {
    const surroundings: Surroundings = {
      otherApps: apps.filter(({ id }) => id !== app.id),
      managerEmails,
    };
    for (const finding of appMistakes(app, surroundings)) {
      issues.addIssue({ code: 'custom', ...finding });
    }
  });
  const { data, error } = schema.safeParse(document);
  if (error) throw refusalNaming('invalid_definition', mistakesIn(error));
  return data;
}

async function storeForms(
  tx: Database,
  orgId: string,
  app: AppDefinition,
  catalog: Catalog,
): Promise<FormListing[]> {
  const listings: FormListing[] = [];
  for (const { sharedHistory, ...content } of app.forms) {
    const current = currentForm(catalog, content.id);
    const form = { ...content, appId: app.id, version: current?.version ?? 0 };
    if (!isDeepStrictEqual(form, current)) {
      form.version += 1;
      const row = { orgId, id: form.id, version: form.version, definition: JSON.stringify(form) };
      await tx.insertInto('forms').values(row).execute();
    }
    listings.push({ id: form.id, title: form.title, version: form.version, sharedHistory });
  }
  return listings;
}

async function storeApp(tx: Database, orgId: string, app: StoredApp): Promise<number> {
  const published = { definition: JSON.stringify(app), publishedAt: now, withdrawn: false };
  const nextVersion = sql<number>`apps.version + (apps.definition <> excluded.definition)::integer`;
  const { version } = await tx
    .insertInto('apps')
    .values({ orgId, id: app.id, version: 1, ...published })
    .onConflict((conflict) =>
      conflict.columns(['orgId', 'id']).doUpdateSet({ ...published, version: nextVersion }),
    )
    .returning('version')
    .executeTakeFirstOrThrow();
  return version;
}
