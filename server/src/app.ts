import { join } from 'node:path';
import { getHealth } from '@castles/core/api/health';
import { sql } from 'drizzle-orm';
import Fastify, { type FastifyInstance, type FastifyServerOptions } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import type { ServerContext } from './context';
import type { AccountsParts } from './features/accounts/parts';
import { accountsRoutes } from './features/accounts/routes';
import { type BillingParts, billingRoutes } from './features/billing/routes';
import { catalogueRoutes } from './features/catalogue/routes';
import { keepDeletionLog } from './features/deletions/deletionLog';
import { eventsRoutes } from './features/events/routes';
import { guestbookRoutes } from './features/guestbook/routes';
import { listsRoutes } from './features/lists/routes';
import { mediaRoutes } from './features/media/routes';
import { mistakesRoutes } from './features/mistakes/routes';
import { moderationRoutes } from './features/moderation/routes';
import { monumentRoutes } from './features/monument/routes';
import { type PhotosParts, photosRoutes } from './features/photos/routes';
import { tripFactsRoutes } from './features/tripFacts/routes';
import { syncRoutes } from './features/sync/routes';
import { BODY_LIMITS, limitBodies } from './http/bodyLimits';
import { answerError } from './http/errors';
import { guardRoutes } from './http/guard';
import { serveOpenApi } from './http/openApi';
import { servePreview } from './http/preview';
import { limitWrites } from './http/rateLimits';
import { addSecurityHeaders } from './http/securityHeaders';
import { serve } from './http/serve';

/** Enough for a photo on a weak signal. */
const RECEIVE_LIMIT_MS = 120_000;

/** What differs between production, local mode and tests. */
export interface ServerParts extends ServerContext {
  accounts: AccountsParts;
  billing: BillingParts;
  photos: PhotosParts;
  fastify?: Pick<FastifyServerOptions, 'logger' | 'trustProxy'>;
  previewDir?: string;
  /** Where the deletion log is kept. A database in memory needs none. */
  dataDir?: string;
  /** Adds hooks and routes ahead of the API's own. */
  extend?: (api: FastifyInstance) => void;
}

/** The whole server, not yet listening. */
export async function buildServer(parts: ServerParts): Promise<FastifyInstance> {
  const app = Fastify({
    bodyLimit: BODY_LIMITS.bytes,
    requestTimeout: RECEIVE_LIMIT_MS,
    // A request that arrives on an open connection during shutdown is served like any other.
    return503OnClosing: false,
    // Closing waits for background work, and has a time limit of its own.
    pluginTimeout: 0,
    frameworkErrors: answerError,
    ...parts.fastify,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(answerError);
  app.decorate('mailCurator', (mail) =>
    parts.accounts.sendMail({ ...mail, to: parts.accounts.curatorEmail }),
  );

  if (parts.dataDir) await keepDeletionLog(app, parts, join(parts.dataDir, 'deletions'));
  addSecurityHeaders(app);
  await serveOpenApi(app);

  await app.register(async (api) => {
    guardRoutes(api, parts);
    limitWrites(api, parts, parts.accounts.limits.writes);
    await limitBodies(api);
    parts.extend?.(api);
    serve(api, getHealth, async () => {
      await parts.db.execute(sql`select 1`);
      return { status: 'ok' as const };
    });
    // Each feature is a plugin of its own, so that its body parsers and hooks stay its own.
    for (const routes of [
      accountsRoutes,
      billingRoutes,
      catalogueRoutes,
      eventsRoutes,
      guestbookRoutes,
      listsRoutes,
      mediaRoutes,
      mistakesRoutes,
      moderationRoutes,
      monumentRoutes,
      photosRoutes,
      syncRoutes,
      tripFactsRoutes,
    ]) {
      await api.register(async (feature) => routes(feature, parts));
    }
  });

  await servePreview(app, parts.previewDir);
  return app;
}
