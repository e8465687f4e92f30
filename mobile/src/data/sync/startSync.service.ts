import { create } from 'zustand';
import { refreshCatalogue, useCatalogueIndex } from '@/data/catalogue/catalogue.service';
import { callServer } from '@/data/session/callServer';
import { ownerOf, useSession } from '@/data/session/sessionStore';
import type { Call } from '@/services/api/transport';
import { onAppEvent } from '@/services/appEvents';
import { phoneDatabase } from '@/services/database/phoneDatabase';
import { logError } from '@/services/errors/logError';
import { onForeground, useForeground } from '@/services/lifecycle/foreground';
import { onReconnect, useConnection } from '@/services/network/connection';
import { passScheduler } from './passScheduler';
import type { RecordKind } from './recordKind';
import { RECORD_KINDS } from './recordKinds';
import { loadClockCheck } from './trustedTime';

/** How often an app in front asks what other phones have changed. */
const POLL_MS = 25_000;

interface Progress {
  isSyncing: boolean;
  /** What stopped the last pass. */
  error?: unknown;
}

/** By the name of the kind of record. */
export const useSyncProgress = create<Record<string, Progress>>(() => ({}));

/** Aborted and replaced whenever the account or its token changes. */
let whileSignedIn = new AbortController();

async function runPass(name: string, kind: RecordKind, pageSize: number): Promise<void> {
  const session = useSession.getState();
  const { user, token } = session;
  if (!(user ? token : kind.exchangesForGuest)) return;
  const { signal } = whileSignedIn;
  const call: Call = (endpoint, request) => callServer(endpoint, { signal, ...request, token });
  useSyncProgress.setState((kinds) => ({ [name]: { ...kinds[name], isSyncing: true } }));
  try {
    await kind.exchange?.({ db: phoneDatabase, owner: ownerOf(session), call, signal }, pageSize);
  } catch (error) {
    if (signal.aborted) return;
    useSyncProgress.setState({ [name]: { isSyncing: false, error } });
    throw error;
  }
  useSyncProgress.setState({ [name]: { isSyncing: false } });
  void syncKindsAfter(kind);
}

const schedules = Object.entries(RECORD_KINDS)
  .filter(([, kind]) => 'exchange' in kind)
  .map(([name, kind]) => ({
    waitsFor: kind.waitsFor,
    requestPass: passScheduler((pageSize) => runPass(name, kind, pageSize), `sync of ${name}`),
  }));

async function syncKindsAfter(finished: RecordKind | undefined): Promise<void> {
  const due = schedules.filter(({ waitsFor }) => waitsFor === finished);
  await Promise.all(due.map(({ requestPass }) => requestPass()));
}

/** Exchanges every kind of record. It never rejects, and does not wait for photos. */
export const syncNow = (): Promise<void> => syncKindsAfter(undefined);

function poll(): void {
  if (useForeground.getState().isInFront && useConnection.getState().isOnline) void syncNow();
}

export function startSync(): void {
  const sync = (): void => void syncNow();
  loadClockCheck(phoneDatabase).catch((error: unknown) => logError('reading the clock check', error));
  useSession.subscribe((now, before) => {
    if (now.token === before.token && ownerOf(now) === ownerOf(before)) return;
    whileSignedIn.abort();
    whileSignedIn = new AbortController();
    useSyncProgress.setState({}, true);
    sync();
  });
  onAppEvent('visitsExchanged', ({ pulled }) => {
    const { byId } = useCatalogueIndex.getState();
    if (pulled.some(({ monumentId, deleted }) => !deleted && !byId(monumentId))) void refreshCatalogue();
  });
  onAppEvent('syncWanted', sync);
  onReconnect(sync);
  onForeground(sync);
  setInterval(poll, POLL_MS);
  sync();
}
