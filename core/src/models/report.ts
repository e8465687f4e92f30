import { z } from 'zod';
import { userSchema } from './user';

export const REPORTED_KINDS = ['entry', 'list'] as const;
export type ReportedKind = (typeof REPORTED_KINDS)[number];

export const REPORT_REASONS = ['offensive', 'spam', 'personal', 'other'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

export const reportSchema = z.object({
  kind: z.enum(REPORTED_KINDS),
  id: z.uuid(),
  reason: z.enum(REPORT_REASONS),
});
export type Report = z.infer<typeof reportSchema>;

export const MAX_REPORTS_PER_DAY = 100;
export const MAX_BLOCKED_USERS = 1000;

export const blockedUserSchema = userSchema.pick({ id: true, displayName: true });
export type BlockedUser = z.infer<typeof blockedUserSchema>;
