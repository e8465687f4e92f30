import {
  getListVersions,
  getOwnList,
  getPublicList,
  getPublicLists,
  mergeOwnList,
} from '@castles/core/api/lists';
import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../../context';
import { notFound } from '../../http/errors';
import { userOf } from '../../http/guard';
import { serve } from '../../http/serve';
import { readListVersions, readOwnList } from './listRows';
import { storeList } from './ownLists';
import { findPublicLists } from './publicLists';

/** Room for a list that is at both of its ceilings. */
const LIST_BODY_LIMIT_BYTES = 1024 * 1024;

export function listsRoutes(api: FastifyInstance, { db, now }: ServerContext): void {
  serve(api, getListVersions, async (request) => ({ lists: await readListVersions(db, userOf(request).id) }));

  serve(api, getOwnList, async (request) => {
    const stored = await readOwnList(db, userOf(request).id, request.params.id);
    if (!stored) throw notFound('list');
    return { ...stored, checkedAt: now().toISOString() };
  });

  serve(
    api,
    mergeOwnList,
    (request) => storeList(db, userOf(request), request.params.id, request.body, now()),
    {
      bodyLimit: LIST_BODY_LIMIT_BYTES,
    },
  );

  serve(api, getPublicLists, (request) => findPublicLists(db, userOf(request).id, request.query));

  serve(api, getPublicList, async (request) => {
    const [list] = (await findPublicLists(db, userOf(request).id, request.params)).lists;
    if (!list) throw notFound('public list');
    return { list };
  });
}
