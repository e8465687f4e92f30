export const MISTAKE_KINDS = ['position', 'closed', 'gone', 'other'] as const;
export type MistakeKind = (typeof MISTAKE_KINDS)[number];
