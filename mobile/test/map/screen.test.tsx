import { distanceM } from '@castles/core/geo';
import { KARLSTEJN, northOf, STARTER_MONUMENTS } from '@castles/core/test/places';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { BackHandler, Platform } from 'react-native';
import { Polyline } from 'react-native-maps';
import Supercluster from 'supercluster';
import { coordinateOf, viewportOf } from '@/features/map/components/google/regions';
import { PinMap } from '@/features/map/components/PinMap';
import { TripMap } from '@/features/map/components/TripMap';
import { MapScreen } from '@/features/map/screens/MapScreen';
import { boundsOf, contains } from '@/features/map/services/viewport';
import { phoneDatabase } from '@/services/database/phoneDatabase';
import { useErrorLog } from '@/services/errors/logError';
import { useForeground } from '@/services/lifecycle/foreground';
import { locationSource } from '@/services/location/locationSource';
import { keepQueriesFresh } from '@/data/sync/keepQueriesFresh';
import { renderScreen } from '../support/renderApp';
import {
  flights,
  land,
  layOutMap,
  MAP_SIZE,
  nativeMap,
  nativeMarkers,
  PATIENCE,
  press,
  settleAt,
  symbolOf,
} from './nativeMap';

jest.mock('expo-constants', () => {
  const actual = jest.requireActual('expo-constants');
  return { ...actual, __esModule: true, default: { ...actual.default, expoConfig: { extra: {} } } };
});

const KARLSTEJN_LABEL = 'Karlštejn, castle, open to visitors, notable';
const VIENNA = { lat: 48.208, lon: 16.373 };

const watchers = new Set();
const walkTo = (position) =>
  act(async () => watchers.forEach((onFix) => onFix({ ...position, accuracyM: 20, takenAt: Date.now() })));
const startView = () => viewportOf(nativeMap().props.initialRegion, MAP_SIZE);
const tap = (name) => act(async () => fireEvent.press(screen.getByRole('button', { name })));

async function openMap(params) {
  await renderScreen(MapScreen, params);
  await layOutMap();
}

beforeAll(keepQueriesFresh);

beforeEach(async () => {
  await AsyncStorage.clear();
  Constants.expoConfig.extra.hasMapKey = { ios: true };
  locationSource.readAccess = async () => 'precise';
  locationSource.askForAccess = jest.fn(async () => 'precise');
  locationSource.watch = (onFix) => {
    watchers.add(onFix);
    return () => watchers.delete(onFix);
  };
});

describe('the first launch', () => {
  it('opens on the whole country, and flies to the user once', async () => {
    await openMap();
    expect(STARTER_MONUMENTS.every((monument) => contains(boundsOf(startView(), MAP_SIZE), monument))).toBe(
      true,
    );
    await walkTo(KARLSTEJN);
    await walkTo(northOf(KARLSTEJN, 5000));
    expect(flights()).toEqual([{ lat: KARLSTEJN.lat, lon: KARLSTEJN.lon, zoom: 11 }]);
  });

  it('does not fly to someone abroad', async () => {
    await openMap();
    await walkTo(VIENNA);
    expect(flights()).toEqual([]);
  });

  it('does not fly once the user has begun to pan', async () => {
    await openMap();
    await act(async () => nativeMap().props.onRegionChangeStart({ nativeEvent: { isGesture: true } }));
    await walkTo(KARLSTEJN);
    expect(flights()).toEqual([]);
  });

  it('asks for the position only when the user wants it shown', async () => {
    locationSource.readAccess = async () =>
      locationSource.askForAccess.mock.lastCall ? 'precise' : 'unasked';
    await openMap();
    expect(locationSource.askForAccess).not.toHaveBeenCalled();
    await tap('Show my position');
    await walkTo(KARLSTEJN);
    expect(flights()).toHaveLength(1);
  });
});

