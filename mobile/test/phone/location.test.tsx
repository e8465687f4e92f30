import { KARLSTEJN } from '@castles/core/test/places';
import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { Linking, Platform, Text } from 'react-native';
import { LocationNotice } from '@/components/feedback/LocationNotice';
import { usePosition } from '@/hooks/usePosition';
import { useForeground } from '@/services/lifecycle/foreground';
import { renderScreen } from '../support/renderApp';

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  hasServicesEnabledAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
const UNASKED = { status: 'undetermined', granted: false, canAskAgain: true };
const RUN_OUT = { status: 'denied', granted: false, canAskAgain: true };
const BLOCKED = { status: 'denied', granted: false, canAskAgain: false };

function Locating() {
  const { access, fix, ask } = usePosition();
  if (access && access !== 'precise') return <LocationNotice access={access} reason="" onAsk={ask} />;
  return <Text>{fix ? 'Found' : 'Looking'}</Text>;
}

function openOn(os, { permission, answer, isSwitchedOn = true }) {
  Platform.OS = os;
  Location.hasServicesEnabledAsync.mockResolvedValue(isSwitchedOn);
  Location.getForegroundPermissionsAsync.mockImplementation(async () => permission);
  Location.requestForegroundPermissionsAsync.mockImplementation(async () => (permission = answer));
  Location.watchPositionAsync.mockReset().mockResolvedValue({ remove() {} });
  Location.watchPositionAsync.mockImplementationOnce(async (_, report) => {
    report({
      coords: { latitude: KARLSTEJN.lat, longitude: KARLSTEJN.lon, accuracy: 20 },
      timestamp: Date.now(),
    });
    return { remove() {} };
  });
  return renderScreen(Locating);
}

const tap = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

beforeEach(() => {
  Linking.openSettings.mockReset().mockResolvedValue();
  Linking.sendIntent.mockReset().mockResolvedValue();
});
afterEach(() => {
  Platform.OS = 'ios';
  jest.useRealTimers();
});

it.each([
  ['the first time', 'ios', UNASKED],
  ['after "Only this time" has run out', 'android', RUN_OUT],
])('shows the system’s question %s', async (_, os, permission) => {
  await openOn(os, { permission, answer: GRANTED });
  await tap('Allow location');
  await screen.findByText('Found');
  expect(Linking.openSettings).not.toHaveBeenCalled();
});

it.each([
  ['refused for good', 'android', BLOCKED, 'Location is not allowed'],
  ['approximate', 'android', { ...GRANTED, android: { accuracy: 'coarse' } }, 'Precise location is off'],
  ['reduced', 'ios', { ...GRANTED, ios: { accuracy: 'reduced' } }, 'Precise location is off'],
])('leads to the app’s settings once the answer is: %s', async (_, os, answer, title) => {
  await openOn(os, { permission: UNASKED, answer });
  await tap('Allow location');
  await screen.findByText(title);
  await tap('Open settings');
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

it('with location switched off, opens Android’s own location page', async () => {
  await openOn('android', { permission: GRANTED, isSwitchedOn: false });
  await tap('Open settings');
  expect(Linking.sendIntent.mock.calls).toEqual([['android.settings.LOCATION_SOURCE_SETTINGS']]);
  expect(Linking.openSettings).not.toHaveBeenCalled();
});

it('with location switched off, tells the way on iOS, which has no link to that page', async () => {
  await openOn('ios', { permission: BLOCKED, isSwitchedOn: false });
  expect(await screen.findByText(/Privacy & Security, Location Services/)).toBeTruthy();
});

it('forgets a position after two minutes without another', async () => {
  jest.useFakeTimers();
  await openOn('ios', { permission: GRANTED });
  await screen.findByText('Found');
  await act(() => jest.advanceTimersByTimeAsync(121_000));
  expect(screen.getByText('Looking')).toBeTruthy();
});

it('does not show the position from before five hours in a pocket', async () => {
  jest.useFakeTimers();
  await openOn('ios', { permission: GRANTED });
  await screen.findByText('Found');
  await act(async () => useForeground.setState({ isInFront: false }));
  jest.setSystemTime(Date.now() + 5 * 3_600_000);
  await act(async () => useForeground.setState({ isInFront: true }));
  expect(screen.getByText('Looking')).toBeTruthy();
});
