import { LANGUAGES } from '@castles/core/models/primitives';
import { BROWSER_PROVIDERS, ENTITLEMENTS, PROVIDERS } from '@castles/core/models/user';
import { bigint, boolean, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../columns';

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  displayName: text().notNull(),
  email: text(),
  provider: text({ enum: PROVIDERS }).notNull(),
  // These three sit here so that the one query which checks a token also answers "may they?" and "anything new?".
  entitlement: text({ enum: ENTITLEMENTS }).notNull().default('free'),
  entitlementExpiresAt: instant(),
  syncCounter: bigint({ mode: 'number' }).notNull().default(0),
  /** Renewed with the counter, to tell it from the same number reached again after a restored backup. */
  syncMark: text().notNull().default(''),
  /** The id is made from this and the first identity, so both together can make it again. */
  recoveryKey: uuid().notNull().defaultRandom(),
  createdAt: instant().notNull(),
});
export type UserRow = typeof users.$inferSelect;

/** A column that ties a row to its user, so that deleting the account deletes the row. */
export const userReference = () =>
  uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });

export const identities = pgTable(
  'identities',
  {
    provider: text({ enum: PROVIDERS }).notNull(),
    subject: text().notNull(),
    userId: userReference(),
    /** Set only where the provider can vouch for the address. Nothing else joins two identities. */
    provedEmail: text(),
    /** Apple's, kept so that it can be revoked when the account is deleted. */
    refreshToken: text(),
  },
  (table) => [
    primaryKey({ columns: [table.provider, table.subject] }),
    index().on(table.userId),
    index().on(table.provedEmail),
  ],
);

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    userId: userReference(),
    createdAt: instant().notNull(),
    /** To the day, so that most requests write nothing. */
    usedAt: instant().notNull().defaultNow(),
  },
  (table) => [index().on(table.userId)],
);

/** Why someone is proving who they are, and for which device. */
const proofRequestColumns = () => ({
  purpose: text({ enum: ['signIn', 'deletion', 'deleted'] }).notNull(),
  /** Null where no device is bound: on the deletion page, and for a local token. */
  challenge: text(),
  redirectUri: text(),
  language: text({ enum: LANGUAGES }).notNull(),
  expiresAt: instant().notNull(),
});

/** A browser that is away at a provider's page. */
export const handoffs = pgTable('handoffs', {
  stateHash: text().primaryKey(),
  provider: text({ enum: BROWSER_PROVIDERS }).notNull(),
  nonce: text().notNull(),
  appState: text(),
  ...proofRequestColumns(),
});

/** An identity that whoever holds the code has proved. */
export const proofs = pgTable('proofs', {
  codeHash: text().primaryKey(),
  provider: text({ enum: PROVIDERS }).notNull(),
  subject: text().notNull(),
  email: text(),
  isEmailProved: boolean().notNull(),
  name: text(),
  refreshToken: text(),
  /** Of the session that the code has opened. The same device may use it again, should the reply be lost. */
  sessionHash: text(),
  ...proofRequestColumns(),
});
export type ProofRow = typeof proofs.$inferSelect;

/** Deleted accounts' tokens that Apple has yet to hear of. */
export const revocations = pgTable('revocations', { refreshToken: text().primaryKey() });

/** The rate limits' counts, which all instances share. rate-limiter-flexible sets the columns and their order. */
export const rateLimits = pgTable('rate_limits', {
  key: text().primaryKey(),
  points: integer().notNull(),
  expire: bigint({ mode: 'number' }),
});
