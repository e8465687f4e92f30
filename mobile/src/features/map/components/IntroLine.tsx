import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Words } from '@/components/ui/Words';

/** Tells a new user what the app is for. */
export function IntroLine({ onDismiss }: { onDismiss: () => void }): ReactElement {
  const { t } = useTranslation('map');
  return (
    <View className="flex-row items-start rounded-control bg-ink pl-3">
      <Words kind="label" tone="ground" className="flex-1 self-center py-1">
        {t('intro')}
      </Words>
      <IconButton glyph={X} color="ground" label={t('dismiss')} onPress={onDismiss} />
    </View>
  );
}
