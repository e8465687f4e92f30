import type { Monument } from '@castles/core/models/monument';
import Flag from 'lucide-react-native/icons/flag';
import Repeat from 'lucide-react-native/icons/repeat';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { type Glyph, Icon } from '@/components/ui/Icon';
import { Words } from '@/components/ui/Words';
import type { VisitMeaning } from '@/data/visits/diary/types';
import { useFormats } from '@/hooks/useFormats';
import { useMonumentWords } from '@/hooks/useMonumentWords';

export function Badge({ glyph, text }: { glyph: Glyph; text: string }): ReactElement {
  return (
    <View className="max-w-full flex-row items-center gap-1.5 rounded-control bg-tint px-2.5 py-1.5">
      <Icon glyph={glyph} size={16} color="deep" />
      <Words kind="label" tone="deep" className="shrink">
        {text}
      </Words>
    </View>
  );
}

interface MeaningBadgesProps {
  meaning: VisitMeaning;
  monument: Monument;
  isCentred?: boolean;
}

/** What a visit meant: the third time here, the 50th place, the first in its region. */
export function MeaningBadges({ meaning, monument, isCentred }: MeaningBadgesProps): ReactElement {
  const { t } = useTranslation('diary');
  const { ordinal } = useFormats();
  const region = useMonumentWords().region(monument.region);
  const { timeHere, placeNumber, isFirstInRegion } = meaning;
  return (
    <View className={`max-w-full flex-row flex-wrap gap-2 ${isCentred ? 'justify-center' : ''}`}>
      {timeHere > 1 ? (
        <Badge glyph={Repeat} text={t('meaning.timeHere', { nth: ordinal(timeHere) })} />
      ) : (
        <Badge
          glyph={Sparkles}
          text={
            placeNumber ? t('meaning.placeNumber', { nth: ordinal(placeNumber) }) : t('meaning.firstTime')
          }
        />
      )}
      {isFirstInRegion && <Badge glyph={Flag} text={t('meaning.firstInRegion', { region })} />}
    </View>
  );
}
