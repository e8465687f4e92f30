import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { type Glyph, Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Words } from '@/components/ui/Words';

interface ShortcutProps {
  glyph: Glyph;
  label: string;
  /** It leads to the Paywall. */
  isLocked?: boolean;
  onPress: () => void;
}

/** An icon above a word, of which several share a row. */
export function Shortcut({ glyph, label, isLocked, onPress }: ShortcutProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Tappable
      role="button"
      aria-label={isLocked ? `${label}, ${t('needsPremium')}` : label}
      onPress={onPress}
      className="min-w-16 max-w-full grow items-center gap-1 rounded-control px-1 py-2 active:bg-well"
    >
      <View>
        <Icon glyph={glyph} size={22} color="primary" />
        {isLocked && (
          <View className="absolute -right-3 -top-1">
            <Icon glyph={Lock} size={12} color="muted" />
          </View>
        )}
      </View>
      <Words kind="label" className="text-center">
        {label}
      </Words>
    </Tappable>
  );
}
