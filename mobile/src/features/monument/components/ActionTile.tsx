import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type Glyph, Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Words } from '@/components/ui/Words';

interface ActionTileProps {
  glyph: Glyph;
  label: string;
  /** Makes it a checkbox. */
  isOn?: boolean;
  /** It leads to the Paywall. */
  isLocked?: boolean;
  onPress: () => void;
}

/** Four share a row. With large text they wrap, since each is at least as wide as its label. */
export function ActionTile({ glyph, label, isOn, isLocked, onPress }: ActionTileProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Tappable
      role={isOn === undefined ? 'button' : 'checkbox'}
      aria-checked={isOn}
      aria-label={isLocked ? `${label}, ${t('needsPremium')}` : undefined}
      onPress={onPress}
      className={`max-w-full grow items-center gap-1 rounded-control px-1.5 py-2 active:opacity-70 ${isOn ? 'bg-tint' : 'bg-well'}`}
    >
      <Icon glyph={isLocked ? Lock : glyph} color={isLocked ? 'quiet' : 'deep'} isFilled={isOn} />
      <Words kind="label" tone={isOn ? 'deep' : 'ink'} className="text-center">
        {label}
      </Words>
    </Tappable>
  );
}
