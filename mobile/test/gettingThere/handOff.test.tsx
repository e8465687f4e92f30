import { act, renderHook } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { usePlaceActions } from '@/features/gettingThere/hooks/usePlaceActions';
import { AppProviders } from '@/providers/AppProviders';
import { useToast } from '@/services/feedback/toasts';

const PLACE = { lat: 49.9352, lon: 14.1838 };

async function handOver(name) {
  const { result } = renderHook(usePlaceActions, { wrapper: AppProviders });
  await act(async () => result.current.openInMaps(PLACE, name));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

test.each([
  ['ios', 'maps://?ll=49.9352,14.1838&q=P%2BR%20%26%20%C5%A0t%C3%ADt%20sever'],
  ['android', 'geo:49.9352,14.1838?q=49.9352,14.1838(P%2BR%20%26%20%C5%A0t%C3%ADt%20sever)'],
])('on %s a place goes to the maps app by position, with its name as a label', async (system, address) => {
  jest.replaceProperty(Platform, 'OS', system);
  const open = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await handOver('P+R & Štít (sever)');
  expect(open).toHaveBeenLastCalledWith(address);
});

test('without a maps app the user is given the coordinates', async () => {
  jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('No app'));
  await handOver('Car park');
  expect(useToast.getState().message).toBe(
    'No maps app could open it. The coordinates are 49.93520, 14.18380',
  );
});
