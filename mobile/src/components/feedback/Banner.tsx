import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { type Glyph, Icon } from '@/components/ui/Icon';
import { Words } from '@/components/ui/Words';

const KINDS = {
  info: { box: 'bg-tint', tone: 'deep' },
  neutral: { box: 'bg-well', tone: 'quiet' },
  success: { box: 'bg-success-tint', tone: 'success' },
  warning: { box: 'bg-warning-tint', tone: 'warning' },
  error: { box: 'bg-danger-tint', tone: 'danger-deep' },
} as const;

interface BannerProps {
  message: string;
  kind?: keyof typeof KINDS;
  glyph?: Glyph;
  /** Buttons below the message. */
  children?: ReactNode;
}

/** A message beside content that is still usable. */
export function Banner({ message, kind = 'info', glyph, children }: BannerProps): ReactElement {
  const { box, tone } = KINDS[kind];
  return (
    <View className={`gap-2 rounded-card p-3 ${box}`}>
      <View className="flex-row items-center gap-2">
        {glyph && <Icon glyph={glyph} size={18} color={tone} />}
        <Words role={kind === 'error' ? 'alert' : 'status'} kind="label" tone={tone} className="flex-1">
          {message}
        </Words>
      </View>
      {children}
    </View>
  );
}
