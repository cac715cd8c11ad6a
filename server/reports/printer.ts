import { existsSync } from 'node:fs';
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
  if (!path)
    throw new Error('CHROMIUM_PATH: Chromium was not found. Install it, or set this to its path.');
  return path;
}

/** Prints one document at a time, in a Chromium that runs no scripts and reaches no network. */
export function createPrinter(chromiumPath: string | undefined): Printer {
  const inTurn = pLimit(1);
  return (html) =>
    inTurn(async () => {
      const { chromium } = await import('playwright-core');
      const browser = await chromium.launch({
        executablePath: findChromium(chromiumPath),
        // On these signals the server finishes its work, this PDF included.
        handleSIGINT: false,
        handleSIGTERM: false,
      });
      const deadline = setTimeout(() => browser.close(), PATIENCE_MS);
      try {
        const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
        await page.setContent(html, { timeout: PATIENCE_MS });
        return await page.pdf({ preferCSSPageSize: true, printBackground: true });
      } finally {
        clearTimeout(deadline);
        await browser.close();
      }
    });
}
