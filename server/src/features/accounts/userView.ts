import { audienceOf } from '@castles/core/entitlement';
import type { User } from '@castles/core/models/user';
import type { UserRow } from '../../db/schema/accounts';

/** A user as the API shows them at `now`. */
export function userView(row: UserRow, now: Date): User {
  return {
    id: row.id,
    displayName: row.displayName,
    email: row.email,
    provider: row.provider,
    entitlement: audienceOf(row, now) === 'lapsed' ? 'free' : row.entitlement,
    entitlementExpiresAt: row.entitlementExpiresAt?.toISOString() ?? null,
  };
}
