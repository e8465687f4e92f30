import { deleteSession } from '@castles/core/api/accounts';
import { CallFailure } from '@/services/api/failure';
import { secret } from '@/services/storage/secrets';
import { callServer } from './callServer';

/** As many as fit in one value of the keychain. The server ends an older one itself, once it is long unused. */
const MOST_KEPT = 30;

/** Tokens of sign-outs that the server has yet to hear of. */
const endedTokens = secret<string[]>('session.endedTokens');

export async function queueSignOut(token: string): Promise<void> {
  await endedTokens.write([...((await endedTokens.read()) ?? []), token].slice(-MOST_KEPT));
}

export async function deliverSignOuts(): Promise<void> {
  for (const token of (await endedTokens.read()) ?? []) {
    await callServer(deleteSession, { token }).catch((error: unknown) => {
      const hasEndedAlready = error instanceof CallFailure && error.kind === 'unauthorized';
      if (!hasEndedAlready) throw error;
    });
    const left = ((await endedTokens.read()) ?? []).filter((other) => other !== token);
    await (left.length > 0 ? endedTokens.write(left) : endedTokens.clear());
  }
}
