import { execFileSync } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { BrowserContext } from 'playwright-core';
import { DATA_DIR, EXPO_CLI, ROOT_DIR } from '../paths';
import { servePreview } from '../server/previewRoutes';
import { startScratchServer, type Environment } from '../server/scratchServer';

const PREVIEW_DIR = join(DATA_DIR, 'preview');

export const QUIET_CHROMIUM = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
];

/** Builds the dev entry for the browser, for the journeys and the bench. */
export function buildPreview(): void {
  execFileSync(
    process.execPath,
    [EXPO_CLI, 'export', '--platform', 'web', '--output-dir', PREVIEW_DIR],
    {
      cwd: join(ROOT_DIR, 'dev'),
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
}

/** A scratch server that is also the built preview's origin. */
export async function startPreviewServer(environment?: Environment) {
  const server = await startScratchServer(environment, async (app, context) => {
    await servePreview(app, context, []);
    // The sign-in popup is redirected here, and a browser test cannot intercept a redirect.
    app.get('/', { config: { access: 'public' } }, async (_request, reply) =>
      reply.type('text/html').send(await readFile(join(PREVIEW_DIR, 'index.html'))),
    );
  });
  server.context.redirectUris.push(`${server.url}/`);
  return server;
}

/**
 * Serves the built app from disk, so that it can start with no network, as an installed one does.
 */
export async function installPreview(context: BrowserContext): Promise<void> {
  await context.route(
    ({ protocol, pathname }) => protocol === 'http:' && /^\/($|_expo\/|assets\/)/.test(pathname),
    (route) => {
      const { pathname } = new URL(route.request().url());
      return route.fulfill({
        path: join(PREVIEW_DIR, pathname === '/' ? 'index.html' : decodeURIComponent(pathname)),
      });
    },
  );
}
