import { KARLSTEJN, northOf, STARTER_MONUMENTS } from '@castles/core/test/places';
import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { catalogueOf } from '../../../bench/support/largeCatalogue';
import { intoCluster } from '@/features/map/services/flights';
import {
  boundsOf,
  contains,
  MAX_ZOOM,
  MIN_ZOOM,
  shifted,
  wholeCountry,
} from '@/features/map/services/viewport';
import {
  countOf,
  MAP_SIZE,
  nativeMap,
  nativeMarkers,
  positionOf,
  press,
  settleAt,
  showCanvas,
  symbolOf,
} from './nativeMap';

const TEN_TIMES = catalogueOf(10 * STARTER_MONUMENTS.length);
const MINOR = { ...KARLSTEJN, notable: false };
const PRAGUE = { lat: 50.087, lon: 14.421 };
// Clusters are closest together at a whole zoom, and furthest apart just before the next.
const ZOOMS = [...Array.from({ length: 13 }, (_, step) => MIN_ZOOM + step + 0.001), 7.99, 12.99, MAX_ZOOM];

const sumOf = (markers) => markers.reduce((sum, marker) => sum + countOf(marker), 0);

afterEach(() => (Platform.OS = 'ios'));

describe.each([
  ['the real catalogue', STARTER_MONUMENTS],
  ['ten times as many points', TEN_TIMES],
])('with %s', (_, points) => {
  it('shows every monument at the start, before the map has reported its region', async () => {
    await showCanvas({ points });
    expect(sumOf(nativeMarkers())).toBe(points.length);
  });

  it('mounts at most 125 markers at any zoom', async () => {
    const fix = { ...PRAGUE, accuracyM: 20, takenAt: 0 };
    await showCanvas({ points, fix, selected: KARLSTEJN });
    const counts = [];
    for (const zoom of ZOOMS) {
      await settleAt({ lat: 49.95, lon: 14.5, zoom });
      counts.push(nativeMarkers().length);
    }
    expect(Math.max(...counts)).toBeLessThanOrEqual(125);
    expect(Math.max(...counts)).toBeGreaterThan(100);
  });
});

// A cluster can straddle an edge, so four views that tile an area must hold all of it between them.
it.each(ZOOMS)('at zoom %d, clusters and markers add up to the monuments in view', async (zoom) => {
  const middle = { ...northOf(KARLSTEJN, 3), lon: KARLSTEJN.lon + 0.00005, zoom };
  const points = TEN_TIMES.filter((point) => contains(boundsOf(middle, MAP_SIZE, 1.999), point));
  await showCanvas({ points });
  let shown = 0;
  for (const right of [-0.5, 0.5]) {
    for (const down of [-0.5, 0.5]) {
      const view = shifted(middle, right * MAP_SIZE.width, down * MAP_SIZE.height);
      await settleAt(view);
      // A cluster that gives way to a marker may stand just outside the area.
      const isInQuarter = ({ lat, lon }) => (lon - middle.lon) * right > 0 && (middle.lat - lat) * down > 0;
      shown += sumOf(nativeMarkers().filter((marker) => isInQuarter(positionOf(marker))));
    }
  }
  expect(points.length).toBeGreaterThan(0);
  expect(shown).toBe(points.length);
});

it('shows the right markers after the catalogue has changed', async () => {
  const change = await showCanvas({ points: STARTER_MONUMENTS, selected: KARLSTEJN });
  const fewer = STARTER_MONUMENTS.filter(
    (_, index) => index % 3 === STARTER_MONUMENTS.indexOf(KARLSTEJN) % 3,
  );
  await change({ points: fewer });
  expect(sumOf(nativeMarkers())).toBe(fewer.length);
  await change({ points: STARTER_MONUMENTS });
  expect(sumOf(nativeMarkers())).toBe(STARTER_MONUMENTS.length);
});

it('shows a tapped cluster fallen apart', async () => {
  const onOpenCluster = jest.fn();
  const points = [MINOR, { ...MINOR, ...northOf(KARLSTEJN, 60), id: 'neighbour' }];
  await showCanvas({ points, onOpenCluster });
  await press(screen.getByLabelText('2 monuments'));
  const [members] = onOpenCluster.mock.lastCall;
  expect(members).toEqual(points);
  await settleAt(intoCluster(members, wholeCountry(MAP_SIZE), MAP_SIZE));
  expect(nativeMarkers().map(countOf)).toEqual([1, 1]);
});

it('stops picturing a cluster once it is laid out, and again after a visit', async () => {
  const change = await showCanvas({ points: [MINOR, { ...MINOR, id: 'twin' }] });
  for (const [ids, label] of [
    [[], '2 monuments'],
    [['twin'], '2 monuments, 1 visited'],
  ]) {
    await change({ visited: new Set(ids) });
    const cluster = () => screen.getByLabelText(label);
    expect(cluster().props.tracksViewChanges).toBe(true);
    await act(async () => cluster().findByProps({ collapsable: false }).props.onLayout());
    expect(cluster().props.tracksViewChanges).toBe(false);
  }
});

it.each([
  ['ios', 'icon', 'image'],
  ['android', 'image', 'icon'],
])('gives %s a plain picture in `%s`', async (os, used, unused) => {
  Platform.OS = os;
  await showCanvas({ points: [KARLSTEJN] });
  const [marker] = nativeMarkers();
  expect(symbolOf(marker)).toBe('castle-accessible-notable');
  expect(marker.props).toMatchObject({
    [used]: expect.anything(),
    [unused]: undefined,
    tracksViewChanges: false,
  });
  expect(marker.children).toEqual([]);
});

it('gives markers the title that Google reads out only under a screen reader', async () => {
  await showCanvas({ points: [KARLSTEJN] });
  expect(nativeMarkers()[0].props.title).toBeUndefined();
  screen.unmount();
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValueOnce(true);
  await showCanvas({ points: [KARLSTEJN] });
  expect(nativeMarkers()[0].props.title).toBe(KARLSTEJN.id);
});

it('does not take a marker’s press for one on the ground', async () => {
  const onPressGround = jest.fn();
  await showCanvas({ points: [KARLSTEJN], onPressGround });
  nativeMap().props.onPress({ nativeEvent: { action: 'marker-press' } });
  expect(onPressGround).not.toHaveBeenCalled();
  nativeMap().props.onPress({ nativeEvent: {} });
  expect(onPressGround).toHaveBeenCalled();
});

it('jumps instead of flying for someone who has reduced motion', async () => {
  const change = await showCanvas({ points: [KARLSTEJN] });
  await change({ flight: { ...PRAGUE, zoom: 10 } });
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValueOnce(true);
  await change({ flight: { ...PRAGUE, zoom: 12 } });
  expect(nativeMap().props.cameraMoves.map(({ isAnimated }) => isAnimated)).toEqual([true, false]);
});
