import { useMutation, type UseMutationResult, useQuery } from '@tanstack/react-query';
import { currentOwner } from '@/data/session/sessionStore';
import { trustedNow } from '@/data/sync/trustedTime';
import { writeDiary } from '@/data/visits/changeVisit.service';
import { phoneDatabase } from '@/services/database/phoneDatabase';
import { QueryRoot } from '@/services/query/queryClient';
import { type PastImport, readImports, undoImport, type UndoneImport } from './importStore';

export function usePastImports(): PastImport[] {
  const { data = [] } = useQuery({
    queryKey: [QueryRoot.visits, 'imports'],
    queryFn: () => readImports(phoneDatabase, currentOwner()),
  });
  return data;
}

export function useUndoImport(
  onSuccess: (undone: UndoneImport) => void,
): UseMutationResult<UndoneImport, unknown, number> {
  return useMutation({
    mutationFn: (id) => writeDiary((tx, owner) => undoImport(tx, owner, id, trustedNow())),
    onSuccess,
  });
}
