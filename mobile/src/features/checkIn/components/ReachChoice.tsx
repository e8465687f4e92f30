import type { Monument } from '@castles/core/models/monument';
import { compareCzech } from '@castles/core/text';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { Words } from '@/components/ui/Words';

interface ReachChoiceProps {
  monuments: readonly Monument[];
  chosenId: string;
  isRecorded: (monument: Monument) => boolean;
  onChoose: (id: string) => void;
}

/** The monuments within reach. They go by name, since an order by distance would shift under the finger. */
export function ReachChoice({ monuments, chosenId, isRecorded, onChoose }: ReachChoiceProps): ReactElement {
  const { t } = useTranslation(['checkIn', 'common']);
  const labelOf = ({ id, name, type }: Monument): string =>
    monuments.some((other) => other.name === name && other.id !== id)
      ? `${name} · ${t(`common:type.${type}`)}`
      : name;
  return (
    <View className="gap-1">
      <Words kind="label" tone="muted">
        {t('inReach')}
      </Words>
      <ScrollView className="max-h-32 grow-0">
        <View role="radiogroup" aria-label={t('inReach')} className="flex-row flex-wrap gap-2">
          {[...monuments]
            .sort((a, b) => compareCzech(a.name + a.id, b.name + b.id))
            .map((monument) => (
              <Chip
                key={monument.id}
                role="radio"
                label={labelOf(monument)}
                glyph={isRecorded(monument) ? Check : undefined}
                isOn={monument.id === chosenId}
                onPress={() => onChoose(monument.id)}
              />
            ))}
        </View>
      </ScrollView>
    </View>
  );
}
