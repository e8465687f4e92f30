import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Words } from '@/components/ui/Words';
import type { Collection } from '@/data/visits/diary/types';
import { useFormats } from '@/hooks/useFormats';

function Total({ count, unit }: { count: number; unit: 'visitUnit' | 'placeUnit' }): ReactElement {
  const { t } = useTranslation('diary');
  const [figure, words] = [useFormats().number(count), t(unit, { count })];
  return (
    <View accessible role="group" aria-label={`${figure} ${words}`} className="max-w-full grow">
      <Words kind="display" tone="deep">
        {figure}
      </Words>
      <Words kind="label" tone="quiet">
        {words}
      </Words>
    </View>
  );
}

export function DiaryTotals({ collection }: { collection: Collection }): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-x-4 gap-y-2 rounded-card bg-tint px-4 py-3">
      <Total count={collection.visitCount} unit="visitUnit" />
      <Total count={collection.placeIds.size} unit="placeUnit" />
    </View>
  );
}
