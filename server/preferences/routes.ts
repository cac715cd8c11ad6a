import { ALL_APPS, choiceChangesSchema, preferencesSchema } from '@waypost/domain/preferences';
import { slugSchema } from '@waypost/domain/primitives';
import { z } from 'zod';
import type { Routes } from '../http/routes';
import { changePreferences } from './preferences';

export const preferenceRoutes: Routes = async (app, { db }) => {
  app.patch(
    '/preferences/:appId',
    {
      schema: {
        summary: `Change your own view of one app, or with "${ALL_APPS}" your language`,
        params: z.object({ appId: slugSchema.or(z.literal(ALL_APPS)) }),
        body: choiceChangesSchema,
        response: { 200: preferencesSchema },
      },
    },
    ({ caller, params, body }) => changePreferences(db, caller, params.appId, body),
  );
};
