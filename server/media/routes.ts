import { uuidSchema } from '@waypost/domain/primitives';
import { uploadedSchema } from '@waypost/domain/submissions';
import { z } from 'zod';
import type { Caller } from '../auth/callers';
import { notFound } from '../http/errors';
import type { Routes } from '../http/routes';
import { submissionsReadableBy } from '../submissions/queries';
import { thumbnailOf } from './resize';
import { checkPhotoSize, storeUpload } from './upload';

const params = z.object({ photoId: uuidSchema });

export const mediaRoutes: Routes = async (app, context) => {
  const { db, catalogs, media } = context;

  // The body is left unread for the route to stream. Its bytes say what it is, not its header.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', (_request, _body, done) => done(null));

  app.put(
    '/media/:photoId',
    {
      schema: {
        summary: 'Upload a JPEG or PNG. Safe to send again.',
        params,
        response: { 200: uploadedSchema },
      },
    },
    async (request) => {
      checkPhotoSize(Number(request.headers['content-length']));
      // A refusal must leave the connection open, and drain it, or the sender would never hear why.
      const body = request.raw.iterator({ destroyOnReturn: false });
      return storeUpload(context, request.caller, request.params.photoId, body).finally(() =>
        request.raw.resume(),
      );
    },
  );

  async function isInReadableSubmission(caller: Caller, mediaId: string): Promise<boolean> {
    const naming = db
      .selectFrom('submissionMedia')
      .select('submissionId')
      .where((match) => match.and({ orgId: caller.orgId, mediaId }));
    const readable = submissionsReadableBy(db, caller, await catalogs.of(caller));
    return (await readable.select('id').where('id', 'in', naming).execute()).length > 0;
  }

  app.get(
    '/media/:photoId',
    {
      schema: {
        summary: 'Get a photo, or with `edge` a JPEG thumbnail of it',
        params,
        querystring: z.object({ edge: z.coerce.number().int().min(32).max(1024).optional() }),
      },
    },
    async ({ caller, params: { photoId }, query }, reply) => {
      const photo = await db
        .selectFrom('media')
        .selectAll()
        .where((match) => match.and({ orgId: caller.orgId, id: photoId }))
        .executeTakeFirst();
      if (!photo) notFound('photo');
      if (photo.userId !== caller.id && !(await isInReadableSubmission(caller, photoId))) {
        notFound('photo');
      }

      if (query.edge) {
        return reply.type('image/jpeg').send(await thumbnailOf(media, photo.key, query.edge));
      }
      const bytes = await media.open(photo.key);
      return reply.type(photo.contentType).header('content-length', photo.bytes).send(bytes);
    },
  );
};
