import type { HeldDiary } from '@castles/core/transfer/archive/planRestore';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { currentOwner } from '@/data/session/sessionStore';
import { phoneDatabase } from '@/services/database/phoneDatabase';
import { QueryRoot } from '@/services/query/queryClient';
import { type DiarySize, readDiarySize, readWholeDiary } from './wholeDiary';

export function useWholeDiary(): UseQueryResult<HeldDiary> {
  return useQuery({
    queryKey: [QueryRoot.visits, 'whole'],
    queryFn: () => readWholeDiary(phoneDatabase, currentOwner()),
    // It is large, and a change to a list does not refresh it.
    gcTime: 0,
    structuralSharing: false,
  });
}

export function useDiarySize(): UseQueryResult<DiarySize> {
  return useQuery({
    queryKey: [QueryRoot.visits, 'size'],
    queryFn: () => readDiarySize(phoneDatabase, currentOwner()),
    refetchOnMount: 'always',
  });
}
