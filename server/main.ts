import { createContext } from './context';
import { readSettings } from './settings';
import { startServer } from './startServer';

async function main() {
  const settings = readSettings(process.env);
  const server = await startServer(createContext(settings), {
    host: settings.HOST,
    port: settings.PORT,
  });
  process.on('SIGTERM', server.stop);
  process.on('SIGINT', server.stop);
}

main().catch((error: Error) => {
  console.error(`Waypost cannot start.\n${error.message}`);
  process.exit(1);
});
