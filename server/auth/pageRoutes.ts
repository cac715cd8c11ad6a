import formbody from '@fastify/formbody';
import helmet from '@fastify/helmet';
import { Refusal } from '@waypost/domain/refusals';
import { cleanText } from '@waypost/domain/text';
import type { FastifyError, FastifyReply } from 'fastify';
import { z } from 'zod';
import { refusalFor } from '../http/errors';
import type { Routes } from '../http/routes';
import { getOrg, typedOrgSchema } from '../orgs/orgs';
import { forgotPage, messagePage, setPasswordPage, signInPage } from './pages';
import { requestPasswordReset } from './passwordMail';
import { checkPassword, ownerOfLink, setPassword } from './passwords';
import { issueCode } from './sessions';

const config = { access: 'public' } as const;
const aPage = { summary: 'A page for people, in a browser', security: [] };
const email = z.string().overwrite(cleanText).trim().toLowerCase();
const password = z.string().max(1000);
const orgQuery = z.object({ org: typedOrgSchema });
const linkQuery = z.object({ token: z.string() });

/** Shows a form again with the reason that it was refused. */
function showAgain(reply: FastifyReply, cause: unknown, render: (error: string) => string) {
  if (!(cause instanceof Refusal)) throw cause;
  return reply.status(cause.status).send(render(cause.message));
}

/** The pages that people see in a browser. They set no cookie, since phones are shared. */
export const pageRoutes: Routes = async (app, { db, mailer, redirectUris }) => {
  await app.register(formbody);
  await app.register(helmet, {
    // `form-action` and an opener policy would each cut the way back to the app.
    crossOriginOpenerPolicy: false,
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'none'"],
        imgSrc: ['data:'],
        styleSrc: ["'unsafe-inline'"],
        frameAncestors: ["'none'"],
      },
    },
  });
  app.addHook('onSend', async (_request, reply) => {
    reply.type('text/html; charset=utf-8');
  });
  app.setErrorHandler((error: FastifyError, request, reply) =>
    showAgain(reply, refusalFor(error, request), (why) =>
      messagePage(undefined, 'This did not work', why),
    ),
  );

  const signInQuery = orgQuery.extend({
    redirect_uri: z
      .string()
      .refine(
        (uri) => redirectUris.includes(uri),
        'This is not an address that Waypost signs in to',
      ),
    state: z.string().max(500),
    code_challenge: z.string().regex(/^[\w-]{43}$/),
    code_challenge_method: z.literal('S256'),
  });

  app.get(
    '/auth/sign-in',
    { config, schema: { ...aPage, querystring: signInQuery } },
    async ({ query }) => signInPage(await getOrg(db, query.org)),
  );

  app.post(
    '/auth/sign-in',
    {
      config,
      schema: { ...aPage, querystring: signInQuery, body: z.object({ email, password }) },
    },
    async ({ query, body, ip }, reply) => {
      const org = await getOrg(db, query.org);
      const { redirect_uri: redirectUri, code_challenge: challenge, state } = query;
      try {
        const userId = await checkPassword(db, { ...body, org: org.id, address: ip });
        const code = await issueCode(db, { userId, challenge, redirectUri });
        return reply.redirect(`${redirectUri}?${new URLSearchParams({ code, state })}`, 303);
      } catch (cause) {
        return showAgain(reply, cause, (error) => signInPage(org, { email: body.email, error }));
      }
    },
  );

  app.get(
    '/auth/forgot-password',
    { config, schema: { ...aPage, querystring: orgQuery } },
    async ({ query }) => {
      const org = await getOrg(db, query.org);
      if (mailer) return forgotPage(org);
      return messagePage(org, 'Reset your password', 'Ask your admin for a new password link.');
    },
  );

  app.post(
    '/auth/forgot-password',
    { config, schema: { ...aPage, querystring: orgQuery, body: z.object({ email }) } },
    async ({ query, body, ip }, reply) => {
      const org = await getOrg(db, query.org);
      try {
        await requestPasswordReset(db, { ...body, org: org.id, address: ip });
        return messagePage(
          org,
          'Check your mail',
          `If ${body.email} has an account, a link is on its way.`,
        );
      } catch (cause) {
        return showAgain(reply, cause, (error) => forgotPage(org, { ...body, error }));
      }
    },
  );

  app.get(
    '/auth/set-password',
    { config, schema: { ...aPage, querystring: linkQuery } },
    async ({ query }) => {
      const user = await ownerOfLink(db, query.token);
      return setPasswordPage(await getOrg(db, user.orgId), user);
    },
  );

  app.post(
    '/auth/set-password',
    { config, schema: { ...aPage, querystring: linkQuery, body: z.object({ password }) } },
    async ({ query, body }, reply) => {
      const user = await ownerOfLink(db, query.token);
      const org = await getOrg(db, user.orgId);
      try {
        await setPassword(db, query.token, body.password);
        return messagePage(
          org,
          'Password saved',
          `Open the Waypost app and sign in to the organization "${org.id}".`,
        );
      } catch (cause) {
        return showAgain(reply, cause, (error) =>
          setPasswordPage(org, { email: user.email, error }),
        );
      }
    },
  );
};
