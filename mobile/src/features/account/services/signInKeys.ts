import type { Provider } from '@castles/core/models/user';
import { preference, type Preference } from '@/services/storage/preferences';
import { secret } from '@/services/storage/secrets';

/** The server gets the challenge when a sign-in starts, and the verifier only from this device at its end. */
export interface SignInKey {
  verifier: string;
  challenge: string;
}

/** Stored, since the system may end the app while the user is in their mail or in the browser. */
export const signInKey = (provider: Provider): Preference<SignInKey> => secret(`signIn.${provider}`);

/** See `createSession`. It outlives a sign-out, as the account's data on the phone does. */
export const recoveryKey = preference<string>('session.recoveryKey');
