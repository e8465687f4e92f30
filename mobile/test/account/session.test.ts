import { mockKeychain } from './nativeParts';
import { createHash, randomUUID } from 'node:crypto';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import * as WebBrowser from 'expo-web-browser';
import { deleteAccount } from '@/features/account/services/deleteAccount.service';
import { refreshProfile } from '@/features/account/services/profile.service';
import { reportSignInClosed, requestSignIn } from '@/data/session/requestSignIn.service';
import { askProvider, finishSignIn, sendEmailLink } from '@/features/account/services/signIn.service';
import { signOut } from '@/features/account/services/signOut.service';
import { startAccount } from '@/features/account/services/startAccount.service';
import { addVisit } from '@/data/visits/visitStore';
import { migrateDatabase } from '@/services/database/migrate';
import { phoneDatabase } from '@/services/database/phoneDatabase';
import { useOpenQuestion } from '@/services/feedback/dialogs';
import { startTranslating } from '@/services/i18n/language';
import { accountTexts } from '@/features/account/locales';
import { setNavigator } from '@/services/navigation/goTo';
import { NO_SESSION, useSession } from '@/data/session/sessionStore';
import { readSession, storeSession } from '@/data/session/storedSession';
import { EVA, REFUSED, responseOf, SESSION, SIGNED_IN, userNamed } from './samples';

/** Replies by "METHOD /path". A call without one is lost, as without a signal. */
let replies;
let calls;
let signedOutTokens;
const goTo = jest.fn();
const challengeOf = (verifier) => createHash('sha256').update(verifier).digest('base64url');
const owners = async () => (await phoneDatabase.all('SELECT owner FROM visits')).map(({ owner }) => owner);

const minutesAgo = (minutes) => new Date(Date.now() - minutes * 60_000);
const deletedReply = (...deleted) => [200, { deleted, checkedAt: new Date() }];
const question = () => useOpenQuestion.getState().open;

function recordVisit(owner, now = minutesAgo(10)) {
  const visit = { id: randomUUID(), monumentId: 'Q266698', visitedAt: now.toISOString(), method: 'gps' };
  return phoneDatabase.transaction((tx) => addVisit(tx, owner, visit, now));
}

async function restart(session?) {
  if (session) await storeSession(session);
  useSession.setState(await readSession());
  await startAccount();
}

beforeAll(async () => {
  startTranslating({ en: { account: accountTexts.en } });
  await migrateDatabase(phoneDatabase);
});
beforeEach(async () => {
  [replies, calls, signedOutTokens] = [{}, [], []];
  globalThis.fetch = async (url, { method, body, headers }) => {
    calls.push(body && JSON.parse(body));
    const [status, json] = replies[`${method} ${new URL(url).pathname}`];
    if (method === 'DELETE' && url.endsWith('/auth/session'))
      signedOutTokens.push(headers.authorization.slice(7));
    return responseOf(status, json);
  };
  mockKeychain.clear();
  goTo.mockClear();
  setNavigator({ goTo });
  useOpenQuestion.setState({ open: null });
  useSession.setState(NO_SESSION);
  await AsyncStorage.clear();
  await phoneDatabase.run('DELETE FROM visits');
});

describe('the stored session', () => {
  it('keeps the token in the keychain alone, and survives a restart without a signal', async () => {
    await restart(SESSION);
    expect(useSession.getState()).toEqual(SESSION);
    expect(`${await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())}`).not.toContain(SESSION.token);
  });

  it('signs nobody in with a token that iOS kept across a reinstall', async () => {
    await storeSession(SESSION);
    await AsyncStorage.clear();
    await restart();
    expect(useSession.getState()).toEqual(NO_SESSION);
    expect(mockKeychain.size).toBe(0);
  });

  it('never pairs one account’s token with another’s data after a crash', async () => {
    await storeSession(SESSION);
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('The app was ended'));
    await expect(storeSession({ user: userNamed('Adam'), token: 'adam-token' })).rejects.toThrow();
    expect(await readSession()).toEqual({ user: EVA, token: null });
  });

  it('opens the diary even if the keystore will not', async () => {
    await storeSession(SESSION);
    SecureStore.getItemAsync.mockRejectedValueOnce(new Error('Could not decrypt'));
    expect(await readSession()).toEqual({ user: EVA, token: null });
  });
});

