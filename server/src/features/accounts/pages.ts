import type { Language } from '@castles/core/models/primitives';
import type { FastifyReply, FastifySchema } from 'fastify';
import { sendMessagePage } from '../../http/page';
import { TEXTS } from './texts';

/** The options of a route that a browser visits. */
export function pageRoute<Schema extends FastifySchema>(
  summary: string,
  schema: Schema,
): { config: { access: 'signIn' }; schema: Schema & { summary: string } } {
  return { config: { access: 'signIn' }, schema: { ...schema, summary } };
}

export const sendExpiredPage = (reply: FastifyReply, language: Language): FastifyReply =>
  sendMessagePage(reply.status(410), language, TEXTS[language].expired);
