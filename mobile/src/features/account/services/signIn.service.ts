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
import i18next from 'i18next';
import { callServer } from '@/data/session/callServer';
import { changeSession } from '@/data/session/session.service';
import { useSession } from '@/data/session/sessionStore';
import { adoptGuestData, countUnsent } from '@/data/sync/recordKinds';
import { CallFailure } from '@/services/api/failure';
import { SERVER_URL } from '@/services/api/serverUrl';
import { askToConfirm } from '@/services/feedback/dialogs';
import { noticeDeletedAccounts } from './deleteAccount.service';
import { recoveryKey, type SignInKey, signInKey } from './signInKeys';
import { endToken } from './signOut.service';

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

/** Another account puts the present one's records out of sight. If some are not backed up, the user decides. */
async function mayChangeTo(userId: string): Promise<boolean> {
  const { user } = useSession.getState();
  const count = user && user.id !== userId ? await countUnsent(user.id) : 0;
  if (!user || count === 0) return true;
  return askToConfirm({
    title: i18next.t('account:signOut.unsentTitle', { count }),
    message: i18next.t('account:otherAccount.unsent', { account: user.email ?? user.displayName }),
    confirmLabel: i18next.t('account:otherAccount.anyway'),
    isDestructive: true,
  });
}

let lastUsedCode: string | undefined;

export const hasSignedInWith = (code: string | undefined): boolean =>
  code !== undefined && code === lastUsedCode;

/** Signs in with a code, in place of whoever is signed in. */
export async function switchAccount({ provider, code }: SignInReturn, language: Language): Promise<void> {
  const key = await signInKey(provider).read();
  if (!key) throw new CallFailure('refused', { code: 'other_device' });
  const body = { provider, token: code, verifier: key.verifier, recoveryKey: await recoveryKey.read() };
  const reply = await callServer(createSession, {
    body: { ...body, language, allowRepeat: true },
    token: null,
  });
  const { user, accessToken } = reply;
  await noticeDeletedAccounts();
  if (!(await mayChangeTo(user.id))) return endToken(accessToken);

  const replaced = useSession.getState().token;
  await recoveryKey.write(reply.recoveryKey);
  lastUsedCode = code;
  // If adopting fails, the next start adopts again.
  await changeSession({ user, token: accessToken }, async () => {
    await adoptGuestData(user.id);
    await signInKey(provider).clear();
  });
  if (replaced) await endToken(replaced);
}

let underWay: { code: string; done: Promise<void> } | undefined;

/** Signs in unless someone is. Android delivers a provider's return twice, as the browser's result and as a link. */
export function finishSignIn(returned: SignInReturn, language: Language): Promise<void> {
  if (useSession.getState().token) return Promise.resolve();
  if (underWay?.code !== returned.code) {
    underWay = {
      code: returned.code,
      done: switchAccount(returned, language).finally(() => (underWay = undefined)),
    };
  }
  return underWay.done;
}
