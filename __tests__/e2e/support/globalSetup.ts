import { buildPreview } from '@/dev/browser/preview';
import { checkPostgres } from '@/dev/server/databases';

export default async function globalSetup() {
  await checkPostgres();
  buildPreview();
}
