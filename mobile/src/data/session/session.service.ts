import type { User } from '@castles/core/models/user';
import { type Session, useSession } from './sessionStore';
import { readSession, storedUser, storeSession } from './storedSession';

// Only this file changes who is signed in. Everything else reads `useSession`, or subscribes to it.

let opening: Promise<void> | undefined;

/** Reads the stored session, once. Whatever needs to know the user at start-up awaits this. */
export function openSession(): Promise<void> {
  return (opening ??= readSession().then(
    (session) => useSession.setState(session),
    (error: unknown) => {
      opening = undefined;
      throw error;
    },
  ));
}

/** Stores the session and then shows it. `beforeShown` runs in between, and the session stands even if that fails. */
export async function changeSession(session: Session, beforeShown?: () => Promise<void>): Promise<void> {
  await storeSession(session);
  try {
    await beforeShown?.();
  } finally {
    useSession.setState(session);
  }
}

/** For a session that the server has ended: it stops at once, and is stored after that. `user` stays in view. */
export function stopSession(user: User | null): Promise<void> {
  useSession.setState({ user, token: null });
  return storeSession({ user, token: null });
}

/** Takes the server's newer word on the user, unless someone else has signed in meanwhile. */
export async function updateUser(user: User): Promise<void> {
  if (useSession.getState().user?.id !== user.id) return;
  useSession.setState({ user });
  await storedUser.write(user);
}
