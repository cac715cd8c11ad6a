import { limits } from '@waypost/domain/limits';
import { userSchema } from '@waypost/domain/people';
import { z } from 'zod';
import type { Caller } from '../auth/callers';
import { createPasswordLink } from '../auth/passwords';
import { revokeTokens } from '../auth/sessions';
import { uuidParams, type Routes } from '../http/routes';
import { sheetBodySchema } from '../sheets/readSheet';
import { importPeople, importResultSchema } from './importPeople';
import {
  changeUser,
  invitationSchema,
  inviteUser,
  newUserSchema,
  userChangesSchema,
} from './people';
import { getUser, listUsers } from './queries';

const config = { access: 'admin' } as const;

export const peopleRoutes: Routes = async (app, context) => {
  const { db } = context;

  function userNamedBy({ caller, params }: { caller: Caller; params: { id: string } }) {
    return getUser(db, { orgId: caller.orgId, id: params.id });
  }

  app.get(
    '/me',
    { schema: { summary: 'Who the token belongs to', response: { 200: userSchema } } },
    ({ caller }) => getUser(db, { orgId: caller.orgId, id: caller.id }),
  );

  app.get(
    '/admin/users',
    {
      config,
      schema: {
        summary: 'List people',
        response: { 200: z.object({ users: z.array(userSchema) }) },
      },
    },
    async ({ caller }) => ({ users: await listUsers(db, caller.orgId) }),
  );

  app.post(
    '/admin/users',
    {
      config,
      schema: {
        summary: 'Invite a person',
        body: newUserSchema,
        response: { 200: invitationSchema },
      },
    },
    ({ caller, body }) => inviteUser(context, caller.orgId, body),
  );

  app.post(
    '/admin/users/import',
    {
      config,
      bodyLimit: limits.adminFileBytes,
      schema: {
        summary: 'Add or update people from a CSV with the columns email, name and role',
        consumes: ['text/csv'],
        body: sheetBodySchema,
        response: { 200: importResultSchema },
      },
    },
    ({ caller, body }) => importPeople(context, caller.orgId, body),
  );

  app.patch(
    '/admin/users/:id',
    {
      config,
      schema: {
        summary: 'Rename, disable or enable a person, or change their role',
        params: uuidParams,
        body: userChangesSchema,
        response: { 200: userSchema },
      },
    },
    async (request) => changeUser(db, await userNamedBy(request), request.body),
  );

  app.post(
    '/admin/users/:id/password-link',
    {
      config,
      schema: {
        summary: 'Make a new password link',
        params: uuidParams,
        response: { 200: invitationSchema },
      },
    },
    async (request) => {
      const user = await userNamedBy(request);
      return { user, passwordLink: await createPasswordLink(context, user.id) };
    },
  );

  app.delete(
    '/admin/users/:id/tokens',
    {
      config,
      schema: {
        summary: "End a person's sessions and API tokens",
        params: uuidParams,
        response: { 200: userSchema },
      },
    },
    async (request) => {
      const user = await userNamedBy(request);
      await revokeTokens(db, user.id);
      return user;
    },
  );
};
