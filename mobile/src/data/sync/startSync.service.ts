import type { PulledVisit } from '@castles/core/api/sync';
import { create } from 'zustand';
import { callServer } from '@/data/session/callServer';
import type { Call } from '@/services/api/transport';
import { emitAppEvent, onAppEvent } from '@/services/appEvents';
import { phoneDatabase } from '@/services/database/phoneDatabase';
import { onForeground } from '@/services/lifecycle/foreground';
import { onReconnect } from '@/services/network/connection';
import { useSession } from '@/data/session/sessionStore';
import { refreshCatalogue, useCatalogueIndex } from '@/data/catalogue/catalogue.service';
import { syncLists } from '@/data/lists/syncLists.service';
import { syncVisitPhotos } from '@/data/photos/syncVisitPhotos.service';
import type { SyncRun } from './types';
import { exchangeVisits } from '@/data/visits/exchangeVisits.service';
import { passScheduler } from './passScheduler';

/** Photos travel apart from visits and lists, so that a new visit never waits for an upload. */
type Lane = 'records' | 'photos';

interface LaneProgress {
  isSyncing: boolean;
  /** What stopped the last pass. */
  error: unknown;
}

const AT_REST: LaneProgress = { isSyncing: false, error: null };

export const useSyncProgress = create<Record<Lane, LaneProgress>>(() => ({
  records: AT_REST,
  photos: AT_REST,
}));

const setProgress = (lane: Lane, change: Partial<LaneProgress>): void =>
  useSyncProgress.setState((lanes) => ({ [lane]: { ...lanes[lane], ...change } }));

/** Aborted and replaced whenever the token changes. */
let whileSignedIn = new AbortController();

function announce(pulled: readonly PulledVisit[]): void {
  emitAppEvent('visitsChanged', { origin: 'server' });
  const { byId } = useCatalogueIndex.getState();
  if (pulled.some(({ monumentId, deleted }) => !deleted && !byId(monumentId))) void refreshCatalogue();
}

async function runPass(lane: Lane, exchange: (run: SyncRun) => Promise<void>): Promise<void> {
  const { user, token } = useSession.getState();
  if (!user || !token) return;
  const { signal } = whileSignedIn;
  const call: Call = (endpoint, request) => callServer(endpoint, { signal, ...request, token });
  setProgress(lane, { isSyncing: true });
  try {
    await exchange({ db: phoneDatabase, owner: user.id, call, signal });
    setProgress(lane, AT_REST);
  } catch (error) {
    setProgress(lane, { isSyncing: false, error: signal.aborted ? null : error });
    if (!signal.aborted) throw error;
  }
}

const syncRecords: () => Promise<void> = passScheduler((pageSize) =>
  runPass('records', async (run) => {
    await exchangeVisits(run, { pageSize, onChanged: announce });
    await syncLists(run);
    void syncPhotos();
  }),
);

// A photo can fail because the server lacks its visit, so a retry starts with the records.
const syncPhotos = passScheduler(() => runPass('photos', syncVisitPhotos), syncRecords);

export function startSync(): void {
  const sync = (): void => void syncRecords();
  useSession.subscribe((now, before) => {
    if (now.token === before.token) return;
    whileSignedIn.abort();
    whileSignedIn = new AbortController();
    for (const lane of ['records', 'photos'] as const) setProgress(lane, { error: null });
    sync();
  });
  onAppEvent('visitsChanged', ({ origin }) => origin === 'local' && sync());
  onAppEvent('syncWanted', sync);
  onReconnect(sync);
  onForeground(sync);
  sync();
}
