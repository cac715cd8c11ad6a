import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { DATA_DIR, EXPO_CLI, ROOT_DIR } from './paths';

const BUNDLES_DIR = join(DATA_DIR, 'bundles');
const MB = 1e6;

interface Metadata {
  fileMetadata: Record<string, { bundle: string; assets: { path: string }[] }>;
}

/** Compiles the phone's entry to Hermes bytecode for both platforms, and looks inside. */
export function exportBundles() {
  execFileSync(
    process.execPath,
    [EXPO_CLI, 'export', '--source-maps', '--output-dir', BUNDLES_DIR],
    {
      cwd: ROOT_DIR,
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_PUBLIC_API_URL: 'https://waypost.example.com',
      },
    },
  );
  const readJson = (path: string) => JSON.parse(readFileSync(join(BUNDLES_DIR, path), 'utf8'));
  const megabytesOf = (path: string) => statSync(join(BUNDLES_DIR, path)).size / MB;

  return Object.entries((readJson('metadata.json') as Metadata).fileMetadata).map(
    ([platform, { bundle, assets }]) => {
      const sources: string[] = readJson(`${bundle}.map`).sources;
      if (!sources.includes('/app/App.tsx')) {
        throw new Error('The source map does not name files as expected');
      }
      return {
        platform,
        bytecodeMb: megabytesOf(bundle),
        assetsMb: assets.reduce((sum, { path }) => sum + megabytesOf(path), 0),
        strays: sources.filter((source) => /^\/(dev|server|__tests__)\//.test(source)),
      };
    },
  );
}
