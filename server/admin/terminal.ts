import type { Command } from 'commander';
import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import type { Writable } from 'node:stream';
import type { Context } from '../context';
import { getOrg } from '../orgs/orgs';

/** What a command works with. */
export interface Terminal {
  open(): Promise<Context>;
  output: Writable;
}

/** A command whose first argument is the organization. */
export function orgCommand(parent: Command, name: string, description: string): Command {
  return parent
    .command(name)
    .description(description)
    .argument('<org>', 'the short name that people type on Sign-in', (typed) =>
      typed.trim().toLowerCase(),
    );
}

/** Opens the database, and refuses an organization that is not in it. */
export async function openOrg({ open }: Terminal, orgId: string): Promise<Context> {
  const context = await open();
  await getOrg(context.db, orgId);
  return context;
}

/** npm runs scripts in the project's root. A path is meant from where it was typed. */
export function typedPath(path: string): string {
  return resolve(process.env.INIT_CWD ?? '', path);
}

export function readTypedFile(path: string): Promise<Buffer> {
  return readFile(typedPath(path)).catch((error: NodeJS.ErrnoException) => {
    throw new Error(`The file ${path} cannot be read (${error.code})`);
  });
}
