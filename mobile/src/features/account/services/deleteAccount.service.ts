import { deleteMe } from '@castles/core/api/accounts';
import i18next from 'i18next';
import { callServer } from '@/data/session/callServer';
import type { Owner } from '@/data/session/owner';
import { stopSession } from '@/data/session/session.service';
import { currentOwner, useSession } from '@/data/session/sessionStore';
import { forgetDeletedAccounts } from '@/data/session/deletedAccounts';
import { adoptGuestData, storedOwners, wipeOwner } from '@/data/sync/recordKinds';
import { phoneDatabase } from '@/services/database/phoneDatabase';
import { logError } from '@/services/errors/logError';
import { askToConfirm } from '@/services/feedback/dialogs';

/** Comes before the wipe, so that a sync under way writes nothing more for this owner. */
async function leaveAccount(owner: Owner): Promise<void> {
  if (currentOwner() === owner) await stopSession(null);
}

/** Never fails: without an answer nothing is wiped, and the next check asks again. */
async function wipeIfDeleted(owners: Owner[]): Promise<Owner[]> {
  try {
    return await forgetDeletedAccounts({ db: phoneDatabase, call: callServer }, owners, leaveAccount);
  } catch (error) {
    logError('check for deleted accounts', error);
    return [];
  }
}

/** Wipes the accounts on this phone that were deleted elsewhere, and says so. One with a token finds out by a 401. */
export async function noticeDeletedAccounts(): Promise<void> {
  const { user, token } = useSession.getState();
  const others = (await storedOwners(phoneDatabase)).filter((owner) => owner !== user?.id);
  const wiped = await wipeIfDeleted(user && !token ? [user.id, ...others] : others);
  if (wiped.length === 0) return;
  const stillHere = useSession.getState().user;
  if (stillHere) await adoptGuestData(stillHere.id);
  void askToConfirm({
    title: i18next.t(stillHere ? 'account:deleted.earlierTitle' : 'account:deleted.title'),
    message: i18next.t('account:deleted.message'),
    confirmLabel: i18next.t('account:deleted.understood'),
    cancelLabel: null,
  });
}

/** Deletes the account on the server, and then all that the phone holds of it. */
export async function deleteAccount(): Promise<void> {
  const owner = currentOwner();
  try {
    await callServer(deleteMe, {});
  } catch (error) {
    // Either the request or its reply may have been lost, and only the server knows which.
    if ((await wipeIfDeleted([owner])).length > 0) return;
    throw error;
  }
  await leaveAccount(owner);
  await wipeOwner(phoneDatabase, owner);
}
