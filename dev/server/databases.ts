import { randomUUID } from 'node:crypto';
import { Client, escapeIdentifier } from 'pg';

export const DEV_DATABASE_URL =
  process.env.DATABASE_URL ?? 'postgres://postgres:postgres@127.0.0.1:5432/waypost_dev';

function urlOf(name: string): string {
  return Object.assign(new URL(DEV_DATABASE_URL), { pathname: name }).href;
}

function nameIn(url: string): string {
  return decodeURIComponent(new URL(url).pathname.slice(1));
}

async function asOwner(statement: string, values?: string[]) {
  const client = new Client({ connectionString: urlOf('postgres'), connectionTimeoutMillis: 5000 });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    const tried = Object.assign(new URL(DEV_DATABASE_URL), { password: '' }).href;
    throw new Error(
      `PostgreSQL did not let us in at ${tried} (${error.message || error.code}).\nStart it, or set DATABASE_URL to its address.`,
    );
  });
  return client.query(statement, values).finally(() => client.end());
}

export async function checkPostgres(): Promise<void> {
  await asOwner('select 1');
}

export async function createDatabaseIfMissing(url: string, template = 'template0'): Promise<void> {
  const { rowCount } = await asOwner('select from pg_database where datname = $1', [nameIn(url)]);
  if (rowCount) return;
  await asOwner(
    `create database ${escapeIdentifier(nameIn(url))} template ${escapeIdentifier(template)} encoding 'UTF8'`,
  );
}

/** A new database for one test file or run: empty, or a copy of one that nobody is connected to. */
export async function createScratchDatabase(copyOfUrl?: string): Promise<string> {
  const url = urlOf(`waypost_scratch_${randomUUID().slice(0, 8)}`);
  await createDatabaseIfMissing(url, copyOfUrl && nameIn(copyOfUrl));
  return url;
}

export async function dropDatabase(url: string): Promise<void> {
  await asOwner(`drop database ${escapeIdentifier(nameIn(url))} with (force)`);
}

/** As when PostgreSQL restarts. */
async function cutConnections(url: string): Promise<void> {
  await asOwner(
    'select pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and usename = current_user',
    [nameIn(url)],
  );
}

/** Turns everyone away from one database while `work` runs. */
export async function whileDatabaseIsDown<Result>(
  url: string,
  work: () => Promise<Result>,
): Promise<Result> {
  const allow = (isAllowed: boolean) =>
    asOwner(`alter database ${escapeIdentifier(nameIn(url))} allow_connections ${isAllowed}`);
  await allow(false);
  await cutConnections(url);
  return work().finally(() => allow(true));
}
