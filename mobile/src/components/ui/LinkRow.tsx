import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from './Card';
import { type Glyph, Icon } from './Icon';
import { Words } from './Words';

interface LinkRowProps {
  title: string;
  detail?: string;
  glyph?: Glyph;
  /** A teaser: it says what Premium would show here. */
  isLocked?: boolean;
  onPress: () => void;
}

/** A card that leads to another screen. */
export function LinkRow({ title, detail, glyph, isLocked, onPress }: LinkRowProps): ReactElement {
  const { t } = useTranslation();
  const spoken = [title, detail, isLocked && t('needsPremium')].filter(Boolean).join(', ');
  return (
    <Card onPress={onPress} spokenLabel={spoken} className="min-h-12 flex-row items-center">
      {glyph && <Icon glyph={glyph} color="primary" />}
      <View className="flex-1 pl-1">
        <Words kind="strong">{title}</Words>
        {detail ? (
          <Words kind="meta" tone="muted">
            {detail}
          </Words>
        ) : null}
      </View>
      <Icon glyph={isLocked ? Lock : ChevronRight} size={18} color="muted" />
    </Card>
  );
}
