import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Heading, Words } from '@/components/ui/Words';
import { type Pitch, PITCH_GLYPHS } from './pitches';

const BENEFITS = ['info', 'travel', 'diary', 'events', 'lists', 'content'] as const;

/** The feature that opened the Paywall, then all that comes with it. */
export function PaywallPitch({ pitch }: { pitch: Pitch }): ReactElement {
  const { t } = useTranslation('billing');
  return (
    <>
      <View className="flex-row flex-wrap items-center gap-3 rounded-card bg-tint p-4">
        <View className="h-12 w-12 items-center justify-center rounded-full bg-primary">
          <Icon glyph={PITCH_GLYPHS[pitch]} size={24} color="ground" />
        </View>
        {/* The basis is in rem, so large text moves below the icon. */}
        <View className="shrink grow basis-[11rem] gap-1">
          <Heading kind="title">{t(`pitch.${pitch}.title`)}</Heading>
          <Words tone="quiet">{t(`pitch.${pitch}.line`)}</Words>
        </View>
      </View>
      <View role="list" aria-label={t('benefits.title')} className="gap-1.5 py-1">
        {BENEFITS.map((benefit) => (
          <View key={benefit} role="listitem" className="flex-row items-center gap-2">
            <Icon glyph={Check} size={18} color="primary" />
            <Words className="flex-1">{t(`benefits.${benefit}`)}</Words>
          </View>
        ))}
      </View>
    </>
  );
}
