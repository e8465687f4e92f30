import { finished } from 'node:stream';
import { may } from '@castles/core/access';
import {
  deleteVisitPhoto,
  getAlbum,
  getVisitPhoto,
  PHOTO_LIMITS,
  putVisitPhoto,
} from '@castles/core/api/media';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { ServerContext } from '../../context';
import { notFound, Refusal } from '../../http/errors';
import { demand, userOf } from '../../http/guard';
import { serve } from '../../http/serve';
import { offlineAllowance } from '../billing/offlineAllowance';
import { readAlbum, readJpeg, readRevision, remoteKeyOf } from './queries';
import { removePhoto, storePhoto } from './service';

const RETRY_AFTER_S = 5;

/** Each upload's body is held in memory until it is answered. */
function limitUploadsAtOnce(): (request: FastifyRequest, reply: FastifyReply) => Promise<void> {
  const underWay = new Map<FastifyRequest, string>();
  return async (request, reply) => {
    const { id } = userOf(request);
    if ([...underWay.values()].filter((userId) => userId === id).length >= PHOTO_LIMITS.uploadsAtOnce) {
      const message = `An account may send at most ${PHOTO_LIMITS.uploadsAtOnce} photos at once`;
      throw new Refusal(429, 'rate_limited', message, RETRY_AFTER_S);
    }
    underWay.set(request, id);
    finished(reply.raw, () => underWay.delete(request));
  };
}

export function mediaRoutes(api: FastifyInstance, { db, now }: ServerContext): void {
  api.addContentTypeParser('image/jpeg', { parseAs: 'buffer' }, (_request, body, done) => done(null, body));

  /** Runs before the body is read. A photo that was added while entitled is accepted after a lapse. */
  async function demandPremium(request: FastifyRequest): Promise<void> {
    if (may(request.audience, 'visitPhotos')) return;
    const addedAt = putVisitPhoto.query.safeParse(request.query).data?.addedAt;
    if (addedAt && (await offlineAllowance(db, userOf(request).id, now()))(new Date(addedAt))) return;
    demand(request, 'visitPhotos');
  }

  serve(
    api,
    putVisitPhoto,
    async (request) => {
      const id = request.params.visitPhotoId.toLowerCase();
      const { visitId, addedAt } = request.query;
      const photo = { userId: userOf(request).id, id, visitId, addedAt: addedAt ? new Date(addedAt) : now() };
      await storePhoto(db, photo, request.body);
      return { remoteKey: remoteKeyOf(id) };
    },
    { bodyLimit: PHOTO_LIMITS.bytes, onRequest: [demandPremium, limitUploadsAtOnce()] },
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
