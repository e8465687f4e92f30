import './phoneWindow';
import { KARLSTEJN, northOf, STARTER_MONUMENTS } from '@castles/core/test/places';
import { act, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { catalogueOf } from '../../../bench/support/largeCatalogue';
import { symbolNameOf } from '@/components/ui/symbolArt';
import { MapCanvas } from '@/features/map/components/MapCanvas';
import {
  boundsOf,
  contains,
  MAX_ZOOM,
  MIN_ZOOM,
  shifted,
  wholeCountry,
} from '@/features/map/services/viewport';
import '@/providers/AppProviders';
import {
  becomeReady,
  countOf,
  MAP_SIZE,
  nativeMap,
  nativeMarkers,
  positionOf,
  press,
  settleAt,
  symbolOf,
} from './nativeMap';

const TEN_TIMES = catalogueOf(10 * STARTER_MONUMENTS.length);
const PRAGUE = { lat: 50.087, lon: 14.421 };
// Clusters are closest together at a whole zoom, and furthest apart just before the next.
const ZOOMS = [...Array.from({ length: 13 }, (_, step) => MIN_ZOOM + step + 0.001), 7.99, 12.99, MAX_ZOOM];

const lookOf = (point) => ({ symbol: symbolNameOf(point), label: point.id });
const sumOf = (markers) => markers.reduce((sum, marker) => sum + countOf(marker), 0);

async function showCanvas(props) {
  const canvas = (changes) => (
    <MapCanvas
      label="Map"
      size={MAP_SIZE}
      start={wholeCountry(MAP_SIZE)}
      lookOf={lookOf}
      onSelect={jest.fn()}
      onOpenCluster={jest.fn()}
      {...props}
      {...changes}
    />
  );
  render(canvas());
  await becomeReady();
  return (changes) => act(async () => screen.rerender(canvas(changes)));
}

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
    await showCanvas({ points, fix, selectedId: KARLSTEJN.id });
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
      shown += sumOf(
        nativeMarkers().filter((marker) => contains(boundsOf(view, MAP_SIZE), positionOf(marker))),
      );
    }
  }
  expect(points.length).toBeGreaterThan(0);
  expect(shown).toBe(points.length);
});

it('shows the right markers after the catalogue has changed', async () => {
  const change = await showCanvas({ points: STARTER_MONUMENTS, selectedId: KARLSTEJN.id });
  const fewer = STARTER_MONUMENTS.filter((_, index) => index % 3 === 0);
  await change({ points: fewer });
  expect(sumOf(nativeMarkers())).toBe(fewer.length);
  await change({ points: STARTER_MONUMENTS });
  expect(sumOf(nativeMarkers())).toBe(STARTER_MONUMENTS.length);
});

it('names a zoom at which a tapped cluster has fallen apart', async () => {
  const onOpenCluster = jest.fn();
  const points = [KARLSTEJN, { ...KARLSTEJN, ...northOf(KARLSTEJN, 60), id: 'neighbour' }];
  await showCanvas({ points, onOpenCluster });
  await press(screen.getByLabelText('2 monuments'));
  const [{ members, splitZoom }] = onOpenCluster.mock.lastCall;
  expect(members).toEqual(points);
  await settleAt({ ...KARLSTEJN, zoom: splitZoom });
  expect(nativeMarkers().map(countOf)).toEqual([1, 1]);
});

it('stops picturing a cluster once it is laid out, and again after it is highlighted', async () => {
  const change = await showCanvas({ points: [KARLSTEJN, { ...KARLSTEJN, id: 'twin' }] });
  const cluster = () => screen.getByLabelText('2 monuments');
  for (const selectedId of [undefined, 'twin']) {
    await change({ selectedId });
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
  expect(symbolOf(marker)).toBe('castle-accessible');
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
