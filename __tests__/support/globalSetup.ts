import { checkPostgres } from '../../dev/server/databases';

export default async function globalSetup() {
  await checkPostgres().catch((error) => {
    console.error(`\n${error.message}`);
    process.exit(1);
  });
}
