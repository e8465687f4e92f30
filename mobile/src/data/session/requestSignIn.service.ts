import { Route } from '@/constants/routes';
import { goTo } from '@/services/navigation/goTo';
import { dropIntent } from './intents.service';
import { useSession } from './sessionStore';

const waiting: ((isSignedIn: boolean) => void)[] = [];

/** Opens Sign-in unless someone is signed in. Tells, once it has closed, whether someone now is. */
export async function requestSignIn(): Promise<boolean> {
  if (useSession.getState().token) return true;
  return new Promise((resolve) => {
    waiting.push(resolve);
    goTo(Route.SignIn);
  });
}

export function reportSignInClosed(): void {
  const isSignedIn = useSession.getState().token !== null;
  if (!isSignedIn) dropIntent('account');
  for (const resolve of waiting.splice(0)) resolve(isSignedIn);
}
