import { MANAGER_TABS, type AppDef } from '@waypost/domain/apps';
import { formVersionId, type FormDef } from '@waypost/domain/forms';
import { manages } from '@waypost/domain/people';
import { OLDER_VERSIONS_ACCEPTED } from '@waypost/domain/versions';
import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';
import type { Caller } from '../auth/callers';
import type { Database } from '../database/connect';
import type { StoredApp } from '../database/tables';

export interface PublishedApp extends StoredApp {
  version: number;
  publishedAt: string;
}

/** What an org has published, as of one moment. */
export interface Catalog {
  apps: PublishedApp[];
  /** By form id, withdrawn forms included. */
  currentVersions: Map<string, number>;
  /** The versions that still take submissions, by `formVersionId`. */
  forms: Map<string, FormDef>;
}

export interface Catalogs {
  of(caller: Pick<Caller, 'orgId' | 'catalogTag'>): Promise<Catalog>;
}

/**
 * The tag changes with every publish and arrives with every caller, so the cache is never stale.
 */
export function createCatalogs(db: Database): Catalogs {
  const cache = new LRUCache<string, { tag: string; catalog: Promise<Catalog> }>({ max: 100 });
  return {
    of({ orgId, catalogTag }) {
      const cached = cache.get(orgId);
      if (cached?.tag === catalogTag) return cached.catalog;
      const catalog = loadCatalog(db, orgId);
      cache.set(orgId, { tag: catalogTag, catalog });
      catalog.catch(() => cache.delete(orgId));
      return catalog;
    },
  };
}

export async function loadApps(db: Database, orgId: string): Promise<PublishedApp[]> {
  const rows = await db
    .selectFrom('apps')
    .select(['definition', 'version', 'publishedAt'])
    .where((match) => match.and({ orgId, withdrawn: false }))
    .orderBy('id')
    .execute();
  return rows.map(({ definition, ...published }) => ({ ...definition, ...published }));
}

export async function loadCatalog(db: Database, orgId: string): Promise<Catalog> {
  const oldestAccepted = sql<number>`(select max(version) - ${OLDER_VERSIONS_ACCEPTED}
    from forms newer where newer.org_id = forms.org_id and newer.id = forms.id)`;
  const rows = await db
    .selectFrom('forms')
    .select(['id', 'version', 'definition'])
    .where('orgId', '=', orgId)
    .where('version', '>=', oldestAccepted)
    .orderBy('version')
    .execute();
  return {
    apps: await loadApps(db, orgId),
    currentVersions: new Map(rows.map(({ id, version }) => [id, version])),
    forms: new Map(rows.map((row) => [formVersionId(row.id, row.version), row.definition])),
  };
}

export function currentForm({ forms, currentVersions }: Catalog, id: string): FormDef | undefined {
  return forms.get(formVersionId(id, currentVersions.get(id) ?? 0));
}

export const PART_KINDS = ['forms', 'workflows', 'agents', 'dashboards', 'reports'] as const;
type PartKind = (typeof PART_KINDS)[number];
export type Part<Kind extends PartKind> = StoredApp[Kind][number] & {
  appId: string;
  appVersion: number;
};

export function findPart<Kind extends PartKind>(
  apps: PublishedApp[],
  kind: Kind,
  id: string,
): Part<Kind> | undefined {
  for (const app of apps) {
    const part = app[kind].find((candidate) => candidate.id === id);
    if (part) return { ...part, appId: app.id, appVersion: app.version };
  }
  return undefined;
}

export function appAsSeenBy(caller: Caller, app: PublishedApp): AppDef {
  const agents = app.agents.map(({ systemPrompt: _secret, ...agent }) => agent);
  const shown = { ...app, orgId: caller.orgId, agents };
  if (manages(caller)) return shown;
  const tabs = app.tabs.filter((tab) => !MANAGER_TABS.includes(tab));
  return { ...shown, tabs, dashboards: [], reports: [] };
}
