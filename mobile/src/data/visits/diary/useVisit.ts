import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { phoneDatabase } from '@/services/database/phoneDatabase';
import { queryClient, QueryRoot } from '@/services/query/queryClient';
import { currentOwner } from '@/data/session/sessionStore';
import type { LocalVisit } from '../visitStore';
import { removeVisit, saveNote, sendVisitAgain } from '../changeVisit.service';
import { readVisit } from './diaryStore';

const keyOf = (id: string): string[] => [QueryRoot.visits, 'one', id];

/** Its data is null for a visit that is not in the diary. */
export function useVisit(id: string): UseQueryResult<LocalVisit | null> {
  return useQuery({ queryKey: keyOf(id), queryFn: () => readVisit(phoneDatabase, currentOwner(), id) });
}

interface VisitChanges {
  note: UseMutationResult<boolean, Error, string>;
  removal: UseMutationResult<void, Error, void>;
  resend: UseMutationResult<void, Error, void>;
}

export function useVisitChanges(id: string): VisitChanges {
  return {
    note: useMutation({
      mutationFn: (note: string) => saveNote(id, note),
      // Done only once the saved note has been read back, so that the old one never shows again.
      onSuccess: () => queryClient.refetchQueries({ queryKey: keyOf(id) }, { cancelRefetch: false }),
    }),
    removal: useMutation({ mutationFn: () => removeVisit(id) }),
    resend: useMutation({ mutationFn: () => sendVisitAgain(id) }),
  };
}
