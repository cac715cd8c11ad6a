import { startMailCatcher } from '@/dev/server/mailCatcher';
import { startScratchServer } from '@/dev/server/scratchServer';
import { startScriptedModel } from '@/dev/server/scriptedModel';
import { createOrg } from './org';

/**
 * A real server and database for this file, and a new org for each test. Both fill in before it
 * runs.
 */
export function setUpServer({ withMail = false, withModel = false, settings = {} } = {}) {
  const server = {};
  const org = {};

  beforeAll(async () => {
    const mail = withMail ? await startMailCatcher() : undefined;
    const model = withModel ? await startScriptedModel(() => ({ text: 'Hello' })) : undefined;
    const running = await startScratchServer({
      SMTP_URL: mail?.url,
      ASSISTANT_BASE_URL: model?.url,
      ASSISTANT_MODEL: 'scripted',
      ...settings,
    });
    Object.assign(server, running, { mail, model, db: running.context.db });
  });
  beforeEach(async () => {
    Object.assign(org, await createOrg(server));
    org.mails = () => server.mail.mails.filter(({ html }) => html.includes(org.id));
  });
  afterAll(async () => {
    for (const running of [server, server.mail, server.model]) await running?.stop();
  });

  return { server, org };
}
