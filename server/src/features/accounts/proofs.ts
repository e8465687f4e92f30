import { SIGN_IN_LIFETIME_MINUTES, SIGN_IN_RETURN_PATH } from '@castles/core/api/accounts';
import { MINUTE_MS } from '@castles/core/durations';
import { and, eq, gt, isNull, or, type SQL } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import type { Database } from '../../db/database';
import { type ProofRow, proofs } from '../../db/schema/accounts';
import { Refusal } from '../../http/errors';
import { hashOf, newToken } from '../../tokens';

const APP_SCHEME = 'castlevisits://';

/** Who someone has shown themselves to be. */
export type Identity = Pick<ProofRow, 'provider' | 'subject' | 'email' | 'isEmailProved'> &
  Partial<Pick<ProofRow, 'name' | 'refreshToken'>>;

/** Why they were asked to prove it, and by which device. */
export type ProofRequest = Pick<ProofRow, 'purpose' | 'challenge' | 'redirectUri' | 'language'>;

export const expiryFrom = (now: Date): Date => new Date(now.getTime() + SIGN_IN_LIFETIME_MINUTES * MINUTE_MS);

/** A code may go to the app or to our own origin, and nowhere else. */
export function checkRedirect(redirectUri: string, publicUrl: string): string {
  if ([APP_SCHEME, `${publicUrl}/`].some((base) => redirectUri === base + SIGN_IN_RETURN_PATH))
    return redirectUri;
  throw new Refusal(400, 'bad_redirect', `The redirect must be ${APP_SCHEME}${SIGN_IN_RETURN_PATH}`);
}

/** Gives the code that stands for an identity until it is used or expires. */
export async function issueProof(
  { db, now }: ServerContext,
  identity: Identity,
  asked: ProofRequest,
): Promise<string> {
  const code = newToken();
  await db
    .insert(proofs)
    .values({ ...asked, ...identity, codeHash: hashOf(code), expiresAt: expiryFrom(now()) });
  return code;
}

const live = (code: string, purpose: ProofRequest['purpose'], now: Date): SQL | undefined =>
  and(eq(proofs.codeHash, hashOf(code)), eq(proofs.purpose, purpose), gt(proofs.expiresAt, now));

/** Leaves the proof usable, so that a mail scanner that opens its link spends nothing. */
export async function readProof(
  { db, now }: ServerContext,
  code: string,
  purpose: ProofRequest['purpose'],
): Promise<ProofRow | undefined> {
  const [proof] = await db
    .select()
    .from(proofs)
    .where(and(live(code, purpose, now()), isNull(proofs.sessionHash)));
  return proof;
}

/** Holds a sign-in's proof until the transaction ends. The wrong verifier leaves it for the right device. */
export async function lockProof(
  { db, now }: ServerContext,
  code: string,
  verifier = '',
): Promise<ProofRow | undefined> {
  const isForThisDevice = or(isNull(proofs.challenge), eq(proofs.challenge, hashOf(verifier)));
  const [proof] = await db
    .select()
    .from(proofs)
    .where(and(live(code, 'signIn', now()), isForThisDevice))
    .for('update');
  return proof;
}

/** With `sessionHash`, the proof is kept so that its device can repeat the sign-in. */
export async function spendProof(tx: Database, { codeHash }: ProofRow, sessionHash?: string): Promise<void> {
  const isThis = eq(proofs.codeHash, codeHash);
  await (sessionHash
    ? tx.update(proofs).set({ sessionHash }).where(isThis)
    : tx.delete(proofs).where(isThis));
}
