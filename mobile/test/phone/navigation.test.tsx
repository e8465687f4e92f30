import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { KARLSTEJN } from '@castles/core/test/places';
import { useSession } from '@/data/session/sessionStore';
import { navigationRef } from '@/navigation/appNavigator';
import { ScreenTree } from '@/navigation/ScreenTree';
import { AppProviders } from '@/providers/AppProviders';
import { keepErrorLog } from '@/services/errors/keepErrorLog';
import { useErrorLog } from '@/services/errors/logError';
import { openPhoneData } from '../support/renderApp';

const mockFault = { isOn: false };

jest.mock('expo-linking', () => ({ createURL: (path) => `castlevisits://${path}` }));
jest.mock('@/data/session/callServer', () => ({ callServer: () => new Promise(() => {}) }));
jest.mock('@/features/about/screens/SourcesScreen', () => ({
  SourcesScreen() {
    if (mockFault.isOn) throw new Error('Broken');
    return null;
  },
}));

const shown = () => navigationRef.getCurrentRoute();
const tap = (role, name) => act(async () => fireEvent.press(screen.getByRole(role, { name })));
const follow = (url) => act(async () => Linking.addEventListener.mock.lastCall[1]({ url }));

async function launch(url = null) {
  Linking.getInitialURL.mockResolvedValue(url);
  await openPhoneData();
  render(
    <AppProviders>
      <ScreenTree />
    </AppProviders>,
  );
  await screen.findAllByRole('tab', { includeHiddenElements: true }, { timeout: 20_000 });
}

it('a link starts the app on its screen, with a way back', async () => {
  await launch(`castlevisits://monument/${KARLSTEJN.id}`);
  expect(shown()).toMatchObject({ name: 'Monument', params: { id: KARLSTEJN.id } });
  await tap('button', 'Back');
  expect(shown().name).toBe('Map');
});

it('a link into the running app opens on top of what is there, and an unknown one changes nothing', async () => {
  await launch('castlevisits:///diary');
  await follow('castlevisits://no/such/screen');
  expect(shown().name).toBe('Diary');
  await follow(`castlevisits://monument/${KARLSTEJN.id}`);
  expect(shown().name).toBe('Monument');
  await tap('button', 'Back');
  expect(shown().name).toBe('Diary');
});

it('signing out returns the other tabs to their first screen, and signing in does not', async () => {
  await launch(`castlevisits://monument/${KARLSTEJN.id}`);
  for (const [user, name] of [
    [{ id: 'jana' }, 'Monument'],
    [null, 'Map'],
  ]) {
    await tap('tab', 'Diary');
    await act(async () => useSession.setState({ user }));
    await tap('tab', 'Map');
    expect(shown().name).toBe(name);
  }
});

it('a screen that fails leaves the tabs working, offers Back and a retry, and is logged for good', async () => {
  const quiet = jest.spyOn(console, 'error').mockImplementation(() => {});
  await AsyncStorage.setItem(
    'error-log',
    JSON.stringify([{ at: '', where: 'earlier', description: '', times: 1 }]),
  );
  useErrorLog.setState({ errors: [] });
  await keepErrorLog();
  mockFault.isOn = true;
  await launch('castlevisits://account/sources');
  expect(screen.getByRole('button', { name: 'Back' })).toBeTruthy();
  await tap('tab', 'Diary');
  expect(await screen.findByText('No visits yet', {}, { timeout: 20_000 })).toBeTruthy();

  mockFault.isOn = false;
  await tap('tab', 'Account');
  await tap('button', 'Try again');
  expect(screen.queryByText('This could not be shown')).toBeNull();
  await waitFor(async () =>
    expect(JSON.parse(await AsyncStorage.getItem('error-log'))).toMatchObject([
      { where: 'earlier' },
      { where: 'Sources screen' },
    ]),
  );
  quiet.mockRestore();
});
