import { z } from 'zod';
import { blockedUserSchema, reportSchema } from '../models/report';
import type { Endpoint } from './endpoint';

/** The code of a 400 for public text that the word filter stops. */
export const OFFENSIVE_TEXT = 'offensive_text';

export const createReport = {
  method: 'POST',
  path: '/reports',
  summary: 'Report an entry or a public list to the curator. The caller no longer sees it',
  access: 'reportContent',
  body: reportSchema,
} satisfies Endpoint;

export const getBlocks = {
  method: 'GET',
  path: '/blocks',
  summary: 'The people whom the caller has blocked, latest first',
  access: 'reportContent',
  reply: z.object({ users: z.array(blockedUserSchema) }),
} satisfies Endpoint;

export const blockUser = {
  method: 'PUT',
  path: '/blocks/:userId',
  summary: "Stop seeing someone's entries and lists",
  access: 'reportContent',
  params: z.object({ userId: z.uuid() }),
} satisfies Endpoint;

export const unblockUser = {
  ...blockUser,
  method: 'DELETE',
  summary: "See someone's entries and lists again",
} satisfies Endpoint;
