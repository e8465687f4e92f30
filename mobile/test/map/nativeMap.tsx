import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { regionOf } from '@/features/map/components/google/regions';
import { symbolNameOf } from '@/components/ui/symbolArt';
import { MapCanvas } from '@/features/map/components/MapCanvas';
import { wholeCountry } from '@/features/map/services/viewport';
import '@/providers/AppProviders';

/** What is left of a 390 × 844 phone above its tab bar. */
export const MAP_SIZE = { width: 390, height: 754 };

export const PATIENCE = { timeout: 20_000 };

export const nativeMap = () => screen.UNSAFE_getByType('NativeMap');

export const nativeMarkers = () =>
  screen.UNSAFE_root.findAll(({ type }) => type === 'AIRGoogleMapMarker' || type === 'RNMapsMarker');

/** The name of a marker's image. */
export const symbolOf = ({ props }) => (props.icon ?? props.image)?.testUri.match(/([\w-]+)\.png$/)[1];

export const positionOf = ({ props }) => ({
  lat: props.coordinate.latitude,
  lon: props.coordinate.longitude,
});

/** How many monuments a marker stands for. */
export const countOf = ({ props: { accessibilityLabel } }) =>
  accessibilityLabel ? Number(accessibilityLabel.replace(',', '').match(/^(\d+) monuments$/)?.[1] ?? 1) : 0;

export const press = (marker) => act(async () => marker.props.onPress({ nativeEvent: {} }));

export const becomeReady = () => act(async () => nativeMap().props.onMapReady());

const lookOf = (point) => ({ symbol: symbolNameOf(point), label: point.id });

/** Renders the map alone, and gives the way to change its props. */
export async function showCanvas(props) {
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

export async function layOutMap() {
  fireEvent(await screen.findByTestId('map-frame'), 'layout', { nativeEvent: { layout: MAP_SIZE } });
  await screen.findByLabelText(/^Map (of|around) /, {}, PATIENCE);
  await becomeReady();
}

export const settleAt = (viewport, size = MAP_SIZE) =>
  act(async () =>
    nativeMap().props.onRegionChangeComplete({ nativeEvent: { region: regionOf(viewport, size) } }),
  );

/** Where the map was told to go, in order. */
export const flights = () =>
  nativeMap().props.cameraMoves.map(({ center, zoom }) => ({
    lat: center.latitude,
    lon: center.longitude,
    zoom,
  }));

/** Ends the last flight, as the native map would. */
export const land = () => settleAt(flights().at(-1));
