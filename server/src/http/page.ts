import { type Language, LANGUAGES } from '@castles/core/models/primitives';
import type { FastifyReply, FastifyRequest } from 'fastify';

/** Markup that is safe to send. */
export class Html {
  constructor(readonly source: string) {}
}

type Filling = Html | string | false | null | undefined | Filling[];

function sourceOf(filling: Filling): string {
  if (filling instanceof Html) return filling.source;
  if (Array.isArray(filling)) return filling.map(sourceOf).join('');
  return (filling || '').replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** A template in which every value that is not itself `html` stays text. */
export const html = (parts: TemplateStringsArray, ...fillings: Filling[]): Html =>
  new Html(String.raw({ raw: parts }, ...fillings.map(sourceOf)));

const STYLE = new Html(`<style>
body { max-width: 26rem; margin: 0 auto; padding: 32px 16px; color: #111827; font: 1rem/1.5 system-ui, sans-serif; overflow-wrap: anywhere }
h1 { margin: 0; font-size: 1.5rem; line-height: 1.25 }
header, small { color: #6b7280; font-size: .8125rem }
label { display: block; margin-top: 12px; font-size: .8125rem; font-weight: 600 }
input, button, .button { display: block; box-sizing: border-box; width: 100%; margin: 4px 0 12px; padding: 11px 12px; border: 1px solid #e5e7eb; border-radius: 8px; background: #fff; color: #111827; font: inherit }
input { border-color: #6b7280 }
button, .button { font-weight: 600; text-align: center; text-decoration: none; cursor: pointer }
button:active, .button:active { opacity: .7 }
.primary { border-color: #2563eb; background: #2563eb; color: #fff }
.google { border-color: #747775; color: #1f1f1f }
.apple { border-color: #000; color: #000 }
button svg { width: 20px; height: 20px; margin-right: 12px; vertical-align: -3px }
.danger { color: #dc2626 }
.warning { padding: 12px; border-radius: 10px; background: #fef3c7; color: #92400e }
</style>`);

const POLICY = "default-src 'none'; style-src 'unsafe-inline'; frame-ancestors 'none'; base-uri 'none'";

/** Sends one of the server's few web pages. They run no script and cannot be framed. */
export function sendPage(
  reply: FastifyReply,
  language: Language,
  title: string,
  content: Html,
): FastifyReply {
  const page = html`<!doctype html>
    <html lang="${language}">
      <meta charset="utf-8" />
      <meta name="viewport" content="width=device-width, initial-scale=1" />
      <title>${title}</title>
      ${STYLE}
      <header>Castle Visit Tracker</header>
      <main>
        <h1>${title}</h1>
        ${content}
      </main>
    </html>`;
  return reply.type('text/html; charset=utf-8').header('content-security-policy', POLICY).send(page.source);
}

/** The language that the address names, or else the browser's own. */
export function languageOf(request: FastifyRequest): Language {
  const { language } = (request.query ?? {}) as { language?: unknown };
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

/** Whether a browser is showing the reply to a person. */
export const wantsPage = (request: FastifyRequest): boolean =>
  Boolean(request.headers.accept?.includes('text/html'));
