import {
  createSession,
  providerStartPath,
  requestEmailLink,
  SIGN_IN_RETURN_PATH,
} from '@castles/core/api/accounts';
import type { Language } from '@castles/core/models/primitives';
import type { BrowserProvider, Provider } from '@castles/core/models/user';
import { AuthRequest, makeRedirectUri } from 'expo-auth-session';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { callServer } from '@/data/session/callServer';
import { CallFailure } from '@/services/api/failure';
import { SERVER_URL } from '@/services/api/serverUrl';
import { emitAppEvent } from '@/services/appEvents';
import { useSession } from '@/data/session/sessionStore';
import { storeSession } from '@/data/session/storedSession';
import { adoptGuestData } from '@/data/sync/recordKinds';
import { recoveryKey, type SignInKey, signInKey } from './signInKeys';

// In the browser preview the provider's pop-up ends by loading the app, which hands the result to its opener.
maybeCompleteAuthSession();

/** What a mailed link or a provider's page brings back to the app. */
export interface SignInReturn {
  provider: Provider;
  code: string;
}

function newRequest(language: Language): AuthRequest {
  const redirectUri = makeRedirectUri({ path: SIGN_IN_RETURN_PATH });
  return new AuthRequest({ clientId: 'app', redirectUri, extraParams: { language } });
}

async function keepKeyOf(request: AuthRequest, provider: Provider): Promise<SignInKey> {
  await request.getAuthRequestConfigAsync();
  const key = { verifier: request.codeVerifier!, challenge: request.codeChallenge! };
  await signInKey(provider).write(key);
  return key;
}

export async function sendEmailLink(email: string, language: Language): Promise<void> {
  const request = newRequest(language);
  // One key serves until a link is used, so that an earlier mail works as well as the latest.
  const { challenge } = (await signInKey('email').read()) ?? (await keepKeyOf(request, 'email'));
  const body = { email, challenge, redirectUri: request.redirectUri, language };
  await callServer(requestEmailLink, { body, token: null });
}

/** Shows the provider's page. Gives nothing if the user cancels. */
export async function askProvider(
  provider: BrowserProvider,
  language: Language,
): Promise<SignInReturn | undefined> {
  const request = newRequest(language);
  await keepKeyOf(request, provider);
  const result = await request.promptAsync({
    authorizationEndpoint: SERVER_URL + providerStartPath(provider),
  });
  if (result.type === 'success' && result.params.code) return { provider, code: result.params.code };
  if (!('params' in result) || result.params.error === 'access_denied') return undefined;
  throw new CallFailure('refused', { code: 'provider_failed' });
}

async function exchange({ provider, code }: SignInReturn, language: Language): Promise<void> {
  const key = await signInKey(provider).read();
  if (!key) throw new CallFailure('refused', { code: 'other_device' });
  const body = { provider, token: code, verifier: key.verifier, recoveryKey: await recoveryKey.read() };
  const reply = await callServer(createSession, { body: { ...body, language }, token: null });
  const session = { user: reply.user, token: reply.accessToken };
  await recoveryKey.write(reply.recoveryKey);
  await storeSession(session);
  try {
    await adoptGuestData(session.user.id);
    await signInKey(provider).clear();
  } finally {
    // The code is spent, so the sign-in stands whatever failed; the next start adopts again.
    useSession.setState(session);
    emitAppEvent('visitsChanged', { origin: 'local' });
  }
}

let underWay: { code: string; done: Promise<void> } | undefined;

/** Android delivers a provider's return twice, as the browser's result and as a link, and a code works once. */
export function finishSignIn(returned: SignInReturn, language: Language): Promise<void> {
  if (useSession.getState().token) return Promise.resolve();
  if (underWay?.code !== returned.code) {
    underWay = {
      code: returned.code,
      done: exchange(returned, language).finally(() => (underWay = undefined)),
    };
  }
  return underWay.done;
}
