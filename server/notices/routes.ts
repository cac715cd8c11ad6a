import { titleSchema } from '@waypost/domain/primitives';
import { z } from 'zod';
import { openEventStream } from '../http/eventStream';
import type { Routes } from '../http/routes';
import { openStreams } from './streams';

export const pushRoutes: Routes = async (app, { db, url }) => {
  const streams = await openStreams(url);
  app.addHook('preClose', async () => streams.close());

  app.post(
    '/push',
    {
      compress: false,
      schema: {
        summary: "Register a phone's push token, and stream `ready`, then `notice {id}` events",
        body: z.object({ token: titleSchema }),
      },
    },
    async ({ caller, body }, reply) => {
      await db
        .updateTable('users')
        .set({ pushToken: body.token })
        .where('id', '=', caller.id)
        .where('pushToken', 'is distinct from', body.token)
        .execute();
      const stream = openEventStream(reply);
      streams.add(caller.id, stream);
      stream.send('ready', {});
      return reply;
    },
  );
};
