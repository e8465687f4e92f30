import { challengeSchema, providerStartPath } from '@castles/core/api/accounts';
import { pathOf } from '@castles/core/api/endpoint';
import { LANGUAGES } from '@castles/core/models/primitives';
import { BROWSER_PROVIDERS, type BrowserProvider } from '@castles/core/models/user';
import { and, eq, gt } from 'drizzle-orm';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { handoffs } from '../../db/schema/accounts';
import { languageOf } from '../../http/page';
import { hashOf, newToken } from '../../tokens';
import { pageRoute, sendExpiredPage } from './pages';
import type { AccountsContext } from './parts';
import { checkRedirect, type ProofRequest, expiryFrom, issueProof } from './proofs';

/** Google's and Apple's words for a user who backed out. */
const CANCELLED = ['access_denied', 'user_cancelled_authorize'];

const startSchema = z.object({
  redirect_uri: z.string(),
  code_challenge: challengeSchema,
  state: z.string().regex(/^[\w.~-]{1,128}$/),
  language: z.enum(LANGUAGES).default('en'),
});

const answerSchema = z
  .object({ state: z.string(), code: z.string(), error: z.string(), user: z.string() })
  .partial();

export const callbackPath = (provider: BrowserProvider): string => `/auth/${provider}/callback`;

/** Sends the browser to a provider's page. It comes back to `redirectUri` with a proof's code. */
export async function handOff(
  { db, now, accounts }: AccountsContext,
  reply: FastifyReply,
  provider: BrowserProvider,
  asked: ProofRequest & { appState?: string },
): Promise<FastifyReply> {
  const [state, nonce] = [newToken(), newToken()];
  await db
    .insert(handoffs)
    .values({ ...asked, stateHash: hashOf(state), provider, nonce, expiresAt: expiryFrom(now()) });
  const callbackUrl = accounts.publicUrl(reply.request) + callbackPath(provider);
  return reply.redirect(accounts.providers[provider].authorizeUrl({ callbackUrl, state, nonce }), 303);
}

async function answerCallback(
  context: AccountsContext,
  provider: BrowserProvider,
  request: FastifyRequest,
  reply: FastifyReply,
): Promise<FastifyReply> {
  const { db, now, accounts } = context;
  const { state = '', code, error, user } = answerSchema.safeParse(request.body ?? request.query).data ?? {};
  // Deleting the row is what makes the state and the nonce single-use.
  const [handoff] = await db
    .delete(handoffs)
    .where(
      and(
        eq(handoffs.stateHash, hashOf(state)),
        eq(handoffs.provider, provider),
        gt(handoffs.expiresAt, now()),
      ),
    )
    .returning();
  if (!handoff) return sendExpiredPage(reply, languageOf(request));

  const { nonce, appState, purpose, challenge, redirectUri, language } = handoff;
  const sendBack = (outcome: { code: string } | { error: string }): FastifyReply =>
    reply.redirect(
      redirectUri + pathOf({ path: '' }, { query: { provider, state: appState, ...outcome } }),
      303,
    );
  if (!code) return sendBack({ error: CANCELLED.includes(error ?? '') ? 'access_denied' : 'server_error' });

  const callbackUrl = accounts.publicUrl(request) + callbackPath(provider);
  const identity = await accounts.providers[provider]
    .identify({ code, callbackUrl, nonce, user })
    .catch((err: unknown) => request.log.warn({ err }, `${provider} did not confirm a sign-in`));
  if (!identity) return sendBack({ error: 'server_error' });
  return sendBack({
    code: await issueProof(context, identity, { purpose, challenge, redirectUri, language }),
  });
}

/** Google refuses an app's own scheme on Android and Apple posts a form, so both return through here. */
export function handoffRoutes(api: FastifyInstance, context: AccountsContext): void {
  for (const provider of BROWSER_PROVIDERS) {
    api
      .withTypeProvider<ZodTypeProvider>()
      .get(
        providerStartPath(provider),
        pageRoute('Send the browser to the provider', { querystring: startSchema }),
        (request, reply) =>
          handOff(context, reply, provider, {
            purpose: 'signIn',
            challenge: request.query.code_challenge,
            redirectUri: checkRedirect(request.query.redirect_uri, context.accounts.publicUrl(request)),
            language: request.query.language,
            appState: request.query.state,
          }),
      );
    api.route({
      ...pageRoute('Take the provider’s answer, and send the browser back with a code for /auth/session', {}),
      method: ['GET', 'POST'],
      url: callbackPath(provider),
      handler: (request, reply) => answerCallback(context, provider, request, reply),
    });
  }
}
