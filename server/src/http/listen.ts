import type { ServerResponse } from 'node:http';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { OperatorError } from '../operatorError';

/** Less than the 30 s after which most supervisors kill. */
const DRAIN_LIMIT_MS = 25_000;

export const portSetting = z.coerce.number().int().min(0).max(65535).default(8787);

/** Listens until SIGTERM or SIGINT, then finishes the requests under way and closes. */
export async function listenUntilStopped(app: FastifyInstance, host: string, port: number): Promise<string> {
  let underWay = 0;
  app.server.on('request', (_request, response: ServerResponse) => {
    underWay++;
    response.once('close', () => underWay--);
  });

  const address = await app.listen({ host, port }).catch(async (error: NodeJS.ErrnoException) => {
    await app.close();
    throw error.syscall ? new OperatorError(`${error.message}. Set another PORT or host.`) : error;
  });

  function drain(): void {
    const deadline = Date.now() + DRAIN_LIMIT_MS;
    // A kept-alive connection would otherwise hold the server open long after its last reply.
    const watch = setInterval(() => {
      if (underWay === 0 || Date.now() > deadline) app.server.closeAllConnections();
    }, 100);
    void app.close().finally(() => clearInterval(watch));
  }
  for (const signal of ['SIGTERM', 'SIGINT']) process.once(signal, drain);
  return address;
}
