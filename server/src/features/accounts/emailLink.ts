import { requestEmailLink } from '@castles/core/api/accounts';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { Refusal } from '../../http/errors';
import { html, languageOf, sendPage } from '../../http/page';
import { clientOf, rateLimiter } from '../../http/rateLimits';
import { serve } from '../../http/serve';
import { pageRoute, sendExpiredPage } from './pages';
import type { AccountsContext } from './parts';
import { checkRedirect, type ProofRequest, issueProof, readProof } from './proofs';
import { TEXTS } from './texts';

const LINK_PATH = '/auth/link';

export const codeSchema = z.object({ code: z.string().default('') });

export type LinkRequest = ProofRequest & { purpose: 'signIn' | 'deletion' };

/** Mails a link to the page at `path`, with a code that proves the address. */
export type MailLink = (
  request: FastifyRequest,
  email: string,
  asked: LinkRequest,
  path: string,
) => Promise<void>;

/** The answer is the same whether or not the address has an account. */
export function linkMailer(context: AccountsContext): MailLink {
  const { limits, publicUrl, sendMail } = context.accounts;
  const countForClient = rateLimiter(context, 'mailPerClient', limits.mailPerClient);
  const countForRecipient = rateLimiter(context, 'mailPerRecipient', limits.mailPerRecipient);

  return async (request, email, asked, path) => {
    await countForClient(clientOf(request));
    // eva+1@ and eva+2@ are one person's mailbox.
    await countForRecipient(email.replace(/\+[^@]*/, ''));
    const code = await issueProof(
      context,
      { provider: 'email', subject: email, email, isEmailProved: true },
      asked,
    );
    const link = `${publicUrl(request)}${path}?code=${code}`;
    const { subject, lead, action, closing } = TEXTS[asked.language].mail[asked.purpose];
    const text = [lead, link, closing].join('\n\n');
    const body = html`<p>${lead}</p>
      <p><a href="${link}">${action}</a></p>
      <p>${closing}</p>`;
    await sendMail({ to: email, subject, text, html: body.source, link }).catch((err: unknown) => {
      if (err instanceof Refusal) throw err;
      request.log.error({ err }, 'mail was not sent');
      throw new Refusal(503, 'mail_failed', 'The mail could not be sent');
    });
  };
}

export function emailLinkRoutes(api: FastifyInstance, context: AccountsContext, mailLink: MailLink): void {
  serve(api, requestEmailLink, (request) => {
    const { email, challenge, language } = request.body;
    const redirectUri = checkRedirect(request.body.redirectUri, context.accounts.publicUrl(request));
    return mailLink(request, email, { purpose: 'signIn', challenge, redirectUri, language }, LINK_PATH);
  });

  // Mail programs make no link of an app's own scheme, so the mail leads here and this page leads to the app.
  api
    .withTypeProvider<ZodTypeProvider>()
    .get(
      LINK_PATH,
      pageRoute('The page behind a mailed link; opening it spends nothing', { querystring: codeSchema }),
      async (request, reply) => {
        const { code } = request.query;
        const proof = await readProof(context, code, 'signIn');
        if (!proof?.redirectUri) return sendExpiredPage(reply, languageOf(request));
        const { title, message, action } = TEXTS[proof.language].linkPage;
        const target = `${proof.redirectUri}?provider=${proof.provider}&code=${code}`;
        return sendPage(
          reply,
          proof.language,
          title,
          html`<p>${message}</p>
            <a class="button primary" href="${target}">${action}</a>`,
        );
      },
    );
}
