import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { sendVisitAgain } from '@/data/visits/changeVisit.service';

export function useSendVisitAgain(id: string): UseMutationResult<void, Error, void> {
  return useMutation({ mutationFn: () => sendVisitAgain(id) });
}
