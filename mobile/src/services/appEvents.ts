import type { Capability } from '@castles/core/access';

interface AppEvents {
  /** After the commit. `local` changes are the user's own, and wait to be sent. */
  visitsChanged: { origin: 'local' | 'server' };
  /** Something other than a visit waits to be sent: a photo, a list. */
  syncWanted: void;
  /** The server answered 401 to this token. */
  tokenRefused: { token: string };
  /** The server answered 403 to something that the user asked for. */
  premiumRefused: { capability: Capability };
}

type Listener<Name extends keyof AppEvents> = (event: AppEvents[Name]) => void;

const listeners: { [Name in keyof AppEvents]: Set<Listener<Name>> } = {
  visitsChanged: new Set(),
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
