import type { PulledVisit } from '@castles/core/api/sync';
import { create } from 'zustand';
import { callServer } from '../../../services/api/callServer';
import type { Call } from '../../../services/api/transport';
import { emitAppEvent, onAppEvent } from '../../../services/appEvents';
import { phoneDatabase } from '../../../services/database/phoneDatabase';
import { onForeground } from '../../../services/lifecycle/foreground';
import { onReconnect } from '../../../services/network/connection';
import { useSession } from '../../../services/session/sessionStore';
import { refreshCatalogue, useCatalogueIndex } from '../../catalogue/services/catalogue.service';
import { syncLists } from '../../lists/services/syncLists.service';
import { syncVisitPhotos } from '../../visitPhotos/services/syncVisitPhotos.service';
import { exchangeVisits } from './exchangeVisits.service';
import { passScheduler } from './passScheduler';

interface SyncProgress {
  isSyncing: boolean;
  /** What stopped the last pass. */
  error: unknown;
}

export const useSyncProgress = create<SyncProgress>(() => ({ isSyncing: false, error: null }));

/** Aborted and replaced whenever the token changes. */
let whileSignedIn = new AbortController();

function announce(pulled: readonly PulledVisit[]): void {
  emitAppEvent('visitsChanged', { origin: 'server' });
  const { byId } = useCatalogueIndex.getState();
  if (pulled.some(({ monumentId, deleted }) => !deleted && !byId(monumentId))) void refreshCatalogue();
}

async function runPass(pageSize: number): Promise<void> {
  const { user, token } = useSession.getState();
  if (!user || !token) return;
  const { signal } = whileSignedIn;
  const call: Call = (endpoint, request) => callServer(endpoint, { signal, ...request, token });
  const run = { db: phoneDatabase, owner: user.id, call, signal };
  useSyncProgress.setState({ isSyncing: true });
  try {
    await exchangeVisits(run, { pageSize, onChanged: announce });
    await syncLists(run);
    await syncVisitPhotos(run);
    useSyncProgress.setState({ isSyncing: false, error: null });
  } catch (error) {
    useSyncProgress.setState({ isSyncing: false, error: signal.aborted ? null : error });
    if (!signal.aborted) throw error;
  }
}

export const syncNow = passScheduler(runPass);

export function startSync(): void {
  const sync = (): void => void syncNow();
  useSession.subscribe((now, before) => {
    if (now.token === before.token) return;
    whileSignedIn.abort();
    whileSignedIn = new AbortController();
    useSyncProgress.setState({ error: null });
    sync();
  });
  onAppEvent('visitsChanged', ({ origin }) => origin === 'local' && sync());
  onAppEvent('syncWanted', sync);
  onReconnect(sync);
  onForeground(sync);
  sync();
}
