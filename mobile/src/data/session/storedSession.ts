import type { User } from '@castles/core/models/user';
import { logError } from '@/services/errors/logError';
import { preference } from '@/services/storage/preferences';
import { secret } from '@/services/storage/secrets';
import type { Session } from './sessionStore';

/** Also the first-run marker: a reinstall removes it, while iOS keeps the token. */
export const storedUser = preference<User>('session.user');

/** It names its user, so that a crash between the two writes cannot pair it with another's data. */
const storedToken = secret<{ userId: string; token: string }>('session.token');

export async function readSession(): Promise<Session> {
  const user = await storedUser.read();
  try {
    const held = await storedToken.read();
    if (held && held.userId === user?.id) return { user, token: held.token };
    if (held) await storedToken.clear();
  } catch (error) {
    // A keystore that will not open costs a new sign-in, and must not keep the diary shut.
    logError('reading the token', error);
  }
  return { user, token: null };
}

export async function storeSession({ user, token }: Session): Promise<void> {
  await (user && token ? storedToken.write({ userId: user.id, token }) : storedToken.clear());
  await (user ? storedUser.write(user) : storedUser.clear());
}
