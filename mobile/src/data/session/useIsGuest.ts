import { useSession } from './sessionStore';

export const useIsGuest = (): boolean => useSession(({ user }) => user === null);
