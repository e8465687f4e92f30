import type { Language } from '@castles/core/models/primitives';
import { QueryObserver } from '@tanstack/react-query';
import i18next from 'i18next';
import { create } from 'zustand';
import { useCatalogueIndex } from '@/data/catalogue/catalogue.service';
import { deleteSavedDetails } from '@/data/details/detailStore';
import { listsQuery } from '@/data/lists/listsQuery';
import { photoFolder } from '@/data/photos/photoFiles';
import { mayNow } from '@/data/plan/planState';
import { callServer } from '@/data/session/callServer';
import { currentOwner, useSession } from '@/data/session/sessionStore';
import { phoneDatabase } from '@/services/database/phoneDatabase';
import { logError } from '@/services/errors/logError';
import { onForeground } from '@/services/lifecycle/foreground';
import { onReconnect } from '@/services/network/connection';
import { queryClient, QueryRoot } from '@/services/query/queryClient';
import { readAgain } from '@/services/query/readAgain';
import { type Download, downloadCopies, type DownloadProgress, removeUnwantedPhotos } from './downloadCopies';
import { readOfflinePlaces, setListOffline } from './offlineStore';

export const OFFLINE_KEY = [QueryRoot.phone, 'offline'];

export const offlinePhotos = photoFolder('offline-photos');

export interface DownloadState {
  isRunning: boolean;
  progress: DownloadProgress | null;
  /** What stopped the last download. */
  error: unknown;
}

export const useDownloadState = create<DownloadState>(() => ({
  isRunning: false,
  progress: null,
  error: null,
}));

async function bringUpToDate(signal: AbortSignal): Promise<void> {
  if (signal.aborted) return;
  const download: Download = {
    db: phoneDatabase,
    owner: currentOwner(),
    call: callServer,
    signal,
    language: i18next.language as Language,
    files: offlinePhotos,
    onProgress: (progress) => useDownloadState.setState({ progress }),
  };
  const places = await readOfflinePlaces(phoneDatabase, useCatalogueIndex.getState());
  await removeUnwantedPhotos(download, places);
  const own = places.get(download.owner);
  if (own && mayNow('customLists')) await downloadCopies(download, own);
}

let latest = { stop: new AbortController(), ended: Promise.resolve() };

/** Makes the phone hold what its offline lists ask for. A download under way gives way, losing nothing it has saved. */
export function updateOfflineCopies(): void {
  latest.stop.abort();
  const stop = new AbortController();
  useDownloadState.setState({ isRunning: true, error: null });
  const ended = latest.ended
    .then(() => bringUpToDate(stop.signal))
    .catch((error: unknown) => {
      logError('offline list', error);
      useDownloadState.setState({ error });
    })
    .then(() => readAgain(OFFLINE_KEY))
    .then(() => useDownloadState.setState({ isRunning: stop.signal.aborted, progress: null }));
  latest = { stop, ended };
}

/** Turning it off deletes the copies that no other offline list needs. */
export async function keepListOffline(listId: string, isOffline: boolean): Promise<void> {
  const owner = currentOwner();
  latest.stop.abort();
  try {
    await phoneDatabase.transaction(async (tx) => {
      const wanted = async (): Promise<string[]> =>
        (await readOfflinePlaces(tx, useCatalogueIndex.getState())).get(owner) ?? [];
      const before = await wanted();
      await setListOffline(tx, owner, listId, isOffline);
      const after = new Set(await wanted());
      await deleteSavedDetails(
        tx,
        owner,
        before.filter((id) => !after.has(id)),
      );
    });
  } finally {
    updateOfflineCopies();
  }
  await readAgain(OFFLINE_KEY);
}

/** From now on the copies follow their lists, and a download that was cut goes on by itself. */
export function keepOfflineListsFresh(): void {
  const lists = new QueryObserver(queryClient, { ...listsQuery, notifyOnChangeProps: ['data'] });
  lists.subscribe(updateOfflineCopies);
  useSession.subscribe((now, before) => now.token !== before.token && updateOfflineCopies());
  i18next.on('languageChanged', updateOfflineCopies);
  onReconnect(updateOfflineCopies);
  onForeground(updateOfflineCopies);
}
