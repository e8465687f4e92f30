import type { FastifyInstance } from 'fastify';

/**
 * At each interval, repeats `step` for as long as it finds work. Closing the server waits for the step under way.
 * Gives the way to start a round at once.
 */
export function workInBackground(
  api: FastifyInstance,
  { name, everyMs }: { name: string; everyMs: number },
  step: () => Promise<boolean>,
): () => void {
  let isClosing = false;
  let isDue = false;
  let running: Promise<void> | undefined;

  async function work(): Promise<void> {
    while (isDue && !isClosing) {
      isDue = false;
      if (await step()) isDue = true;
    }
  }

  function startRound(): void {
    isDue = true;
    running ??= work()
      .catch((error: unknown) => api.log.error({ err: error }, `${name} failed`))
      .finally(() => (running = undefined));
  }

  const timer = setInterval(startRound, everyMs).unref();
  api.addHook('preClose', async () => {
    isClosing = true;
    clearInterval(timer);
    await running;
  });
  return startRound;
}
