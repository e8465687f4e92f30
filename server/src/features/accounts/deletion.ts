import { and, eq, inArray, min, ne, or } from 'drizzle-orm';
import type { FastifyBaseLogger } from 'fastify';
import type { Database } from '../../db/database';
import { identities, proofs, revocations, users } from '../../db/schema/accounts';
import { deletions } from '../../db/schema/deletions';
import { recordDeletion } from '../deletions/recordDeletion';
import type { AccountsContext } from './parts';

type IdentityRow = typeof identities.$inferSelect;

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

/** A link or code holds its owner's address too. Gives the proofs as they were. */
async function eraseProofs(tx: Database, own: IdentityRow[]): Promise<{ refreshToken: string | null }[]> {
  if (own.length === 0) return [];
  const areTheirs = or(
    ...own.flatMap(({ provider, subject, provedEmail }) => [
      and(eq(proofs.provider, provider), eq(proofs.subject, subject)),
      inArray(proofs.email, provedEmail ? [provedEmail] : []),
    ]),
  );
  const erased = await tx.select().from(proofs).where(areTheirs);
  // A link to the deletion page stays, naming nobody, so that it can say that the account is deleted.
  await tx
    .update(proofs)
    .set({ purpose: 'deleted', subject: '', email: null, name: null, refreshToken: null })
    .where(and(areTheirs, eq(proofs.purpose, 'deletion')));
  await tx.delete(proofs).where(areTheirs);
  return erased;
}

/** Removes the user and, by cascade, all that is theirs. Gives the tokens that it has queued for Apple to revoke. */
export async function eraseAccount(tx: Database, userId: string): Promise<string[]> {
  // Of two deletions at once, the second waits here and then finds nobody.
  const [user] = await tx.select({ id: users.id }).from(users).where(eq(users.id, userId)).for('update');
  if (!user) return [];
  const own = await tx.select().from(identities).where(eq(identities.userId, userId));
  const unused = await eraseProofs(tx, own);
  await tx.delete(users).where(eq(users.id, userId));
  await tx.delete(deletions).where(and(eq(deletions.userId, userId), ne(deletions.kind, 'account')));
  await recordDeletion(tx, userId, 'account', [userId]);
  const tokens = new Set([...own, ...unused].flatMap(({ refreshToken }) => refreshToken ?? []));
  for (const refreshToken of tokens)
    await tx.insert(revocations).values({ refreshToken }).onConflictDoNothing();
  return [...tokens];
}

/** It never waits on Apple to succeed. */
export async function deleteAccount(
  context: AccountsContext,
  userId: string,
  log: FastifyBaseLogger,
): Promise<void> {
  await revokeTokens(context, await context.db.transaction((tx) => eraseAccount(tx, userId)), log);
}

export async function deletedAccounts(
  db: Database,
  ids: string[],
): Promise<{ id: string; deletedAt: string }[]> {
  const rows = await db
    .select({ id: deletions.userId, deletedAt: min(deletions.deletedAt) })
    .from(deletions)
    .where(and(eq(deletions.kind, 'account'), inArray(deletions.userId, ids)))
    .groupBy(deletions.userId);
  return rows.map(({ id, deletedAt }) => ({ id, deletedAt: deletedAt!.toISOString() }));
}
