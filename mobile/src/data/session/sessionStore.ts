import type { User } from '@castles/core/models/user';
import { create } from 'zustand';
import { GUEST, type Owner } from './owner';

export interface Session {
  user: User | null;
  /** Null beside a user means that the server refused it: the data stays theirs until they sign in again. */
  token: string | null;
}

export const NO_SESSION: Session = { user: null, token: null };

export const useSession = create<Session>(() => NO_SESSION);

export const ownerOf = (session: Session): Owner => session.user?.id ?? GUEST;

export const currentOwner = (): Owner => ownerOf(useSession.getState());
