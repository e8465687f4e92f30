import { deliverSignOuts } from '@/data/session/endedTokens.service';
import { requestSignIn } from '@/data/session/requestSignIn.service';
import { openSession, stopSession } from '@/data/session/session.service';
import { currentOwner, useSession } from '@/data/session/sessionStore';
import { adoptGuestData } from '@/data/sync/recordKinds';
import { onAppEvent } from '@/services/appEvents';
import { logError } from '@/services/errors/logError';
import { onForeground } from '@/services/lifecycle/foreground';
import { onReconnect } from '@/services/network/connection';
import { noticeDeletedAccounts } from './deleteAccount.service';
import { refreshProfile } from './profile.service';

async function handleRefusal(refused: string): Promise<void> {
  const { user, token } = useSession.getState();
  if (!user || token !== refused) return;
  await stopSession(user);
  await noticeDeletedAccounts();
  if (currentOwner() === user.id) void requestSignIn();
}

// Each of these steps runs again later, so a failure needs no word to the user.
const logFailure = (where: string, step: Promise<void>): Promise<void> =>
  step.catch((error: unknown) => logError(where, error));

function catchUpWithServer(): void {
  void logFailure('sign-out', deliverSignOuts());
  void logFailure('check for deleted accounts', noticeDeletedAccounts());
  if (useSession.getState().token) void logFailure('profile', refreshProfile());
}

export async function startAccount(): Promise<void> {
  onAppEvent('tokenRefused', ({ token }) => void logFailure('refused token', handleRefusal(token)));
  await openSession();
  const { user } = useSession.getState();
  if (user) await logFailure('adopting the guest’s records', adoptGuestData(user.id));
  onForeground(catchUpWithServer);
  onReconnect(catchUpWithServer);
  catchUpWithServer();
}
