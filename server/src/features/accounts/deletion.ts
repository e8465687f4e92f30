import { and, eq, inArray, or } from 'drizzle-orm';
import type { FastifyBaseLogger } from 'fastify';
import { identities, proofs, revocations, users } from '../../db/schema/accounts';
import type { AccountsContext } from './parts';

/** Tells Apple of deleted accounts' tokens. One that fails stays queued for the next round of housekeeping. */
export async function revokeTokens(
  { db, accounts }: AccountsContext,
  refreshTokens: string[],
  log: FastifyBaseLogger,
): Promise<void> {
  for (const refreshToken of refreshTokens) {
    try {
      await accounts.providers.apple.revoke(refreshToken);
      await db.delete(revocations).where(eq(revocations.refreshToken, refreshToken));
    } catch (err) {
      log.warn({ err }, 'a token is not yet revoked at Apple');
    }
  }
}

/** Removes the user and, by cascade, all that is theirs. It never waits on Apple to succeed. */
export async function deleteAccount(
  context: AccountsContext,
  userId: string,
  log: FastifyBaseLogger,
): Promise<void> {
  const refreshTokens = await context.db.transaction(async (tx) => {
    const own = await tx.select().from(identities).where(eq(identities.userId, userId));
    // A link or code that is still unused holds their address too.
    const theirs = own.flatMap(({ provider, subject, provedEmail }) => [
      and(eq(proofs.provider, provider), eq(proofs.subject, subject)),
      inArray(proofs.email, provedEmail ? [provedEmail] : []),
    ]);
    const unused =
      own.length > 0
        ? await tx
            .delete(proofs)
            .where(or(...theirs))
            .returning()
        : [];
    await tx.delete(users).where(eq(users.id, userId));
    const tokens = [...own, ...unused].flatMap(({ refreshToken }) => refreshToken ?? []);
    for (const refreshToken of tokens)
      await tx.insert(revocations).values({ refreshToken }).onConflictDoNothing();
    return tokens;
  });
  await revokeTokens(context, refreshTokens, log);
}
