import { getMe, updateMe } from '@castles/core/api/accounts';
import { callServer } from '@/data/session/callServer';
import { updateUser } from '@/data/session/session.service';

export async function refreshProfile(): Promise<void> {
  await updateUser((await callServer(getMe, {})).user);
}

export async function changeDisplayName(displayName: string): Promise<void> {
  await updateUser((await callServer(updateMe, { body: { displayName } })).user);
}
