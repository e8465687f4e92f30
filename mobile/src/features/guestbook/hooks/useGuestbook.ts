import { deleteEntry, getGuestbook, getOwnEntries } from '@castles/core/api/guestbook';
import type { GuestbookEntry, OwnEntry } from '@castles/core/models/guestbook';
import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { type Pages, usePages } from '@/hooks/usePages';
import { callServer } from '@/data/session/callServer';
import { onAppEvent } from '@/services/appEvents';
import { QueryRoot } from '@/services/query/queryClient';
import { useSession } from '@/data/session/sessionStore';
import { BY_PEOPLE, refetchWhatPeopleWrote } from '@/features/moderation/hooks/useModeration';
import { writeEntry } from '../services/writeEntry.service';

export function useLatestEntries(
  monumentId: string,
): UseQueryResult<{ entries: GuestbookEntry[]; hasMore: boolean }> {
  return useQuery({
    queryKey: [QueryRoot.server, BY_PEOPLE, 'latestEntries', monumentId],
    queryFn: () => callServer(getGuestbook, { params: { monumentId }, query: {} }),
    refetchOnMount: 'always',
  });
}

export function useBookPages(monumentId: string): Pages<GuestbookEntry> {
  return usePages([BY_PEOPLE, 'book', monumentId], async (after) => {
    const { entries, next } = await callServer(getGuestbook, { params: { monumentId }, query: { after } });
    return { items: entries, next };
  });
}

export function useOwnEntries(monumentId: string, isWanted: boolean): UseQueryResult<OwnEntry[]> {
  const hasToken = useSession(({ token }) => token !== null);
  return useQuery({
    queryKey: [QueryRoot.server, BY_PEOPLE, 'ownEntries', monumentId],
    queryFn: async () => (await callServer(getOwnEntries, { params: { monumentId } })).entries,
    enabled: isWanted && hasToken,
    refetchOnMount: 'always',
  });
}

/** A synced change to a visit can take its entry out of a book. */
export function useRefetchAfterSync(hasOwnEntry: boolean): void {
  useEffect(() => {
    if (!hasOwnEntry) return undefined;
    return onAppEvent('visitsChanged', ({ origin }) => origin === 'server' && void refetchWhatPeopleWrote());
  }, [hasOwnEntry]);
}

export const useDisplayName = (): string => useSession(({ user }) => user?.displayName ?? '');

export function useEntryWriting(
  monumentId: string,
  visitId: string,
  onWritten: () => void,
): UseMutationResult<void, Error, string> {
  return useMutation({
    mutationFn: (text: string) => writeEntry(monumentId, visitId, text),
    onSuccess: () => refetchWhatPeopleWrote().then(onWritten),
  });
}

export function useEntryDeletion(onDeleted: () => void): UseMutationResult<void, Error, GuestbookEntry> {
  return useMutation({
    mutationFn: ({ id, monumentId }: GuestbookEntry) =>
      callServer(deleteEntry, { params: { monumentId, entryId: id } }),
    onSuccess: onDeleted,
    onSettled: refetchWhatPeopleWrote,
  });
}
