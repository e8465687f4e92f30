import { blockUser, createReport, getBlocks, unblockUser } from '@castles/core/api/moderation';
import type { BlockedUser, Report } from '@castles/core/models/report';
import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { callServer } from '@/data/session/callServer';
import { QueryRoot } from '@/services/query/queryClient';
import { readAgain } from '@/services/query/readAgain';
import { useSession } from '@/data/session/sessionStore';

/** Follows the root in the key of every query that a report, a block or an entry can change. */
export const BY_PEOPLE = 'byPeople';

export function refetchWhatPeopleWrote(): Promise<void> {
  return readAgain([QueryRoot.server, BY_PEOPLE]);
}

export const useOwnUserId = (): string | undefined => useSession(({ user }) => user?.id);

/** Sends a report or a block. `onDone` comes before the refetch, which takes the item off the screen. */
export function useReportOrBlock(
  onDone: (request: Report | BlockedUser) => void,
): UseMutationResult<void, Error, Report | BlockedUser> {
  return useMutation({
    mutationFn: (request: Report | BlockedUser) =>
      'reason' in request
        ? callServer(createReport, { body: request })
        : callServer(blockUser, { params: { userId: request.id } }),
    onSuccess(_, request) {
      onDone(request);
      void refetchWhatPeopleWrote();
    },
  });
}

export function useBlockedUsers(): UseQueryResult<BlockedUser[]> {
  return useQuery({
    queryKey: [QueryRoot.server, BY_PEOPLE, 'blocks'],
    queryFn: async () => (await callServer(getBlocks, {})).users,
  });
}

export function useUnblocking(userId: string): UseMutationResult<void, Error, void> {
  return useMutation({
    mutationFn: () => callServer(unblockUser, { params: { userId } }),
    onSuccess: refetchWhatPeopleWrote,
  });
}
