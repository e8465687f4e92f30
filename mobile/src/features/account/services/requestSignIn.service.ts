import { Route } from '../../../constants/routes';
import { goTo } from '../../../services/navigation/goTo';
import { useSession } from '../../../services/session/sessionStore';

/** Opens Sign-in unless someone is signed in. Tells, once it has closed, whether someone now is. */
export async function requestSignIn(): Promise<boolean> {
  if (useSession.getState().token) return true;
  goTo(Route.SignIn);
  return false;
}
