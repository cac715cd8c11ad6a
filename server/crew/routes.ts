import { crewSchema } from '@waypost/domain/people';
import type { Routes } from '../http/routes';
import { listCrew } from './contacts';

export const crewRoutes: Routes = async (app, { db }) => {
  app.get(
    '/crew',
    {
      config: { access: 'manager' },
      schema: { summary: "Each person's last contact", response: { 200: crewSchema } },
    },
    async ({ caller }) => ({
      members: await listCrew(db, caller.orgId),
      updatedAt: new Date().toISOString(),
    }),
  );
};
