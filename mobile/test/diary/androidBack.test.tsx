import { KARLSTEJN } from '@castles/core/test/places';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, Text } from 'react-native';
import { keepQueriesFresh } from '@/data/sync/keepQueriesFresh';
import { addVisit } from '@/data/visits/visitStore';
import { openVisit } from '@/features/diary/services/openVisit';
import { ScreenTree } from '@/navigation/ScreenTree';
import { AppProviders } from '@/providers/AppProviders';
import { phoneDatabase } from '@/services/database/phoneDatabase';
import { queryClient } from '@/services/query/queryClient';
import { openPhoneData } from '../support/renderApp';

// Jest loads the files of iOS, whose BackHandler does nothing.
jest.mock('react-native/Libraries/Utilities/BackHandler', () =>
  jest.requireActual('react-native/Libraries/Utilities/BackHandler.android'),
);
jest.mock('expo-linking', () => ({ createURL: () => 'castles://' }));
jest.mock('@/navigation/screens', () => ({
  SCREENS: [
    {
      name: 'Map',
      tab: 'Map',
      path: '',
      component: function Home() {
        return mockHome();
      },
    },
    {
      name: 'Visit',
      tab: 'Map',
      path: ':id',
      component: require('@/features/diary/screens/VisitScreen').VisitScreen,
    },
  ],
}));

const mockHome = () => <Text>Home</Text>;

const TEXT = 'Goats on the wall';
const SLOW_MACHINE = { timeout: 20_000 };
const savedNote = async (id) => (await phoneDatabase.first('SELECT note FROM visits WHERE id = ?', id)).note;

beforeAll(async () => {
  keepQueriesFresh();
  await openPhoneData();
});

async function launchOn(id) {
  const visit = { id, monumentId: KARLSTEJN.id, visitedAt: '2026-06-10T10:00:00Z', method: 'gps' };
  await addVisit(phoneDatabase, 'guest', visit, new Date());
  render(
    <AppProviders>
      <ScreenTree />
    </AppProviders>,
  );
  await screen.findByText('Home', {}, SLOW_MACHINE);
  await act(async () => openVisit(id));
  return screen.findByLabelText('Note', {}, SLOW_MACHINE);
}

async function save() {
  fireEvent.press(screen.getByRole('button', { name: 'Save note' }));
  await waitFor(() => expect(screen.queryByRole('button', { name: 'Save note' })).toBeNull(), SLOW_MACHINE);
}

it("leaves on Android's Back without a question, and has the typed note after the app was ended", async () => {
  fireEvent.changeText(await launchOn('back'), TEXT);
  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
  expect(screen.queryByLabelText('Note')).toBeNull();
  expect(await savedNote('back')).toBeNull();

  screen.unmount();
  queryClient.clear();
  expect(await launchOn('back')).toHaveDisplayValue(TEXT);
  await save();
  expect(await savedNote('back')).toBe(TEXT);
  expect(await phoneDatabase.all('SELECT * FROM drafts')).toEqual([]);
});

it('says that a full disk keeps no draft, and holds the text until it can be saved', async () => {
  const field = await launchOn('full');
  await phoneDatabase.script(`
    CREATE TABLE ballast (bytes);
    CREATE TRIGGER fill AFTER INSERT ON drafts BEGIN INSERT INTO ballast VALUES (zeroblob(1000000)); END;
    PRAGMA max_page_count = 1`);
  fireEvent.changeText(field, TEXT);
  await screen.findByText(/out of storage/, {}, SLOW_MACHINE);
  await act(() => queryClient.refetchQueries());
  expect(field).toHaveDisplayValue(TEXT);

  await phoneDatabase.script('PRAGMA max_page_count = 1000000; DROP TRIGGER fill');
  await save();
  expect(await savedNote('full')).toBe(TEXT);
});
