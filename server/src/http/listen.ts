import type { FastifyInstance } from 'fastify';

/** Listens until SIGTERM or SIGINT, then finishes the requests under way and closes. */
export async function listenUntilStopped(app: FastifyInstance, host: string, port: number): Promise<string> {
  const address = await app.listen({ host, port });
  for (const signal of ['SIGTERM', 'SIGINT']) process.once(signal, () => void app.close());
  return address;
}
