import { KARLSTEJN } from '@castles/core/test/places';
import { fireEvent, screen } from '@testing-library/react-native';
import { VisitScreen } from '@/features/diary/screens/VisitScreen';
import { addVisit } from '@/data/visits/visitStore';
import { TEXTS } from '@/providers/texts';
import { phoneDatabase } from '@/services/database/phoneDatabase';
import { keepQueriesFresh } from '@/data/sync/keepQueriesFresh';
import { useSession } from '@/data/session/sessionStore';
import { openPhoneData, renderScreen } from '../support/renderApp';

const SLOW_MACHINE = { timeout: 20_000 };

it("shows a refused visit's reason, and puts it back in the queue on request", async () => {
  const [code, reason] = Object.entries(TEXTS.sync.en.rejection)[0];
  useSession.setState({ user: { id: 'me', entitlement: 'free', entitlementExpiresAt: null }, token: null });
  keepQueriesFresh();
  await openPhoneData();
  const visit = { id: 'v', monumentId: KARLSTEJN.id, visitedAt: '2026-06-10T10:00:00Z', method: 'gps' };
  await addVisit(phoneDatabase, 'me', visit, new Date());
  await phoneDatabase.run(`UPDATE visits SET sync_state = 'failed', sync_error = ?`, code);

  await renderScreen(VisitScreen, { id: 'v' });
  expect(await screen.findByText(reason, {}, SLOW_MACHINE)).toBeTruthy();
  expect(screen.getByRole('button', { name: 'Delete visit' })).toBeEnabled();
  fireEvent.press(screen.getAllByRole('button', { name: 'Try again' })[0]);
  expect(await screen.findByText('Backup stopped', {}, SLOW_MACHINE)).toBeTruthy();
  expect(screen.queryByText(reason)).toBeNull();
  expect(await phoneDatabase.first('SELECT sync_state FROM visits')).toEqual({ sync_state: 'pending' });
});
