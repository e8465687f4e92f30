import type { Language } from '@castles/core/models/primitives';
import { BROWSER_PROVIDERS, emailAddressSchema } from '@castles/core/models/user';
import { PROVIDER_LOGOS } from '@castles/core/providerLogos';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { UserRow } from '../../db/schema/accounts';
import { Refusal } from '../../http/errors';
import { Html, html, languageOf, sendMessagePage, sendPage } from '../../http/page';
import { findAccount } from './accountOf';
import { deleteAccount } from './deletion';
import { codeSchema, type LinkRequest, type MailLink } from './emailLink';
import { handOff } from './handoff';
import { pageRoute, sendExpiredPage } from './pages';
import type { AccountsContext } from './parts';
import { readProof } from './proofs';
import { TEXTS } from './texts';

const PATH = '/delete-account';
const CONFIRM_PATH = `${PATH}/confirm`;

const choiceSchema = z.object({ email: z.string(), provider: z.enum(BROWSER_PROVIDERS) }).partial();

function sendChoice(reply: FastifyReply, language: Language, problem?: string, email?: string): FastifyReply {
  const texts = TEXTS[language].deletion;
  const providers = BROWSER_PROVIDERS.map(
    (provider) =>
      html`<button class="${provider}" name="provider" value="${provider}">
        ${new Html(PROVIDER_LOGOS[provider])}${texts.continueWith[provider]}
      </button>`,
  );
  const action = `${PATH}?language=${language}`;
  const content = html`<p>${texts.what}</p>
    <p>${texts.how}</p>
    ${problem && html`<p class="warning" role="alert">${problem}</p>`}
    <form method="post" action="${action}">
      <label for="email">${texts.email}</label>
      <input id="email" name="email" type="email" autocomplete="email" required value="${email}" />
      <button class="primary">${texts.sendLink}</button>
    </form>
    <form method="post" action="${action}">${providers}</form>`;
  return sendPage(reply, language, texts.title, content);
}

function sendQuestion(reply: FastifyReply, language: Language, user: UserRow, code: string): FastifyReply {
  const texts = TEXTS[language].deletion;
  const content = html`<p><strong>${user.displayName}</strong><br />${user.email}</p>
    <p>${texts.what}</p>
    ${user.entitlementExpiresAt && html`<p class="warning">${texts.subscription}</p>`}
    <form method="post" action="${CONFIRM_PATH}">
      <input type="hidden" name="code" value="${code}" />
      <button class="danger">${texts.confirm}</button>
    </form>`;
  return sendPage(reply, language, texts.question, content);
}

/** Deletion for someone who no longer has the app, as Google Play requires. */
export function deletionPageRoutes(api: FastifyInstance, context: AccountsContext, mailLink: MailLink): void {
  const pages = api.withTypeProvider<ZodTypeProvider>();

  function deletionRequestOf(request: FastifyRequest): LinkRequest {
    const redirectUri = context.accounts.publicUrl(request) + CONFIRM_PATH;
    return { purpose: 'deletion', challenge: null, redirectUri, language: languageOf(request) };
  }

  /** For a code that deletes nothing: it has done so already, as after a double tap, or it has expired. */
  async function sendOutcome(reply: FastifyReply, code: string): Promise<FastifyReply> {
    const used = await readProof(context, code, 'deleted');
    if (!used) return sendExpiredPage(reply, languageOf(reply.request));
    return sendMessagePage(reply, used.language, TEXTS[used.language].deletion.done);
  }

  pages.get(PATH, pageRoute('The web page for deleting an account', {}), (request, reply) =>
    sendChoice(reply, languageOf(request)),
  );

  pages.post(
    PATH,
    pageRoute('Start proving whose account it is', { body: choiceSchema }),
    async (request, reply) => {
      const asked = deletionRequestOf(request);
      const { language } = asked;
      const { provider, email: typed } = request.body;
      if (provider) return handOff(context, reply, provider, asked);
      const { problem, sent } = TEXTS[language].deletion;
      const email = emailAddressSchema.safeParse(typed).data;
      if (!email) return sendChoice(reply.status(400), language, problem.address, typed);
      try {
        await mailLink(request, email, asked, CONFIRM_PATH);
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        const text = error.code === 'mail_refused' ? problem.address : problem.later;
        return sendChoice(reply.status(error.statusCode), language, text, typed);
      }
      return sendMessagePage(reply, language, sent);
    },
  );

  pages.get(
    CONFIRM_PATH,
    pageRoute('Ask once more; opening it deletes nothing', { querystring: codeSchema }),
    async (request, reply) => {
      const { code } = request.query;
      // Back from a provider without an identity.
      if (!code) return reply.redirect(PATH, 303);
      const proof = await readProof(context, code, 'deletion');
      if (!proof) return sendOutcome(reply, code);
      const user = await findAccount(context.db, proof);
      if (user) return sendQuestion(reply, proof.language, user, code);
      return sendChoice(reply, proof.language, TEXTS[proof.language].deletion.problem.noAccount);
    },
  );

  const confirmation = pageRoute('Delete the account', { body: codeSchema });
  pages.post(
    CONFIRM_PATH,
    { ...confirmation, config: { ...confirmation.config, deletes: true } },
    async (request, reply) => {
      const { code } = request.body;
      const proof = await readProof(context, code, 'deletion');
      const user = proof && (await findAccount(context.db, proof));
      // This also spends the proof, and revokes the token that Apple gave with it.
      if (user) await deleteAccount(context, user.id, request.log);
      return sendOutcome(reply, code);
    },
  );
}
