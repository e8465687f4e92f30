/** The look's values. Screens use them as nativewind classes; code that cannot take a class reads them here. */
export const colors = {
  ground: '#FFFFFF',
  ink: '#111827',
  muted: '#6B7280',
  /** Muted text on a well or a tint, where `muted` falls short of AA contrast. */
  quiet: '#4B5563',
  line: '#E5E7EB',
  well: '#F3F4F6',
  primary: '#2563EB',
  /** Primary text on a tint, and a pressed primary button. */
  deep: '#1D4ED8',
  tint: '#DBEAFE',
  danger: '#DC2626',
  'danger-deep': '#991B1B',
  'danger-tint': '#FEE2E2',
  success: '#166534',
  'success-tint': '#DCFCE7',
  warning: '#92400E',
  'warning-tint': '#FEF3C7',
} as const;
export type ColorName = keyof typeof colors;

export const fonts = {
  regular: 'Figtree-Regular',
  strong: 'Figtree-SemiBold',
  heavy: 'Figtree-Bold',
} as const;
