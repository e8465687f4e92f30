import { isFilterOn, NEAR_STATION_M, NO_FILTER } from '@castles/core/monumentFilter';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Words } from '@/components/ui/Words';
import { useOpeningWords } from '@/features/openingHours/hooks/useOpeningWords';
import { useFormats } from '@/hooks/useFormats';
import { useMonumentWords } from '@/hooks/useMonumentWords';
import { useFilter, useFilteredMonuments } from '../hooks/useFilteredMonuments';
import { choose, NO_CHOICES } from '../services/filterChoices';

/** Says what the filter lets through, and clears it with one tap. With no filter on it shows nothing. */
export function FilterBar({ isByDistance }: { isByDistance?: boolean }): ReactElement | null {
  const { t } = useTranslation(['catalogue', 'common']);
  const words = useMonumentWords();
  const openingWords = useOpeningWords();
  const distance = useFormats().distance(NEAR_STATION_M);
  const filter = useFilter();
  const { facts, lacksFacts, unknownHoursCount } = useFilteredMonuments();
  if (!isFilterOn(filter) && !isByDistance) return null;

  const { visited, open } = filter;
  const labels = [
    isByDistance && t('sort.distance'),
    visited && t(`filter.${visited}`),
    filter.isNotable && t('filter.isNotable'),
    filter.isNearStation && t('filter.isNearStation', { distance }),
    open && (open === 'now' ? t('filter.openNow') : t('filter.openOn', { day: openingWords.day(open) })),
    ...filter.types.map((type) => t(`common:type.${type}`)),
    ...filter.conditions.map((condition) => t(`common:condition.${condition}`)),
    ...filter.regions.map(words.region),
  ];
  const unknown = t(filter.keepsUnknownHours ? 'filter.unknownKept' : 'filter.unknownLeftOut', {
    total: unknownHoursCount,
  });
  const caveat = lacksFacts
    ? Boolean(facts.error) && t('filter.lacksFacts')
    : unknownHoursCount > 0 && unknown;
  return (
    <View className="flex-row items-center rounded-control bg-tint pl-3">
      <View className="flex-1 py-1">
        <Words kind="label" tone="deep" numberOfLines={2}>
          {labels.filter(Boolean).join(' · ')}
        </Words>
        {caveat ? (
          <Words kind="meta" tone="quiet" numberOfLines={2}>
            {caveat}
          </Words>
        ) : null}
      </View>
      <IconButton
        glyph={X}
        color="deep"
        label={t('filter.clear')}
        onPress={() => choose(isByDistance ? NO_CHOICES : { filter: NO_FILTER })}
      />
    </View>
  );
}
