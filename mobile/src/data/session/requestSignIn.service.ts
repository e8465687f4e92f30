import { Route } from '@/constants/routes';
import { goTo, useMover } from '@/services/navigation/goTo';
import { dropIntent } from './intents.service';
import { useSession } from './sessionStore';

const waiting: ((isSignedIn: boolean) => void)[] = [];

export function openSignIn(): void {
  if (useMover.getState().mover) return goTo(Route.SignIn);
  const stop = useMover.subscribe(() => {
    stop();
    goTo(Route.SignIn);
  });
}

/** Opens Sign-in unless someone is signed in. Tells, once it has closed, whether someone now is. */
export async function requestSignIn(): Promise<boolean> {
  if (useSession.getState().token) return true;
  // This sign-in has a reason of its own, so one that was left unfinished must not carry on after it.
  dropIntent('account');
  return new Promise((resolve) => {
    waiting.push(resolve);
    openSignIn();
  });
}

export function reportSignInClosed(): void {
  const isSignedIn = useSession.getState().token !== null;
  if (!isSignedIn) dropIntent('account');
  for (const resolve of waiting.splice(0)) resolve(isSignedIn);
}
