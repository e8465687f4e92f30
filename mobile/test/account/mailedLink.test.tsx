import './nativeParts';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { AppleAuthenticationButton } from 'expo-apple-authentication';
import * as WebBrowser from 'expo-web-browser';
import { Linking } from 'react-native';
import { rememberIntent, useIntents } from '@/data/session/intents.service';
import { NO_SESSION, useSession } from '@/data/session/sessionStore';
import { sendEmailLink } from '@/features/account/services/signIn.service';
import { navigationRef } from '@/navigation/appNavigator';
import { ScreenTree } from '@/navigation/ScreenTree';
import { AppProviders } from '@/providers/AppProviders';
import { queryClient } from '@/services/query/queryClient';
import { openPhoneData } from '../support/renderApp';
import { responseOf, SESSION, SIGNED_IN } from './samples';

const REPLIES = { '/auth/email': [204], '/auth/session': SIGNED_IN };
const LINK = 'castlevisits://sign-in?provider=email&code=';
const shownScreen = () => navigationRef.getCurrentRoute()?.name;

// What is no longer on screen would otherwise keep a timer, and with it the test run, alive.
for (const defaults of Object.values(queryClient.getDefaultOptions())) defaults.gcTime = Infinity;

async function launchWith(url) {
  useIntents.setState({ waiting: [] });
  Linking.getInitialURL.mockResolvedValue(url);
  render(
    <AppProviders>
      <ScreenTree />
    </AppProviders>,
  );
  await act(async () => undefined);
}

beforeEach(async () => {
  globalThis.fetch = async (url) => {
    const [status, json] = REPLIES[new URL(url).pathname];
    return responseOf(status, json);
  };
  useSession.setState(NO_SESSION);
  await openPhoneData();
  await sendEmailLink('eva@example.org', 'en');
});

it('opens the closed app, signs in, and ends on Account', async () => {
  await launchWith(`${LINK}first`);
  await waitFor(() => expect(shownScreen()).toBe('Account'));
  expect(useSession.getState()).toEqual(SESSION);
});

it('returns to the screen on which the user had tapped before the app was closed', async () => {
  rememberIntent({ key: 'tapped', need: 'account', value: 7, screen: { name: 'Sources' } });
  await launchWith(`${LINK}second`);
  await waitFor(() => expect(shownScreen()).toBe('Sources'));
  expect(useIntents.getState().waiting).toMatchObject([{ key: 'tapped', value: 7 }]);
});

it('leaves the other ways open, with Apple’s own button on iOS', async () => {
  WebBrowser.openAuthSessionAsync.mockResolvedValue({ type: 'cancel' });
  await launchWith('castlevisits://sign-in');
  await screen.findByRole('button', { name: 'Continue with Google' });
  fireEvent.press(screen.UNSAFE_getByType(AppleAuthenticationButton));
  await waitFor(() =>
    expect(WebBrowser.openAuthSessionAsync.mock.lastCall[0]).toContain('/auth/apple/start'),
  );
});
