import { KARLSTEJN, northOf } from '@castles/core/test/places';
import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import * as Location from 'expo-location';
import { Linking } from 'react-native';
import { storeClockCheck } from '@/data/sync/trustedTime';
import { RecordVisitScreen } from '@/features/checkIn/screens/RecordVisitScreen';
import { phoneDatabase } from '@/services/database/phoneDatabase';
import { useForeground } from '@/services/lifecycle/foreground';
import { deviceLocation } from '@/services/location/deviceLocation';
import { renderScreen } from '../support/renderApp';

jest.mock('expo-haptics', () => ({ ...jest.requireActual('expo-haptics'), notificationAsync: jest.fn() }));
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  hasServicesEnabledAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

const GRANTED = { status: 'granted', granted: true };
const watchers = new Set();

function allow(permission, isSwitchedOn = true) {
  Location.hasServicesEnabledAsync.mockResolvedValue(isSwitchedOn);
  Location.getForegroundPermissionsAsync.mockResolvedValue(permission);
  Location.requestForegroundPermissionsAsync.mockResolvedValue(permission);
}

const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

async function report(metres, { accuracy = 20, ageMs = 0 } = {}) {
  const { lat, lon } = northOf(KARLSTEJN, metres);
  const reading = { coords: { latitude: lat, longitude: lon, accuracy }, timestamp: Date.now() - ageMs };
  await act(async () => watchers.forEach((watcher) => watcher(reading)));
}

async function open() {
  await renderScreen(RecordVisitScreen, { id: KARLSTEJN.id });
  await pass(0);
}

const recordButton = () => screen.getByRole('button', { name: 'Record visit' });
const savedVisits = () => phoneDatabase.all('SELECT monument_id, method, accuracy_m FROM visits');

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse('2026-06-10T10:00:00Z') });
  jest.clearAllMocks();
  allow(GRANTED);
  Haptics.notificationAsync.mockResolvedValue(undefined);
  Location.watchPositionAsync.mockImplementation(async (_options, watcher) => {
    watchers.add(watcher);
    return { remove: () => watchers.delete(watcher) };
  });
});

afterEach(async () => {
  await phoneDatabase.run('DELETE FROM visits');
  jest.useRealTimers();
});

describe.each([
  ['denied', { status: 'denied', granted: false }, true, 'Location is not allowed'],
  ['switched off', GRANTED, false, 'Location is switched off'],
  ['approximate on iOS', { ...GRANTED, ios: { accuracy: 'reduced' } }, true, 'Precise location is off'],
  [
    'approximate on Android',
    { ...GRANTED, android: { accuracy: 'coarse' } },
    true,
    'Precise location is off',
  ],
])('with location %s', (_, permission, isSwitchedOn, title) => {
  it('explains, leads to the settings, and carries on once that is changed', async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    allow(permission, isSwitchedOn);
    await open();
    await report(50);
    await pass(20_000);
    expect(screen.getByText(title)).toBeTruthy();
    expect(screen.queryByRole('button', { name: 'Record visit' })).toBeNull();
    fireEvent.press(screen.getByRole('button', { name: 'Open settings' }));
    expect(openSettings).toHaveBeenCalledTimes(1);

    allow(GRANTED);
    await pass(3000);
    await report(50);
    expect(recordButton()).toBeEnabled();
  });
});

it("puts the system's question at once, and only once", async () => {
  allow({ status: 'undetermined', granted: false });
  await open();
  await pass(10_000);
  expect(Location.requestForegroundPermissionsAsync).toHaveBeenCalledTimes(1);
});

it('calls the GPS weak after 15 s, waits again on request, and saves nothing when a late fix comes', async () => {
  await open();
  await pass(14_900);
  expect(screen.getByText('Finding your position')).toBeTruthy();
  await pass(200);
  expect(screen.getByText('Weak GPS, try again')).toBeTruthy();

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  await pass(14_900);
  expect(screen.getByText('Finding your position')).toBeTruthy();
  await pass(200);
  expect(screen.getByText('Weak GPS, try again')).toBeTruthy();

  await report(50);
  expect(screen.getByText('You are here')).toBeTruthy();
  expect(await savedVisits()).toEqual([]);
});

