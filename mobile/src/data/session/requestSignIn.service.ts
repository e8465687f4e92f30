import { Route } from '@/constants/routes';
import { goTo, useMover } from '@/services/navigation/goTo';
import { useSession } from './sessionStore';

const waiting: ((isSignedIn: boolean) => void)[] = [];

function openOnceReady(): void {
  if (useMover.getState().mover) return goTo(Route.SignIn);
  const stop = useMover.subscribe(() => {
    stop();
    goTo(Route.SignIn);
  });
}

/** Opens Sign-in unless someone is signed in. Tells, once it has closed, whether someone now is. */
export async function requestSignIn(): Promise<boolean> {
  if (useSession.getState().token) return true;
  return new Promise((resolve) => {
    waiting.push(resolve);
    openOnceReady();
  });
}

export function reportSignInClosed(): void {
  for (const resolve of waiting.splice(0)) resolve(Boolean(useSession.getState().token));
}
