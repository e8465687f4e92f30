import type { createSession } from '@castles/core/api/accounts';
import type { ParsedPart, ReplyOf } from '@castles/core/api/endpoint';
import type { ServerContext } from '../../context';
import { Refusal } from '../../http/errors';
import { hashOf } from '../../tokens';
import { accountOf } from './accountOf';
import { lockProof, spendProof } from './proofs';
import { closeSession, openSession } from './sessions';
import { userView } from './userView';

const badProof = (): Refusal =>
  new Refusal(401, 'bad_proof', 'The token has expired, was used, or is for another device');

/** Exchanges a proof's code for a session, in one transaction, so that a failure leaves the code usable. */
export function signIn(
  { db, now }: ServerContext,
  request: ParsedPart<typeof createSession, 'body'>,
): Promise<ReplyOf<typeof createSession>> {
  return db.transaction(async (tx) => {
    const proof = await lockProof({ db: tx, now }, request.token, request.verifier);
    if (proof?.provider !== request.provider) throw badProof();
    // A repeat replaces the session whose reply was lost, so one code never stands behind two.
    if (proof.sessionHash && !(await closeSession(tx, proof.sessionHash))) throw badProof();
    const user = await accountOf({ db: tx, now }, proof, request);
    const accessToken = await openSession(tx, user.id, now());
    await spendProof(tx, proof, request.allowRepeat && proof.challenge ? hashOf(accessToken) : undefined);
    return { accessToken, user: userView(user, now()), recoveryKey: user.recoveryKey };
  });
}
