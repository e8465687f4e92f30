import { deleteSession } from '@castles/core/api/accounts';
import { callServer } from '@/data/session/callServer';
import { NO_SESSION, useSession } from '@/data/session/sessionStore';
import { storeSession } from '@/data/session/storedSession';

/** Works offline. The account's rows stay on the phone, out of sight until it returns. */
export async function signOut(): Promise<void> {
  const { token } = useSession.getState();
  await storeSession(NO_SESSION);
  useSession.setState(NO_SESSION);
  // If this fails, the server keeps the hash of a token that nobody holds.
  if (token) callServer(deleteSession, { token }).catch(() => undefined);
}
