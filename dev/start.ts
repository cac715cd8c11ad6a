import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { networkInterfaces } from 'node:os';
import { join } from 'node:path';
import { createContext } from '@/server/context';
import { migrate } from '@/server/database/migrate';
import { createLog } from '@/server/log';
import { readSettings } from '@/server/settings';
import { startServer } from '@/server/startServer';
import { DEMO_LOGINS, DEMO_ORG } from './demo/people';
import { demoScript } from './demo/script';
import { seedDemo } from './demo/seed';
import { DATA_DIR, EXPO_CLI, ROOT_DIR } from './paths';
import { createDatabaseIfMissing, DEV_DATABASE_URL } from './server/databases';
import { startMailCatcher } from './server/mailCatcher';
import { servePreview } from './server/previewRoutes';
import { startScriptedModel } from './server/scriptedModel';
import { TEST_PASSWORD } from './server/standInSignIn';

const { PORT = '3000', METRO_PORT = '8081' } = process.env;
const PREVIEW_ORIGINS = [`http://localhost:${METRO_PORT}`, `http://127.0.0.1:${METRO_PORT}`];
const WORD_DELAY_MS = 30;

async function startBackend(): Promise<() => Promise<unknown>> {
  await createDatabaseIfMissing(DEV_DATABASE_URL);
  const mail = await startMailCatcher(({ recipients, subject, text }) =>
    console.log(`\nMail to ${recipients.join(', ')}: ${subject}\n${text}`),
  );
  const model = await startScriptedModel(demoScript, WORD_DELAY_MS);
  // A real setting in the environment takes the place of its stand-in.
  const settings = readSettings({
    DATABASE_URL: DEV_DATABASE_URL,
    PUBLIC_URL: `http://localhost:${PORT}`,
    HOST: '0.0.0.0',
    MEDIA_DIR: join(DATA_DIR, 'media'),
    SMTP_URL: mail.url,
    ...(!process.env.ASSISTANT_BASE_URL && {
      ASSISTANT_BASE_URL: model.url,
      ASSISTANT_MODEL: 'scripted',
    }),
    ...process.env,
  });

  const context = { ...createContext(settings), log: createLog('warn') };
  context.redirectUris.push(...PREVIEW_ORIGINS.map((origin) => `${origin}/`));
  await migrate(context);
  await context.media.check();
  await seedDemo(context, DEMO_ORG);
  const server = await startServer(context, {
    host: settings.HOST,
    port: settings.PORT,
    beforeListen: (app) => servePreview(app, context, PREVIEW_ORIGINS),
  });
  return () => server.stop().then(() => Promise.all([mail.stop(), model.stop()]));
}

function welcome(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const onNetwork =
    addresses.find((address) => address?.family === 'IPv4' && !address.internal)?.address ??
    'localhost';
  return `
Waypost is running. Ctrl-C stops it, and the data is kept.

  Preview       ${PREVIEW_ORIGINS[0]}  (one tab; the first load takes a minute)
  On a phone    Open a development build on this network, and enter http://${onNetwork}:${METRO_PORT}
  Server        http://localhost:${PORT}

  Organization  ${DEMO_ORG}
  Email         ${DEMO_LOGINS.map(({ email }) => email).join(', ')}
  Password      ${TEST_PASSWORD}
`;
}

async function main() {
  const stopBackend = await startBackend();
  const metro = spawn(
    process.execPath,
    [EXPO_CLI, 'start', 'dev', '--dev-client', '--port', METRO_PORT],
    {
      cwd: ROOT_DIR,
      env: {
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
        ...process.env,
        EXPO_PUBLIC_DEV_SERVER_PORT: PORT,
      },
      stdio: ['ignore', 'inherit', 'inherit'],
    },
  );
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => metro.kill());
  console.log(welcome());
  await once(metro, 'exit');
  await stopBackend();
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
