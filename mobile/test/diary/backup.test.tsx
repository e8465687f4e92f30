import { once } from 'node:events';
import { createServer } from 'node:http';
import { KARLSTEJN } from '@castles/core/test/places';
import { act, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { attachPhotos } from '@/data/photos/photoStore';
import { useSession } from '@/data/session/sessionStore';
import { readBackupStatus } from '@/data/sync/backupStatus.service';
import { keepQueriesFresh } from '@/data/sync/keepQueriesFresh';
import { syncNow } from '@/data/sync/startSync.service';
import { addVisit } from '@/data/visits/visitStore';
import { DiaryScreen } from '@/features/diary/screens/DiaryScreen';
import { phoneDatabase } from '@/services/database/phoneDatabase';
import { openPhoneData, renderScreen } from '../support/renderApp';

let mockUrl;
jest.mock('@/data/session/callServer', () => ({
  callServer: (...call) => require('@/services/api/transport').createCall(mockUrl)(...call),
}));

const SLOW_MACHINE = { timeout: 20_000 };
const AT = '2026-06-10T10:00:00.000Z';
const VISIT = { id: crypto.randomUUID(), monumentId: KARLSTEJN.id, visitedAt: AT, method: 'manual' };

it('fetches another phone’s note when the Diary is pulled down', async () => {
  const stored = { ...VISIT, note: 'From this phone', createdAt: AT, updatedAt: AT, deleted: false };
  const server = createServer(({ url }, response) => {
    response.writeHead(url === '/sync' ? 200 : 404, {
      'content-type': 'application/json',
      connection: 'close',
    });
    const error = { code: 'not_found', message: 'Not found' };
    response.end(
      JSON.stringify(
        url === '/sync' ? { cursor: '1', more: false, visits: [stored], rejected: [] } : { error },
      ),
    );
  });
  await once(server.listen(0, '127.0.0.1').unref(), 'listening');
  mockUrl = `http://127.0.0.1:${server.address().port}`;
  useSession.setState({ user: { id: 'eva' }, token: 'token' });
  keepQueriesFresh();
  await renderScreen(DiaryScreen);
  await screen.findByText(stored.note, {}, SLOW_MACHINE);
  await act(syncNow);

  stored.note = 'From the other phone';
  await act(async () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
  expect(await screen.findByText(stored.note, {}, SLOW_MACHINE)).toBeTruthy();
});

it('does not call a photo waiting once another phone has deleted its visit', async () => {
  await openPhoneData();
  useSession.setState({ user: { id: 'petr' }, token: 'token' });
  await addVisit(phoneDatabase, 'petr', VISIT, new Date());
  await attachPhotos(phoneDatabase, 'petr', VISIT.id, [crypto.randomUUID()], new Date());
  expect((await readBackupStatus()).waiting).toBe(2);
  await phoneDatabase.run(`UPDATE visits SET deleted = 1, sync_state = 'synced'`);
  expect((await readBackupStatus()).waiting).toBe(0);
});
