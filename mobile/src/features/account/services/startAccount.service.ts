import { preference } from '../../../services/storage/preferences';
import { type Session, useSession } from '../../../services/session/sessionStore';

export async function startAccount(): Promise<void> {
  useSession.setState((await preference<Session>('session').read()) ?? {});
}
