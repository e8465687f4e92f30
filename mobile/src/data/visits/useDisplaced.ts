import { useMutation, type UseMutationResult, useQuery } from '@tanstack/react-query';
import { currentOwner } from '@/data/session/sessionStore';
import { trustedNow } from '@/data/sync/trustedTime';
import { phoneDatabase } from '@/services/database/phoneDatabase';
import { QueryRoot } from '@/services/query/queryClient';
import { writeDiary } from './changeVisit.service';
import { type Displaced, dropDisplaced, readDisplaced, takeBackDisplaced } from './displacedStore';

export function useDisplaced(): Displaced[] {
  const queryFn = (): Promise<Displaced[]> => readDisplaced(phoneDatabase, currentOwner());
  return useQuery({ queryKey: [QueryRoot.visits, 'displaced'], queryFn }).data ?? [];
}

export function useDisplacedChoice(shown: Displaced): UseMutationResult<void, Error, 'takeBack' | 'drop'> {
  return useMutation({
    mutationFn: (choice) =>
      writeDiary((tx, owner) =>
        choice === 'drop'
          ? dropDisplaced(tx, owner, shown)
          : takeBackDisplaced(tx, owner, shown, trustedNow()),
      ),
  });
}
