import type { FastifyReply } from 'fastify';
import { languageOf, sendMessagePage } from './page';

const TEXTS = {
  en: {
    unavailable: {
      title: 'We cannot do this just now',
      message: 'Our server is not available. Wait a moment, then reload this page.',
    },
    rateLimited: {
      title: 'Too many attempts',
      message: 'Wait a few minutes, then reload this page.',
    },
    refused: {
      title: 'This page cannot be opened',
      message: 'Its address is wrong or incomplete. Go back to where you started and try again.',
    },
  },
  cs: {
    unavailable: {
      title: 'Teď to bohužel nejde',
      message: 'Náš server není dostupný. Chvíli počkejte a pak stránku načtěte znovu.',
    },
    rateLimited: {
      title: 'Příliš mnoho pokusů',
      message: 'Počkejte několik minut a pak stránku načtěte znovu.',
    },
    refused: {
      title: 'Stránku nelze otevřít',
      message: 'Její adresa je chybná nebo neúplná. Vraťte se na začátek a zkuste to znovu.',
    },
  },
};

/** What a person sees in place of an error's JSON. */
export function sendErrorPage(reply: FastifyReply): FastifyReply {
  const language = languageOf(reply.request);
  const { unavailable, rateLimited, refused } = TEXTS[language];
  if (reply.statusCode >= 500) return sendMessagePage(reply, language, unavailable);
  return sendMessagePage(reply, language, reply.statusCode === 429 ? rateLimited : refused);
}
