import { z } from 'zod';
import { queryClient } from '@/services/query/queryClient';
import { preference } from '@/services/storage/preferences';
import { logError, MAX_LOGGED_ERRORS, useErrorLog } from './logError';
import { onUncaughtError } from './uncaughtErrors';

const stored = preference<unknown>('error-log');
const logSchema = z.array(
  z.object({ at: z.string(), where: z.string(), description: z.string(), times: z.number() }),
);

/** Logs what nobody caught and what failed on a screen, and keeps the log across restarts. */
export async function keepErrorLog(): Promise<void> {
  onUncaughtError((error) => logError('uncaught', error));
  queryClient.getQueryCache().subscribe((event) => {
    if (event.type === 'updated' && event.action.type === 'error') logError('loading', event.action.error);
  });
  queryClient.getMutationCache().subscribe((event) => {
    if (event.type === 'updated' && event.action.type === 'error') logError('action', event.action.error);
  });

  try {
    const earlier = logSchema.parse((await stored.read()) ?? []);
    useErrorLog.setState(({ errors }) => ({ errors: [...earlier, ...errors].slice(-MAX_LOGGED_ERRORS) }));
  } catch (error) {
    logError('error log', error);
  }
  // Logging a failed write would write again, without end. The log is still in memory.
  const save = (): void => void stored.write(useErrorLog.getState().errors).catch(() => undefined);
  useErrorLog.subscribe(save);
  save();
}
