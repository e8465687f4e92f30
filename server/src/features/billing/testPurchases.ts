/**
 * Store reviewers buy with test accounts against production, so a test purchase must unlock Premium. It costs
 * nothing and any beta tester can make one, so it gives a day at a time, and fewer days in all than the free trial.
 */
import { DAY_MS } from '@castles/core/durations';
import type { SubscriptionRow } from '../../db/schema/billing';

const MAX_TEST_DAYS = 7;

type TestAccess = Pick<SubscriptionRow, 'testUntil' | 'testDays'>;

export const NOT_A_TEST: TestAccess = { testUntil: null, testDays: 0 };

/** `isAskedFor` is true when the buyer presents the receipt. A renewal alone opens no further day. */
export function testAccess(known: TestAccess | undefined, now: Date, isAskedFor: boolean): TestAccess {
  const { testUntil, testDays } = known ?? NOT_A_TEST;
  const opensDay = !testUntil || (isAskedFor && testUntil <= now && testDays < MAX_TEST_DAYS);
  return opensDay
    ? { testUntil: new Date(now.getTime() + DAY_MS), testDays: testDays + 1 }
    : { testUntil, testDays };
}

export function withinTestAccess(row: SubscriptionRow): SubscriptionRow {
  const { accessUntil, testUntil } = row;
  return accessUntil && testUntil && testUntil < accessUntil ? { ...row, accessUntil: testUntil } : row;
}
