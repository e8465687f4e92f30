import { blockUser, createReport, getBlocks, unblockUser } from '@castles/core/api/moderation';
import type { BlockedUser, Report } from '@castles/core/models/report';
import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { callServer } from '@/data/session/callServer';
import { QueryRoot } from '@/services/query/queryClient';
import { readAgain } from '@/services/query/readAgain';
import { useSession } from '@/data/session/sessionStore';
import { requestSignIn } from '@/data/session/requestSignIn.service';

/** Follows the root in the key of every query that a report, a block or an entry can change. */
export const BY_PEOPLE = 'byPeople';

export function refetchWhatPeopleWrote(): Promise<void> {
  return readAgain([QueryRoot.server, BY_PEOPLE]);
}

interface Account {
  userId: string | undefined;
  /** Runs `action` now, or once a guest has signed in. */
  withAccount(action?: () => void): void;
}

export function useOwnAccount(): Account {
  return {
    userId: useSession(({ user }) => user?.id),
    withAccount: (action) => void requestSignIn().then((isSignedIn) => isSignedIn && action?.()),
  };
}

/** Sends a report or a block. `onDone` comes before the refetch, which takes the item off the screen. */
export function useObjection(
  onDone: (objection: Report | BlockedUser) => void,
): UseMutationResult<void, Error, Report | BlockedUser> {
  return useMutation({
    mutationFn: (objection: Report | BlockedUser) =>
      'reason' in objection
        ? callServer(createReport, { body: objection })
        : callServer(blockUser, { params: { userId: objection.id } }),
    onSuccess(_, objection) {
      onDone(objection);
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
