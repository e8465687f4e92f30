import { focusManager, onlineManager } from '@tanstack/react-query';
import { onAppEvent } from '../appEvents';
import { useForeground } from '../lifecycle/foreground';
import { useConnection } from '../network/connection';
import { ownerOf, useSession } from '../session/sessionStore';
import { queryClient, QueryRoot } from './queryClient';
import { readAgain } from './readAgain';

export function keepQueriesFresh(): void {
  useConnection.subscribe(({ isOnline }) => onlineManager.setOnline(isOnline));
  useForeground.subscribe(({ isInFront }) => focusManager.setFocused(isInFront));
  onAppEvent('visitsChanged', () => void readAgain([QueryRoot.visits]));
  // The cache holds one account's data at a time, so keys need not name the owner.
  useSession.subscribe((now, before) => {
    if (ownerOf(now) !== ownerOf(before)) void queryClient.resetQueries();
  });
}
