import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { colors } from '@/constants/theme';
import { type Glyph, Icon } from './Icon';
import { Tappable } from './Tappable';
import { Words } from './Words';

const KINDS = {
  primary: { box: 'border-primary bg-primary active:bg-deep', tone: 'ground' },
  secondary: { box: 'border-line bg-ground active:bg-well', tone: 'ink' },
  tinted: { box: 'border-tint bg-tint active:opacity-70', tone: 'deep' },
  plain: { box: 'border-transparent active:bg-well', tone: 'deep' },
  danger: { box: 'border-line bg-ground active:bg-danger-tint', tone: 'danger' },
} as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  kind?: keyof typeof KINDS;
  glyph?: Glyph;
  isBusy?: boolean;
  isDisabled?: boolean;
  /** What a screen reader hears, where the label alone is ambiguous. */
  spokenLabel?: string;
  className?: string;
}

export function Button(props: ButtonProps): ReactElement {
  const { label, onPress, kind = 'primary', glyph, isBusy, isDisabled, spokenLabel, className = '' } = props;
  const { box, tone } = KINDS[kind];
  return (
    <Tappable
      role="button"
      aria-label={spokenLabel ?? label}
      aria-busy={isBusy}
      disabled={Boolean(isDisabled || isBusy)}
      onPress={onPress}
      className={`min-h-12 flex-row items-center justify-center gap-2 rounded-control border px-4 py-2 ${box} ${isDisabled ? 'opacity-50' : ''} ${className}`}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[tone]} />
      ) : (
        glyph && <Icon glyph={glyph} color={tone} />
      )}
      <Words kind="strong" tone={tone} className="shrink text-center">
        {label}
      </Words>
    </Tappable>
  );
}
