import { setTimeout as sleep } from 'node:timers/promises';
import { type FaultMode, getFault, setFault } from '@castles/core/api/local/fault';
import type { FastifyInstance } from 'fastify';
import { Refusal } from '../http/errors';
import { serve } from '../http/serve';

/** Longer than the 10 s that the app waits. */
const SLOW_MS = 12_000;

/** The switch that makes the API offline, slow or refusing. `/local` routes always answer. */
export function faultSwitch(api: FastifyInstance): void {
  let mode: FaultMode = 'none';

  api.addHook('onRequest', async (request, reply) => {
    if (request.url.startsWith('/local/')) return;
    if (mode === 'offline') reply.hijack().raw.destroy();
    if (mode === 'refusing') throw new Refusal(503, 'unavailable', 'The fault switch is set to refusing');
    if (mode === 'slow') await sleep(SLOW_MS, undefined, { ref: false });
  });

  serve(api, getFault, () => ({ mode }));
  serve(api, setFault, ({ body }) => {
    mode = body.mode;
    return { mode };
  });
}
