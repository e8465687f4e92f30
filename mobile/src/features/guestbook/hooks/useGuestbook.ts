import { deleteEntry, getEntryOfVisit, getGuestbook } from '@castles/core/api/guestbook';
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

/** Null where the visit has no entry. It is not asked for a guest. */
export function useEntryOfVisit(visitId: string): UseQueryResult<OwnEntry | null> {
  const query = useQuery({
    queryKey: [QueryRoot.server, BY_PEOPLE, 'entryOfVisit', visitId],
    queryFn: async () => (await callServer(getEntryOfVisit, { params: { visitId } })).entry,
    enabled: useSession(({ token }) => token !== null),
    refetchOnMount: 'always',
  });
  // A synced change to the visit can move its entry to another book, or take it out.
  const mayHaveEntry = query.isEnabled && query.data !== null;
  useEffect(
    () => (mayHaveEntry ? onAppEvent('visitsExchanged', () => void refetchWhatPeopleWrote()) : undefined),
    [mayHaveEntry],
  );
  return query;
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
    onError: () => void refetchWhatPeopleWrote(),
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
