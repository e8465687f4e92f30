import type { ServerResponse } from 'node:http';
import closeWithGrace from 'close-with-grace';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { OperatorError } from '../operatorError';

/** Both are less than the 30 s after which most supervisors kill. */
const DRAIN_LIMIT_MS = 25_000;
const STOP_LIMIT_MS = 29_000;

export const portSetting = z.coerce.number().int().min(0).max(65535).default(8787);

/** Listens until a signal or an uncaught error. Then it finishes the requests under way, and runs `cleanUp`. */
export async function listenUntilStopped(
  app: FastifyInstance,
  at: { host: string; port: number },
  cleanUp: () => Promise<void>,
): Promise<string> {
  let underWay = 0;
  app.server.on('request', (_request, response: ServerResponse) => {
    underWay++;
    response.once('close', () => underWay--);
  });

  const address = await app.listen(at).catch(async (error: NodeJS.ErrnoException) => {
    await app.close().then(cleanUp);
    throw error.syscall ? new OperatorError(`${error.message}. Set another PORT or host.`) : error;
  });

  closeWithGrace({ delay: STOP_LIMIT_MS, logger: false }, async ({ err }) => {
    if (err) app.log.error({ err }, 'stopping after an uncaught error');
    // Fastify would go on listening until its background work has ended.
    app.server.close();
    const deadline = Date.now() + DRAIN_LIMIT_MS;
    // A kept-alive connection would otherwise hold the server open long after its last reply.
    setInterval(() => {
      if (underWay === 0 || Date.now() > deadline) app.server.closeAllConnections();
    }, 100);
    await app.close().then(cleanUp);
  });
  return address;
}
