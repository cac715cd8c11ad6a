import { text } from 'node:stream/consumers';
import { chromium } from 'playwright-core';

/** Reads HTML and writes a PDF, in a Chromium that runs no scripts and reaches no network. */
async function main() {
  const html = await text(process.stdin);
  const browser = await chromium.launch({ executablePath: process.argv[2] });
  try {
    const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
    await page.setContent(html, { timeout: 0 });
    process.stdout.write(await page.pdf({ preferCSSPageSize: true, printBackground: true }));
  } finally {
    await browser.close();
  }
}

void main();