it.each([{ ageMs: 31_000 }, { accuracy: null }, { accuracy: 0 }, { accuracy: -1 }])(
  'takes a reading with %j for no fix',
  async (flaw) => {
    await open();
    await report(50, flaw);
    expect(screen.getByText('Finding your position')).toBeTruthy();
    expect(recordButton()).toBeDisabled();
  },
);

it('withdraws the offer when the fix grows old', async () => {
  await open();
  await report(50);
  await pass(30_100);
  expect(recordButton()).toBeDisabled();
});

it('starts a silent watch again, and never leaves two running', async () => {
  await open();
  await report(50);
  await pass(25_000);
  expect(Location.watchPositionAsync).toHaveBeenCalledTimes(3);
  expect(watchers.size).toBe(1);
});

it('shares its watch with a second listener, which gets the latest fix at once', async () => {
  await open();
  await report(50);
  const onFix = jest.fn();
  deviceLocation.watch(onFix)();
  await pass(0);
  expect(onFix).toHaveBeenCalledWith(expect.objectContaining({ accuracyM: 20 }));
  expect(Location.watchPositionAsync).toHaveBeenCalledTimes(1);
  expect(watchers.size).toBe(1);
});

it("trusts a live stream of readings although the phone's clock is five minutes fast", async () => {
  await open();
  await report(50, { ageMs: 300_000 });
  expect(recordButton()).toBeDisabled();
  await pass(1000);
  await report(50, { ageMs: 300_000 });
  expect(recordButton()).toBeEnabled();
});

it('reads no position in the background or after leaving', async () => {
  await open();
  await act(async () => useForeground.setState({ isInFront: false }));
  await pass(60_000);
  expect(watchers.size).toBe(0);
  await act(async () => useForeground.setState({ isInFront: true }));
  expect(watchers.size).toBe(1);
  expect(screen.getByText('Finding your position')).toBeTruthy();
  screen.unmount();
  await pass(60_000);
  expect(watchers.size).toBe(0);
});

it('saves one visit for a double tap, with one haptic', async () => {
  await open();
  await report(120);
  const button = recordButton();
  fireEvent.press(button);
  fireEvent.press(button);
  await pass(0);
  expect(screen.getByText('1 place collected')).toBeTruthy();
  expect(await savedVisits()).toEqual([{ monument_id: KARLSTEJN.id, method: 'gps', accuracy_m: 20 }]);
  expect(Haptics.notificationAsync).toHaveBeenCalledTimes(1);
  expect(watchers.size).toBe(0);
});

it('keeps showing a saved visit when the clock is then found to be wrong', async () => {
  const setOffset = (offsetMs) =>
    storeClockCheck(phoneDatabase, { offsetMs, checkedAt: new Date().toISOString() });
  await open();
  await report(120);
  fireEvent.press(recordButton());
  await pass(0);
  await setOffset(3 * 86_400_000);
  await pass(60_000);
  const news = screen.queryByText('Visit recorded');
  await setOffset(0);
  expect(news).toBeTruthy();
});

it('on a full disk says so and shows no success, and saves once there is room', async () => {
  await open();
  await report(120);
  // SQLite's own "disk is full": the file may not grow, and the visit needs more than any free page.
  await phoneDatabase.script(`
    CREATE TABLE ballast (bytes);
    CREATE TRIGGER fill AFTER INSERT ON visits BEGIN INSERT INTO ballast VALUES (zeroblob(1000000)); END;
    PRAGMA max_page_count = 1`);
  fireEvent.press(recordButton());
  await pass(0);
  expect(screen.getByText(/out of storage, so nothing was saved/)).toBeTruthy();
  expect(screen.queryByText('Visit recorded')).toBeNull();
  expect(Haptics.notificationAsync).not.toHaveBeenCalled();
  expect(await savedVisits()).toEqual([]);

  await phoneDatabase.script('PRAGMA max_page_count = 1000000; DROP TRIGGER fill');
  fireEvent.press(recordButton());
  await pass(0);
  expect(screen.getByText('Visit recorded')).toBeTruthy();
});
