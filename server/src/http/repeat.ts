import type { FastifyInstance } from 'fastify';

/** Runs `work` at intervals, never twice at once, and logs its failures. Gives the way to run it once more. */
export function repeatUntilClosed(
  app: FastifyInstance,
  name: string,
  everyMs: number,
  work: () => Promise<void>,
): () => Promise<void> {
  let running: Promise<void> | undefined;
  const run = (): Promise<void> =>
    (running ??= work()
      .catch((err: unknown) => app.log.warn({ err }, `${name} failed`))
      .finally(() => (running = undefined)));
  const timer = setInterval(() => void run(), everyMs).unref();
  app.addHook('onClose', async () => clearInterval(timer));
  return async () => {
    await running;
    await run();
  };
}