describe('a later launch', () => {
  it('opens where the map was left, and stays there', async () => {
    const left = { lat: 49.2, lon: 16.6, zoom: 9.5 };
    await openMap();
    await settleAt(left);
    screen.unmount();
    await openMap();
    await walkTo(KARLSTEJN);
    expect(distanceM(startView(), left)).toBeLessThan(1);
    expect(startView().zoom).toBeCloseTo(left.zoom);
    expect(flights()).toEqual([]);
  });

  it('does not fly even if the map was never moved', async () => {
    await openMap();
    screen.unmount();
    await openMap();
    await walkTo(KARLSTEJN);
    expect(flights()).toEqual([]);
  });

  it.each(['{"lat":', '{"lat":null,"lon":14,"zoom":9}'])(
    'opens on the country if it finds %s stored',
    async (text) => {
      await AsyncStorage.setItem('map-viewport', text);
      await openMap();
      expect(startView().zoom).toBeCloseTo(6.3, 1);
    },
  );
});

it('never rebuilds the cluster index for a pan, a selection, a walk or a visit', async () => {
  const load = jest.spyOn(Supercluster.prototype, 'load');
  await openMap();
  expect(load).toHaveBeenCalledTimes(1);

  await walkTo(northOf(KARLSTEJN, 900));
  await settleAt({ ...KARLSTEJN, zoom: 13 });
  await press(screen.getByLabelText(KARLSTEJN_LABEL));
  await land();
  await walkTo(northOf(KARLSTEJN, 120));
  expect(nativeMarkers().map(symbolOf)).toEqual(expect.arrayContaining(['selection', 'position']));

  await tap('Record visit: Karlštejn');
  expect(symbolOf(await screen.findByLabelText(`${KARLSTEJN_LABEL}, visited`, {}, PATIENCE))).toBe(
    'castle-accessible-notable-visited',
  );
  expect(await screen.findByText(/^120\sm away · Last visit/, {}, PATIENCE)).toBeTruthy();
  expect(load).toHaveBeenCalledTimes(1);
  await phoneDatabase.run('DELETE FROM visits');
});

it('shows the monument that another screen asks for, and not the user', async () => {
  await openMap({ show: KARLSTEJN.id });
  await walkTo({ lat: 49.2, lon: 16.6 });
  await land();
  expect(flights()).toHaveLength(1);
  expect(screen.getByLabelText(KARLSTEJN_LABEL)).toBeTruthy();
  expect(screen.getByRole('button', { name: 'Details of Karlštejn' })).toBeTruthy();
});

it('closes the card on Android’s Back', async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  Constants.expoConfig.extra.hasMapKey = { android: true };
  await openMap({ show: KARLSTEJN.id });
  await act(async () => listen.mock.lastCall[1]());
  expect(screen.queryByRole('button', { name: 'Details of Karlštejn' })).toBeNull();
  platform.restore();
});

it('watches the position only while the app is in front', async () => {
  await openMap();
  expect(watchers.size).toBe(1);
  expect(nativeMap().props.showsUserLocation).toBeUndefined();
  await act(async () => useForeground.setState({ isInFront: false }));
  expect(watchers.size).toBe(0);
  await act(async () => useForeground.setState({ isInFront: true }));
});

it('explains a refused permission, with the way to the settings', async () => {
  locationSource.readAccess = async () => 'denied';
  await openMap();
  await tap('Show my position');
  expect(screen.getByRole('button', { name: 'Open settings' })).toBeTruthy();
});

it('explains itself without a Google key, and still records a visit', async () => {
  Constants.expoConfig.extra.hasMapKey = { ios: false, android: true };
  locationSource.readAccess = () => new Promise((resolve) => setTimeout(resolve, 0, 'precise'));
  await renderScreen(MapScreen);
  await waitFor(() => expect(watchers.size).toBe(1), PATIENCE);
  expect(screen.getByText('This build has no map')).toBeTruthy();
  await walkTo(KARLSTEJN);
  expect(screen.getByRole('button', { name: 'Record visit: Karlštejn' })).toBeTruthy();
  expect(screen.UNSAFE_queryByType('NativeMap')).toBeNull();
});

