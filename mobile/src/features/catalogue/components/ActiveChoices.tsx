import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Words } from '@/components/ui/Words';
import type { ListChoices } from '../types';

/** What is narrowing or ordering the list, with the way to undo it. Without choices it shows nothing. */
export function ActiveChoices({
  choices,
  onClear,
}: {
  choices: ListChoices;
  onClear: () => void;
}): ReactElement | null {
  const { t } = useTranslation(['catalogue', 'common']);
  const labels = [
    ...(choices.sort === 'distance' ? [t('sort.distance')] : []),
    ...choices.types.map((type) => t(`common:type.${type}`)),
    ...choices.conditions.map((condition) => t(`common:condition.${condition}`)),
    ...choices.regions,
  ];
  if (labels.length === 0) return null;
  return (
    <View className="flex-row items-center rounded-control bg-tint pl-3">
      <Words kind="label" tone="deep" numberOfLines={2} className="flex-1 py-1">
        {labels.join(' · ')}
      </Words>
      <IconButton glyph={X} color="deep" label={t('filter.clear')} onPress={onClear} />
    </View>
  );
}