describe('signing in', () => {
  const browserReturns = (query) =>
    WebBrowser.openAuthSessionAsync.mockImplementation(async (url, back) => ({
      type: 'success',
      url: `${back}?state=${new URL(url).searchParams.get('state')}&${query}`,
    }));

  it('accepts the first of two mails after a restart, and adopts the guest’s visits', async () => {
    replies = { 'POST /auth/email': [204], 'POST /auth/session': SIGNED_IN };
    await recordVisit('guest');
    await sendEmailLink('eva@example.org', 'en');
    await sendEmailLink('eva@example.org', 'en');
    await restart();
    await finishSignIn({ provider: 'email', code: 'first' }, 'en');
    expect(challengeOf(calls[2].verifier)).toBe(calls[0].challenge);
    expect(await readSession()).toEqual(SESSION);
    expect(await owners()).toEqual([EVA.id]);
  });

  it('spends a provider’s code once, though Android delivers it twice', async () => {
    replies = { 'POST /auth/session': SIGNED_IN };
    browserReturns('code=once');
    const returned = await askProvider('google', 'en');
    await Promise.all([finishSignIn(returned, 'en'), finishSignIn(returned, 'en')]);
    await finishSignIn(returned, 'en');
    const opened = new URL(WebBrowser.openAuthSessionAsync.mock.lastCall[0]);
    expect(opened.searchParams.get('redirect_uri')).toBe('castlevisits://sign-in');
    expect(calls.map(({ verifier }) => challengeOf(verifier))).toEqual([
      opened.searchParams.get('code_challenge'),
    ]);
  });

  it('tells a cancellation from a failure', async () => {
    WebBrowser.openAuthSessionAsync.mockResolvedValue({ type: 'cancel' });
    expect(await askProvider('apple', 'en')).toBeUndefined();
    browserReturns('error=access_denied');
    expect(await askProvider('apple', 'en')).toBeUndefined();
    browserReturns('error=server_error');
    await expect(askProvider('apple', 'en')).rejects.toMatchObject({ code: 'provider_failed' });
  });

  it('tells whoever asked for it how it ended', async () => {
    const declined = requestSignIn();
    reportSignInClosed();
    const accepted = requestSignIn();
    useSession.setState(SESSION);
    reportSignInClosed();
    expect([await declined, await accepted]).toEqual([false, true]);
  });
});

