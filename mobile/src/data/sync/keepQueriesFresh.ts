import { focusManager, onlineManager } from '@tanstack/react-query';
import { onAppEvent } from '@/services/appEvents';
import { useForeground } from '@/services/lifecycle/foreground';
import { useConnection } from '@/services/network/connection';
import { ownerOf, useSession } from '@/data/session/sessionStore';
import { queryClient, QueryRoot } from '@/services/query/queryClient';
import { readAgain } from '@/services/query/readAgain';

export function keepQueriesFresh(): void {
  useConnection.subscribe(({ isOnline }) => onlineManager.setOnline(isOnline));
  useForeground.subscribe(({ isInFront }) => focusManager.setFocused(isInFront));
  onAppEvent('visitsChanged', () => void readAgain([QueryRoot.visits]));
  // The cache holds one account's data at a time, so keys need not name the owner.
  useSession.subscribe((now, before) => {
    if (ownerOf(now) !== ownerOf(before)) void queryClient.resetQueries();
  });
}
