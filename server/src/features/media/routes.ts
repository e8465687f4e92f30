import { may } from '@castles/core/access';
import {
  deleteVisitPhoto,
  getAlbum,
  getVisitPhoto,
  PHOTO_LIMITS,
  putVisitPhoto,
} from '@castles/core/api/media';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { ServerContext } from '../../context';
import { notFound } from '../../http/errors';
import { demand, userOf } from '../../http/guard';
import { serve } from '../../http/serve';
import { entitlementHistory } from '../billing/periods';
import { cleanJpeg } from './cleanJpeg';
import { readAlbum, readJpeg, readRevision, remoteKeyOf } from './queries';
import { removePhoto, storePhoto } from './service';

export function mediaRoutes(api: FastifyInstance, { db, now }: ServerContext): void {
  api.addContentTypeParser('image/jpeg', { parseAs: 'buffer' }, (_request, body, done) => done(null, body));

  /** Runs before the body is read. A photo that was added while entitled is accepted after a lapse. */
  async function demandPremium(request: FastifyRequest): Promise<void> {
    if (may(request.audience, 'visitPhotos')) return;
    const addedAt = putVisitPhoto.query.safeParse(request.query).data?.addedAt;
    if (addedAt && (await entitlementHistory(db, userOf(request).id))(new Date(addedAt))) return;
    demand(request, 'visitPhotos');
  }

  serve(
    api,
    putVisitPhoto,
    async (request) => {
      const id = request.params.visitPhotoId.toLowerCase();
      const { visitId, addedAt } = request.query;
      await storePhoto(db, {
        userId: userOf(request).id,
        id,
        visitId,
        addedAt: addedAt ? new Date(addedAt) : now(),
        jpeg: await cleanJpeg(request.body),
      });
      return { remoteKey: remoteKeyOf(id) };
    },
    { bodyLimit: PHOTO_LIMITS.bytes, onRequest: demandPremium },
  );

  const { path, access, summary, params } = getVisitPhoto;
  api.get<{ Params: { visitPhotoId: string } }>(
    path,
    { config: { access }, schema: { summary, params } },
    async (request, reply) => {
      const jpeg = await readJpeg(db, userOf(request).id, request.params.visitPhotoId);
      if (!jpeg) throw notFound('photo');
      return reply.type('image/jpeg').send(jpeg);
    },
  );

  serve(api, deleteVisitPhoto, (request) => removePhoto(db, userOf(request).id, request.params.visitPhotoId));

  serve(api, getAlbum, async (request) => {
    const userId = userOf(request).id;
    // Read first: a change that the album then shows already is merely listed once more.
    const revision = await readRevision(db, userId);
    return { revision, album: revision === request.query.revision ? null : await readAlbum(db, userId) };
  });
}
