import Check from 'lucide-react-native/icons/check';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Heading, Words } from '@/components/ui/Words';
import { IconList } from '../components/IconList';
import { PITCH_GLYPHS } from '../components/pitches';
import { usePitch } from '../hooks/usePitch';
import type { Pitch } from '../types';

/** The feature that opened the Paywall, then all that comes with it. */
export const PaywallPitch = memo(function PaywallPitch({ wanted }: { wanted: Pitch }): ReactElement {
  const { pitch, benefits } = usePitch(wanted);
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
      <IconList
        label={t('benefits')}
        glyph={Check}
        color="primary"
        items={benefits.map(({ name, counts }) => ({
          title: t(`benefit.${name}`),
          detail: counts
            .map(({ content, count }) =>
              t(`content.${content}`, { number: count, monuments: t('atMonuments', { count }) }),
            )
            .join('\u00a0· '),
        }))}
      />
    </>
  );
});
