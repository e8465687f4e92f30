import { deleteMe, getMe } from '@castles/core/api/accounts';
import { callServer } from '@/data/session/callServer';
import type { Owner } from '@/data/session/owner';
import { currentOwner, NO_SESSION, useSession } from '@/data/session/sessionStore';
import { storeSession } from '@/data/session/storedSession';
import { preference } from '@/services/storage/preferences';
import { wipeData } from '@/data/sync/recordKinds';
import { recoveryKey } from './signInKeys';

/** Set while a deletion's outcome is unknown. If its reply was lost, the next 401 means that it went through. */
export const deletionAskedFor = preference<Owner>('session.deletionAskedFor');

export async function forgetAccount(owner: Owner): Promise<void> {
  // First, so that a sync under way writes nothing more for this owner.
  if (currentOwner() === owner) useSession.setState(NO_SESSION);
  await wipeData(owner);
  await recoveryKey.clear();
  await storeSession(useSession.getState());
  await deletionAskedFor.clear();
}

/** Deletes the account on the server, and then all that the phone holds of it. */
export async function deleteAccount(): Promise<void> {
  const owner = currentOwner();
  // A token that is dead already deletes nothing, and its 401 must not pass for a deletion.
  await callServer(getMe, {});
  await deletionAskedFor.write(owner);
  await callServer(deleteMe, {});
  await forgetAccount(owner);
}
