import { createContext, type Context } from '../context';
import { migrate } from '../database/migrate';
import { readSettings } from '../settings';
import { adminProgram } from './program';

let context: Context | undefined;

// Opened only once a command runs, so that `--help` needs no settings.
async function open(): Promise<Context> {
  context = createContext(readSettings(process.env));
  await migrate(context);
  return context;
}

adminProgram({ open, output: process.stdout })
  .parseAsync()
  .catch((error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  })
  .finally(() => context?.pool.end());
