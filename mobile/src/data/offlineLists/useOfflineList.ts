import { useMutation, useQuery } from '@tanstack/react-query';
import { readCopySummaries } from '@/data/details/detailStore';
import { currentOwner } from '@/data/session/sessionStore';
import { phoneDatabase } from '@/services/database/phoneDatabase';
import {
  type DownloadState,
  keepListOffline,
  OFFLINE_KEY,
  updateOfflineCopies,
  useDownloadState,
} from './offlineLists.service';
import { isListOffline, readPhotoSizes } from './offlineStore';

/** What the phone holds of a list. */
interface Held {
  places: number;
  missingPhotos: number;
  bytes: number;
}

const NOTHING_YET: Held = { places: 0, missingPhotos: 0, bytes: 0 };

interface OfflineList extends DownloadState {
  /** Null for a list that is not kept offline, and undefined until that is known. */
  held: Held | null | undefined;
  setKept(isKept: boolean): void;
  retry(): void;
}

async function readHeld(listId: string, placeIds: readonly string[]): Promise<Held | null> {
  const owner = currentOwner();
  if (!(await isListOffline(phoneDatabase, owner, listId))) return null;
  const copies = await readCopySummaries(phoneDatabase, owner, placeIds);
  const sizes = await readPhotoSizes(phoneDatabase);
  const photoBytes = copies.flatMap(({ firstPhotoIds }) => firstPhotoIds.map((id) => sizes.get(id) ?? 0));
  return {
    places: copies.length,
    missingPhotos: photoBytes.filter((bytes) => bytes === 0).length,
    bytes: [...photoBytes, ...copies.map(({ bytes }) => bytes)].reduce((total, bytes) => total + bytes, 0),
  };
}

export function useOfflineList(listId: string, placeIds: readonly string[]): OfflineList {
  const download = useDownloadState();
  const held = useQuery({
    queryKey: [...OFFLINE_KEY, 'list', listId, [...placeIds].sort().join()],
    queryFn: () => readHeld(listId, placeIds),
    placeholderData: (previous) => previous,
  });
  const change = useMutation({ mutationFn: (isKept: boolean) => keepListOffline(listId, isKept) });
  const isStarting = change.isPending && change.variables;
  return {
    ...download,
    isRunning: download.isRunning || isStarting,
    error: change.error ?? held.error ?? (held.data && download.error),
    held: isStarting ? NOTHING_YET : held.data,
    setKept: change.mutate,
    retry: updateOfflineCopies,
  };
}
