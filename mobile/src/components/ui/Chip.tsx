import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { type Glyph, Icon } from './Icon';
import { Tappable } from './Tappable';
import { Words } from './Words';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** `radio` for one of several, `checkbox` for any of several. */
  role?: 'button' | 'radio' | 'checkbox';
  isOn?: boolean;
  glyph?: Glyph;
  spokenLabel?: string;
  /** It leads to the Paywall. */
  isLocked?: boolean;
}

export function Chip({
  label,
  onPress,
  role = 'button',
  isOn = false,
  glyph,
  spokenLabel,
  isLocked,
}: ChipProps): ReactElement {
  const { t } = useTranslation();
  const tone = isOn ? 'deep' : 'ink';
  return (
    <Tappable
      role={role}
      aria-label={isLocked ? `${label}, ${t('needsPremium')}` : spokenLabel}
      aria-checked={role === 'button' ? undefined : isOn}
      onPress={onPress}
      className={`min-h-11 max-w-full flex-row items-center gap-1.5 rounded-control border px-3 py-1 active:opacity-70 ${isOn ? 'border-primary bg-tint' : 'border-line bg-ground'}`}
    >
      {glyph && <Icon glyph={isLocked ? Lock : glyph} size={16} color={tone} />}
      <Words kind="label" tone={tone} className="shrink">
        {label}
      </Words>
    </Tappable>
  );
}

export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  return <View className="flex-row flex-wrap gap-2">{children}</View>;
}

interface ChoiceChipsProps<Value> {
  label: string;
  values: readonly Value[];
  chosen: Value | undefined;
  labelOf: (value: Value) => string;
  onChoose: (value: Value) => void;
}

/** One of several. */
export function ChoiceChips<Value extends string>(props: ChoiceChipsProps<Value>): ReactElement {
  const { label, values, chosen, labelOf, onChoose } = props;
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
      {values.map((value) => (
        <Chip
          key={value}
          role="radio"
          label={labelOf(value)}
          isOn={value === chosen}
          onPress={() => onChoose(value)}
        />
      ))}
    </View>
  );
}
