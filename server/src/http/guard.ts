import {
  type Audience,
  type Capability,
  ignoresAccessToken,
  isPremiumCapability,
  may,
} from '@castles/core/access';
import { audienceOf } from '@castles/core/entitlement';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { ServerContext } from '../context';
import type { UserRow } from '../db/schema/accounts';
import { findUserByToken } from '../features/accounts/sessions';
import { Refusal } from './errors';

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Capability;
  }
  interface FastifyRequest {
    user: UserRow | null;
    audience: Audience;
  }
}

const signInFirst = (): Refusal => new Refusal(401, 'unauthorized', 'Sign in first');

export const accessTokenOf = (request: FastifyRequest): string =>
  request.headers.authorization?.replace(/^Bearer /i, '') ?? '';

/** The caller of a route whose rule admits no guests. */
export function userOf(request: FastifyRequest): UserRow {
  if (!request.user) throw signInFirst();
  return request.user;
}

/** Refuses a caller who lacks a capability. Every route gets this for its own rule. */
export function demand(request: FastifyRequest, capability: Capability): void {
  if (may(request.audience, capability)) return;
  const readsPremium = isPremiumCapability(capability) && request.method === 'GET';
  if (!request.user && !readsPremium) throw signInFirst();
  throw new Refusal(403, 'premium_required', 'This needs Premium');
}

/** Identifies each caller before the body is read, and holds every route to its rule in the access table. */
export function guardRoutes(api: FastifyInstance, { db, now }: ServerContext): void {
  api.decorateRequest('user', null);
  api.decorateRequest('audience', 'guest');

  api.addHook('onRoute', ({ method, url, config }) => {
    if (!config?.access) throw new Error(`${String(method)} ${url} has no access rule`);
  });

  api.addHook('onRequest', async (request, reply) => {
    // Replies differ by caller, so none may be cached unless its route says so.
    void reply.header('cache-control', 'no-store');
    const { authorization } = request.headers;
    const { access } = request.routeOptions.config;
    if (authorization !== undefined && !ignoresAccessToken(access)) {
      request.user = await findUserByToken({ db, now }, accessTokenOf(request));
      if (!request.user) throw new Refusal(401, 'unauthorized', 'The access token is not valid');
      request.audience = audienceOf(request.user, now());
    }
    if (access) demand(request, access);
  });
}
