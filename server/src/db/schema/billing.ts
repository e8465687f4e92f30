import { PLAN_IDS, type Price, SUBSCRIPTION_STATES } from '@castles/core/models/plan';
import { boolean, index, integer, jsonb, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { instant } from '../columns';
import { userReference } from './accounts';

/** A store's last word on each subscription. The key makes a purchase belong to one account. */
export const subscriptions = pgTable(
  'subscriptions',
  {
    store: text().notNull(),
    purchaseId: text().notNull(),
    userId: userReference(),
    planId: text({ enum: PLAN_IDS }).notNull(),
    state: text({ enum: SUBSCRIPTION_STATES }).notNull(),
    isTrial: boolean().notNull(),
    willRenew: boolean().notNull(),
    renewalPrice: jsonb().$type<Price>(),
    periodEndsAt: instant(),
    /** The period's end, sooner after a refund, later while a renewal is awaited. Null if it never began. */
    accessUntil: instant(),
    /** A later purchase took its place, whatever the store still says of it. */
    isReplaced: boolean().notNull().default(false),
    /** For a purchase by a test account: when its current day of Premium ends, and how many it has had. */
    testUntil: instant(),
    testDays: integer().notNull().default(0),
    checkedAt: instant().notNull(),
    nextCheckAt: instant(),
  },
  (table) => [
    primaryKey({ columns: [table.store, table.purchaseId] }),
    index().on(table.userId),
    index().on(table.nextCheckAt),
  ],
);
export type SubscriptionRow = typeof subscriptions.$inferSelect;

/** The unbroken stretches of time in which the server granted a user Premium. */
export const entitlementPeriods = pgTable(
  'entitlement_periods',
  {
    userId: userReference(),
    startsAt: instant().notNull(),
    endsAt: instant().notNull(),
    /** Until when phones may still send what they made in it. Null until the account is heard from after its end. */
    catchUpEndsAt: instant(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.startsAt] })],
);