it('still records a visit when the map fails, logs why, and can try the map again', async () => {
  const quiet = jest.spyOn(console, 'error').mockImplementation(() => {});
  const load = jest.spyOn(Supercluster.prototype, 'load').mockImplementation(() => {
    throw new Error('No index');
  });
  await renderScreen(MapScreen);
  fireEvent(await screen.findByTestId('map-frame'), 'layout', { nativeEvent: { layout: MAP_SIZE } });
  await screen.findByText('The map could not be shown', {}, PATIENCE);
  expect(useErrorLog.getState().errors.at(-1)).toMatchObject({
    where: 'map',
    description: expect.stringContaining('No index'),
  });
  await waitFor(() => expect(watchers.size).toBe(1), PATIENCE);
  await walkTo(KARLSTEJN);
  await tap('Record visit: Karlštejn');
  await waitFor(
    async () => expect(await phoneDatabase.all('SELECT id FROM visits')).toHaveLength(1),
    PATIENCE,
  );

  load.mockRestore();
  await tap('Try again');
  await layOutMap();
  expect(nativeMarkers().length).toBeGreaterThan(0);
  await phoneDatabase.run('DELETE FROM visits');
  quiet.mockRestore();
});

it('draws a trip’s places with their numbers, a line and the distances', async () => {
  const monuments = [0, 12_000, 3000].map((metres) => ({
    ...KARLSTEJN,
    ...northOf(KARLSTEJN, metres),
    id: `${metres}`,
  }));
  await renderScreen(() => (
    <TripMap label="Map of a trip" monuments={monuments} visited={new Set()} onSelect={jest.fn()} />
  ));
  await layOutMap();
  expect(screen.getAllByText(/^\d/).map(({ props }) => props.children)).toEqual([
    '1',
    '12\u00a0km',
    '2',
    '9\u00a0km',
    '3',
  ]);
  expect(screen.UNSAFE_getByType(Polyline).props.coordinates).toEqual(monuments.map(coordinateOf));
});

it('fits a map of places to its pins, and clusters none of them', async () => {
  const pins = [
    { id: 'p', kind: 'parking', label: 'Car park', ...northOf(KARLSTEJN, -1500) },
    { id: 's', kind: 'stop', label: 'Stop', ...northOf(KARLSTEJN, -1505) },
  ];
  const onSelect = jest.fn();
  await renderScreen(() => (
    <PinMap monument={KARLSTEJN} pins={pins} selectedId="p" onSelect={onSelect} isInteractive />
  ));
  await layOutMap();
  expect(nativeMarkers().map(symbolOf)).toEqual([
    'castle-accessible-notable',
    'parking',
    'selection',
    'stop',
  ]);
  expect([KARLSTEJN, ...pins].every((place) => contains(boundsOf(startView(), MAP_SIZE), place))).toBe(true);
  expect(startView().zoom).toBeGreaterThan(14);
  await press(screen.getByLabelText('Stop'));
  await press(screen.getByLabelText(KARLSTEJN_LABEL));
  expect(onSelect.mock.calls).toEqual([['s']]);
});

it('frames only the places that it is told to, and still draws the rest', async () => {
  const [near, far] = [200, 4000].map((metres) => ({
    id: `${metres}`,
    kind: 'station',
    ...northOf(KARLSTEJN, metres),
  }));
  await renderScreen(() => (
    <PinMap monument={KARLSTEJN} pins={[near, far]} fitTo={[near]} onSelect={jest.fn()} />
  ));
  await layOutMap();
  expect([near, far].map((pin) => contains(boundsOf(startView(), MAP_SIZE), pin))).toEqual([true, false]);
  expect(nativeMarkers().map(symbolOf).sort()).toEqual(['castle-accessible-notable', 'station', 'station']);
});

it('names the selected pin on the small map', async () => {
  const pins = [{ id: 'p', kind: 'parking', label: 'Car park', ...northOf(KARLSTEJN, -500) }];
  await renderScreen(() => <PinMap monument={KARLSTEJN} pins={pins} selectedId="p" isInteractive={false} />);
  await layOutMap();
  expect(screen.getByText('Car park')).toBeTruthy();
});
