import { reportMistake } from '@castles/core/api/mistakes';
import { MINUTE_MS } from '@castles/core/durations';
import type { FastifyInstance } from 'fastify';
import { workInBackground } from '../../backgroundWork';
import type { ServerContext } from '../../context';
import { clientOf, rateLimiter } from '../../http/rateLimits';
import { serve } from '../../http/serve';
import type { AccountsParts } from '../accounts/parts';
import { mailNewMistakes } from './openMistakes';
import { saveMistake } from './saveMistake';

/** Guests report too, so the reports that follow a mail wait this long and go together. */
const BETWEEN_MAILS_MS = 30 * MINUTE_MS;

export function mistakesRoutes(
  api: FastifyInstance,
  context: ServerContext & { accounts: AccountsParts },
): void {
  const { db, now } = context;
  const count = rateLimiter(context, 'mistakesPerClient', context.accounts.limits.mistakesPerClient);
  let quietUntil = 0;
  const mail = workInBackground(api, { name: 'mailing mistakes', everyMs: 5 * MINUTE_MS }, async () => {
    const time = now().getTime();
    if (time >= quietUntil && (await mailNewMistakes(db, api.mailCurator)))
      quietUntil = time + BETWEEN_MAILS_MS;
    return false;
  });

  serve(api, reportMistake, async (request) => {
    await count(clientOf(request));
    await saveMistake(db, request.body, now());
    mail();
  });
}
