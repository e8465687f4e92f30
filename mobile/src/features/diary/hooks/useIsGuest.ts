import { useSession } from '../../../services/session/sessionStore';

export const useIsGuest = (): boolean => useSession(({ user }) => user === null);