describe('leaving', () => {
  beforeEach(async () => {
    await recordVisit(EVA.id);
    await restart(SESSION);
  });

  it('keeps the data on a 401, and opens Sign-in once, when the screens are ready', async () => {
    setNavigator(undefined);
    replies = { 'GET /me': REFUSED };
    await Promise.allSettled([refreshProfile(), refreshProfile()]);
    await waitFor(async () => expect(await readSession()).toEqual({ user: EVA, token: null }));
    setNavigator({ goTo });
    await waitFor(() => expect(goTo.mock.calls).toEqual([['SignIn', undefined]]));
    expect(await owners()).toEqual([EVA.id]);
  });

  it('signs out without a signal, keeps the account’s rows, and tells the server later', async () => {
    await signOut();
    expect(await readSession()).toEqual(NO_SESSION);
    expect(await owners()).toEqual([EVA.id]);
    replies = { 'DELETE /auth/session': [204] };
    await restart();
    await waitFor(() => expect(mockKeychain.size).toBe(0));
    expect(signedOutTokens).toContain(SESSION.token);
  });

  it('wipes the deleted account’s rows and no other’s', async () => {
    await recordVisit('someone else');
    replies = { 'GET /me': [200, { user: EVA }], 'DELETE /me': [204] };
    await deleteAccount();
    expect(await readSession()).toEqual(NO_SESSION);
    expect(await owners()).toEqual(['someone else']);
  });

  it('claims no deletion, and wipes nothing, when the token is dead already', async () => {
    replies = { 'GET /me': REFUSED, 'DELETE /me': REFUSED };
    await expect(deleteAccount()).rejects.toMatchObject({ kind: 'unauthorized' });
    await waitFor(() => expect(goTo).toHaveBeenCalled());
    expect(await owners()).toEqual([EVA.id]);
  });

  it('finishes a deletion whose reply was lost, once the server confirms it', async () => {
    await expect(deleteAccount()).rejects.toMatchObject({ kind: 'unreachable' });
    expect(await owners()).toEqual([EVA.id]);
    replies = {
      'GET /me': REFUSED,
      'POST /auth/deleted': deletedReply({ id: EVA.id, deletedAt: new Date() }),
    };
    await restart();
    await waitFor(() => expect(question()?.title).toBe('Your account was deleted'));
    expect(await readSession()).toEqual(NO_SESSION);
    expect(await owners()).toEqual([]);
    expect(goTo).not.toHaveBeenCalled();
  });

  it('keeps the data on a 401 that follows a deletion which never arrived', async () => {
    await expect(deleteAccount()).rejects.toThrow();
    replies = { 'GET /me': REFUSED, 'POST /auth/deleted': deletedReply() };
    await expect(refreshProfile()).rejects.toThrow();
    await waitFor(() => expect(goTo).toHaveBeenCalled());
    expect(await owners()).toEqual([EVA.id]);
  });

  it.each([
    ['signed in', async () => undefined],
    ['signed out', signOut],
  ])('learns while %s of a deletion elsewhere, and gives a later visit to the guest', async (_, leave) => {
    await recordVisit(EVA.id, minutesAgo(1));
    await leave();
    replies = {
      'GET /me': REFUSED,
      'POST /auth/deleted': deletedReply({ id: EVA.id, deletedAt: minutesAgo(5) }),
    };
    await restart();
    await waitFor(() => expect(question()?.title).toBe('Your account was deleted'));
    expect(useSession.getState()).toEqual(NO_SESSION);
    expect(await owners()).toEqual(['guest']);
  });

  it('keeps the later visit although the phone’s clock is an hour slow', async () => {
    await recordVisit(EVA.id, minutesAgo(1));
    const deleted = [{ id: EVA.id, deletedAt: minutesAgo(5 - 60) }];
    replies = { 'GET /me': REFUSED, 'POST /auth/deleted': [200, { deleted, checkedAt: minutesAgo(-60) }] };
    await restart();
    await waitFor(async () => expect(await owners()).toEqual(['guest']));
  });

  it.each([true, false])(
    'asks before another account hides an unsent visit, and obeys the answer %s',
    async (isSure) => {
      const adam = { user: userNamed('Adam'), token: 'adam-token' };
      await restart({ user: EVA, token: null });
      replies = {
        'POST /auth/email': [204],
        'POST /auth/session': [200, { ...SIGNED_IN[1], user: adam.user, accessToken: adam.token }],
        'DELETE /auth/session': [204],
      };
      await sendEmailLink('adam@example.org', 'en');
      const signingIn = finishSignIn({ provider: 'email', code: 'code' }, 'en');
      await waitFor(() => expect(question()?.title).toBe('1 change is not backed up'));
      expect(question().message).toContain('belongs to Eva');
      question().answer(isSure);
      await signingIn;
      expect(await readSession()).toEqual(isSure ? adam : { user: EVA, token: null });
      await waitFor(() => expect(signedOutTokens).toEqual(isSure ? [] : [adam.token]));
      expect(await owners()).toEqual([EVA.id]);
    },
  );
});
