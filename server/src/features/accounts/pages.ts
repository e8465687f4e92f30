import { type Language, LANGUAGES } from '@castles/core/models/primitives';
import type { FastifyReply, FastifyRequest, FastifySchema } from 'fastify';
import { html, sendPage } from '../../http/page';
import { TEXTS } from './texts';

/** The options of a route that a browser visits. */
export function pageRoute<Schema extends FastifySchema>(
  summary: string,
  schema: Schema,
): { config: { access: 'signIn' }; schema: Schema & { summary: string } } {
  return { config: { access: 'signIn' }, schema: { ...schema, summary } };
}

/** The language that the address names, or else the browser's own. */
export function languageOf(request: FastifyRequest): Language {
  const { language } = request.query as { language?: unknown };
  const readsCzech = /^(cs|sk)\b/i.test(request.headers['accept-language'] ?? '');
  return LANGUAGES.find((known) => known === language) ?? (readsCzech ? 'cs' : 'en');
}

export function sendMessagePage(
  reply: FastifyReply,
  language: Language,
  { title, message }: { title: string; message: string },
): FastifyReply {
  return sendPage(reply, language, title, html`<p>${message}</p>`);
}

export const sendExpiredPage = (reply: FastifyReply, language: Language): FastifyReply =>
  sendMessagePage(reply.status(410), language, TEXTS[language].expired);
