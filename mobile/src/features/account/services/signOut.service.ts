import { deliverSignOuts, queueSignOut } from '@/data/session/endedTokens.service';
import { changeSession } from '@/data/session/session.service';
import { NO_SESSION, useSession } from '@/data/session/sessionStore';
import { logError } from '@/services/errors/logError';

/** Has the server end a token: now, or when the phone next reaches it. */
export async function endToken(token: string): Promise<void> {
  const report = (error: unknown): void => logError('sign-out', error);
  await queueSignOut(token).catch(report);
  deliverSignOuts().catch(report);
}

/** Works offline. The account's rows stay on the phone, out of sight until it returns. */
export async function signOut(): Promise<void> {
  const { token } = useSession.getState();
  await changeSession(NO_SESSION);
  if (token) await endToken(token);
}
