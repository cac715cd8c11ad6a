import { limits } from '@waypost/domain/limits';
import { orgSchema } from '@waypost/domain/people';
import type { Routes } from '../http/routes';
import { changeOrg, orgChangesSchema } from './orgs';

export const orgRoutes: Routes = async (app, { db }) => {
  app.patch(
    '/admin/org',
    {
      config: { access: 'admin' },
      bodyLimit: limits.adminFileBytes,
      schema: {
        summary: 'Set the branding and the history window',
        body: orgChangesSchema,
        response: { 200: orgSchema },
      },
    },
    ({ caller, body }) => changeOrg(db, caller.orgId, body),
  );
};
