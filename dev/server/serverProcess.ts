import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { scripts } from '@/package.json';
import { ROOT_DIR } from '../paths';
import type { Environment } from './scratchServer';

// The same as in production.
const NODE_FLAGS = scripts.server.match(/--.* /)?.[0].trim().split(' ') ?? [];

/**
 * Runs a server as its own process, on a free loopback port, so that it can be killed or weighed.
 */
export async function startServerProcess(settings: Environment, entry = 'server/main.ts') {
  const child = spawn(process.execPath, [...NODE_FLAGS, entry], {
    cwd: ROOT_DIR,
    env: {
      NODE_ENV: 'production',
      PATH: process.env.PATH,
      CHROMIUM_PATH: process.env.CHROMIUM_PATH,
      PORT: '0',
      ...settings,
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const killChild = () => child.kill('SIGKILL');
  process.once('exit', killChild);
  const exited = once(child, 'exit').finally(() => process.off('exit', killChild));

  const url = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      const address = /listening at (http:[^"\s]+)/.exec(line)?.[1];
      if (address) resolve(address);
    });
    void exited.then(() => reject(new Error(`${entry} ended before it listened`)));
  });

  return {
    url,
    pid: child.pid ?? 0,
    /** Resolves with the exit code. */
    async stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<number | null> {
      child.kill(signal);
      return (await exited)[0];
    },
  };
}
