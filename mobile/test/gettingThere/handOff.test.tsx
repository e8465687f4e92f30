import { act, fireEvent, renderHook, screen } from '@testing-library/react-native';
import { KARLSTEJN } from '@castles/core/test/places';
import { Linking, Platform } from 'react-native';
import { usePlaceActions } from '@/features/gettingThere/hooks/usePlaceActions';
import { MonumentScreen } from '@/features/monument/screens/MonumentScreen';
import { AppProviders } from '@/providers/AppProviders';
import { renderScreen } from '../support/renderApp';

const PLACE = { lat: 49.9352, lon: 14.1838 };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

async function tapMapsAppOffline() {
  jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Network request failed'));
  await renderScreen(MonumentScreen, { id: KARLSTEJN.id });
  await screen.findByRole('button', { name: 'Try again' });
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Maps app' })));
}

test('a guest with no signal opens a monument in the maps app, or is given its coordinates where there is none', async () => {
  const open = jest
    .spyOn(Linking, 'openURL')
    .mockRejectedValue(new Error('No Activity found to handle Intent'));
  await tapMapsAppOffline();
  expect(open).toHaveBeenLastCalledWith(`maps://?ll=${KARLSTEJN.lat},${KARLSTEJN.lon}&q=Karl%C5%A1tejn`);
  expect(
    screen.getByText(/^No maps app could open it. The coordinates are 49.939\d\d, 14.18\d\d\d$/),
  ).toBeTruthy();
});

test.each([
  ['ios', 'maps://?ll=49.9352,14.1838&q=P%2BR%20%26%20%C5%A0t%C3%ADt%20sever'],
  ['android', 'geo:49.9352,14.1838?q=49.9352,14.1838(P%2BR%20%26%20%C5%A0t%C3%ADt%20sever)'],
])('on %s a place goes to the maps app by position, with its name as a label', async (system, address) => {
  jest.replaceProperty(Platform, 'OS', system);
  const open = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const { result } = renderHook(usePlaceActions, { wrapper: AppProviders });
  await act(async () => result.current.openInMaps(PLACE, 'P+R & Štít (sever)'));
  expect(open).toHaveBeenLastCalledWith(address);
});
