import { onAppEvent } from '@/services/appEvents';
import { onForeground } from '@/services/lifecycle/foreground';
import { onReconnect } from '@/services/network/connection';
import { useSession } from '@/data/session/sessionStore';
import { openSession, stopSession } from '@/data/session/session.service';
import { deletionAskedFor, forgetAccount } from './deleteAccount.service';
import { adoptGuestData } from '@/data/sync/recordKinds';
import { refreshProfile } from './profile.service';
import { requestSignIn } from '@/data/session/requestSignIn.service';

async function handleRefusal(refused: string): Promise<void> {
  const deleted = await deletionAskedFor.read();
  const { user, token } = useSession.getState();
  if (!user || token !== refused) return;
  if (deleted === user.id) return forgetAccount(user.id);
  const stopped = stopSession(user);
  void requestSignIn();
  await stopped;
}

/** Brings a name that was changed on another device, and settles a deletion that never got its reply. */
async function checkAccount(): Promise<void> {
  if (!useSession.getState().token) return;
  const wasInDoubt = await deletionAskedFor.read();
  await refreshProfile();
  if (wasInDoubt) await deletionAskedFor.clear();
}

// Each of these steps runs again at the next start, so a failure needs no word to the user.
const quietly = (step: Promise<void>): Promise<void> => step.catch(() => undefined);

export async function startAccount(): Promise<void> {
  await openSession();
  const { user } = useSession.getState();
  if (user) await quietly(adoptGuestData(user.id));

  const check = (): void => void quietly(checkAccount());
  onAppEvent('tokenRefused', ({ token }) => void quietly(handleRefusal(token)));
  onForeground(check);
  onReconnect(check);
  check();
}
