import type { Capability } from '@castles/core/access';
import type { Visit } from '@castles/core/models/visit';

interface AppEvents {
  /** Visits or photos have changed in this phone's database, so what was read of them is out of date. */
  diaryChanged: void;
  /** The server has taken or given visits. */
  visitsExchanged: { pulled: readonly Visit[] };
  /** A change of any kind has been committed, and waits to be sent. */
  syncWanted: void;
  /** The server answered 401 to this token. */
  tokenRefused: { token: string };
  /** The server answered 403 to something that the user asked for. */
  premiumRefused: { capability: Capability };
}

type Listener<Name extends keyof AppEvents> = (event: AppEvents[Name]) => void;

const listeners: { [Name in keyof AppEvents]: Set<Listener<Name>> } = {
  diaryChanged: new Set(),
  visitsExchanged: new Set(),
  syncWanted: new Set(),
  tokenRefused: new Set(),
  premiumRefused: new Set(),
};

/** Lets features hear of each other without importing each other. Returns the way to stop listening. */
export function onAppEvent<Name extends keyof AppEvents>(name: Name, listener: Listener<Name>): () => void {
  listeners[name].add(listener);
  return () => void listeners[name].delete(listener);
}

export function emitAppEvent<Name extends keyof AppEvents>(name: Name, event: AppEvents[Name]): void {
  for (const listener of listeners[name]) listener(event);
}
