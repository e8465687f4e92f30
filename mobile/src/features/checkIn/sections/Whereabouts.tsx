import { CHECK_IN_LIMITS, judgePresence, type UsableFix } from '@castles/core/checkIn';
import type { Monument } from '@castles/core/models/monument';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Heading, Words } from '@/components/ui/Words';
import { useWayText } from '@/features/directions/hooks/useWayText';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFormats } from '@/hooks/useFormats';
import { RangeDial } from '../components/RangeDial';

const ROOM_FOR_BOTH = 660;

interface WhereaboutsProps {
  monument: Monument;
  fix: UsableFix | undefined;
  isWeak: boolean;
}

/** Where the user stands, and what that means for a check-in. */
export function Whereabouts({ monument, fix, isWeak }: WhereaboutsProps): ReactElement {
  const { t } = useTranslation('checkIn');
  const formats = useFormats();
  const presence = fix && judgePresence(fix, monument);
  const state = presence?.verdict ?? (isWeak ? 'weak' : 'locating');
  const title = t(`${state}.title`);
  useAnnouncement(title);
  const wayText = useWayText();

  // Whatever is over its limit is rounded up, so that "300 m" is never too far.
  const shown = (metres: number, limit: number): string =>
    formats.distance(metres > limit ? Math.max(metres, limit + 1) : metres);
  const limits = {
    radius: formats.distance(CHECK_IN_LIMITS.radiusM),
    accuracy: formats.distance(CHECK_IN_LIMITS.accuracyM),
  };

  // Where both do not fit, the answer comes before the picture.
  const { height, fontScale } = useWindowDimensions();
  const order = height / fontScale < ROOM_FOR_BOTH ? 'flex-col-reverse' : 'flex-col';

  return (
    <View className={`grow justify-center gap-5 py-2 ${order}`}>
      <RangeDial
        monument={monument}
        fix={fix}
        isHere={state === 'here'}
        isListening={state === 'locating' || state === 'tooImprecise'}
      />
      {/* Tall enough for every state, so that the dial stays where it is. */}
      <View className="min-h-32 gap-1">
        <View aria-live="polite">
          <Heading kind="title" tone={state === 'here' ? 'primary' : 'ink'} className="text-center">
            {title}
          </Heading>
        </View>
        {presence && (
          <Words kind="strong" className="text-center">
            {t('reading', {
              distance: shown(presence.distanceM, CHECK_IN_LIMITS.radiusM),
              accuracy: shown(fix.accuracyM, CHECK_IN_LIMITS.accuracyM),
            })}
          </Words>
        )}
        <Words tone="muted" className="text-center">
          {t(`${state}.message`, { ...limits, way: fix ? wayText(fix, monument) : '' })}
        </Words>
      </View>
    </View>
  );
}
