import { createHash, randomInt, randomUUID } from 'node:crypto';
import type { Language } from '@castles/core/models/primitives';
import { hasOffensiveWord } from '@castles/core/wordFilter';
import { and, desc, eq, getTableColumns, or, sql } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import type { Database } from '../../db/database';
import { identities, type UserRow, users } from '../../db/schema/accounts';
import { deletedAccounts } from './deletion';
import type { Identity } from './proofs';
import { TEXTS } from './texts';

interface NewAccount {
  language: Language;
  recoveryKey?: string | null;
}

const provedEmailOf = (identity: Identity): string | null => (identity.isEmailProved ? identity.email : null);

const identityKeyOf = (identity: Identity): string =>
  provedEmailOf(identity) ?? `${identity.provider} ${identity.subject}`;

/** The account of this identity, or else of another that has proved the same address. */
export async function findAccount(db: Database, identity: Identity): Promise<UserRow | undefined> {
  const isSame = and(eq(identities.provider, identity.provider), eq(identities.subject, identity.subject))!;
  const provedEmail = provedEmailOf(identity);
  const [user] = await db
    .select(getTableColumns(users))
    .from(identities)
    .innerJoin(users, eq(users.id, identities.userId))
    .where(or(isSame, provedEmail ? eq(identities.provedEmail, provedEmail) : undefined))
    .orderBy(desc(isSame), users.createdAt)
    .limit(1);
  return user;
}

/**
 * A phone files its diary under the account's id. If a restored backup lacks the account, the phone's key and
 * the same identity give the same id again, and the diary goes back up; anyone else gets another id.
 */
function accountId(recoveryKey: string, identity: Identity): string {
  const hex = createHash('sha256')
    .update(`${recoveryKey} ${identityKeyOf(identity)}`)
    .digest('hex');
  return hex.replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-4$3-8$4-$5');
}

/** Others see the name, so it is never an address, even where a provider offers one as the name. */
function firstDisplayName({ name }: Identity, language: Language): string {
  return name && !name.includes('@') && !hasOffensiveWord(name)
    ? name
    : `${TEXTS[language].visitor} ${randomInt(1000, 10_000)}`;
}

async function createAccount(
  context: ServerContext,
  identity: Identity,
  ifNew: NewAccount,
): Promise<UserRow> {
  const recoveryKey = ifNew.recoveryKey ?? randomUUID();
  const id = accountId(recoveryKey, identity);
  const withNewKey = (): Promise<UserRow> => createAccount(context, identity, { language: ifNew.language });
  // With its old id, a deleted account would get its diary back from the phone.
  if ((await deletedAccounts(context.db, [id])).length > 0) return withNewKey();
  const [user] = await context.db
    .insert(users)
    .values({
      id,
      recoveryKey,
      displayName: firstDisplayName(identity, ifNew.language),
      email: identity.email,
      provider: identity.provider,
      createdAt: context.now(),
    })
    .onConflictDoNothing()
    .returning();
  return user ?? withNewKey();
}

/** Finds or makes the account and records the identity on it. Call it inside a transaction. */
export async function accountOf(
  context: ServerContext,
  identity: Identity,
  ifNew: NewAccount,
): Promise<UserRow> {
  const { db } = context;
  const { provider, subject, email } = identity;
  // Two first sign-ins at once must make one account.
  await db.execute(sql`select pg_advisory_xact_lock(hashtext(${identityKeyOf(identity)}))`);
  const user = (await findAccount(db, identity)) ?? (await createAccount(context, identity, ifNew));
  const latest = { provedEmail: provedEmailOf(identity), refreshToken: identity.refreshToken ?? undefined };
  await db
    .insert(identities)
    .values({ provider, subject, userId: user.id, ...latest })
    .onConflictDoUpdate({ target: [identities.provider, identities.subject], set: latest });
  if (!email || email === user.email || provider !== user.provider) return user;
  await db.update(users).set({ email }).where(eq(users.id, user.id));
  return { ...user, email };
}
