import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { promisify } from 'node:util';
import pLimit from 'p-limit';

export type Printer = (html: string) => Promise<Buffer>;

const USUAL_PLACES = [
  '/usr/bin/chromium',
  '/usr/bin/chromium-browser',
  '/usr/bin/google-chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];
const PATIENCE_MS = 5 * 60 * 1000;

export function findChromium(setting: string | undefined): string {
  const path = (setting ? [setting] : USUAL_PLACES).find(existsSync);
  if (path) return path;
  throw new Error('CHROMIUM_PATH: Chromium was not found. Install it, or set this to its path.');
}

/**
 * Prints one document at a time, each in a process of its own, so that its memory is given back.
 */
export function createPrinter(chromiumPath: string | undefined): Printer {
  const inTurn = pLimit(1);
  return (html) =>
    inTurn(async () => {
      const script = ['--require', 'tsx/cjs', 'printProcess.ts', findChromium(chromiumPath)];
      const printing = promisify(execFile)(process.execPath, script, {
        cwd: __dirname,
        encoding: 'buffer',
        maxBuffer: Infinity,
        timeout: PATIENCE_MS,
      });
      // A process that dies early breaks the pipe, and its exit already reports that.
      printing.child.stdin?.on('error', () => {}).end(html);
      return (await printing).stdout;
    });
}
