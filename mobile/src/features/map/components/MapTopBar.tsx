import Navigation from 'lucide-react-native/icons/navigation';
import Search from 'lucide-react-native/icons/search';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { MonumentSymbol } from '@/components/ui/MonumentSymbol';
import { Tappable } from '@/components/ui/Tappable';
import { Words } from '@/components/ui/Words';

interface MapTopBarProps {
  filterButton: ReactElement;
  /** Leaves out the chips, where a card needs the room. */
  isCompact: boolean;
  onSearch: () => void;
  onNearby: () => void;
  onLegend: () => void;
}

const ONE_OF_EACH = [
  { type: 'castle', condition: 'accessible' },
  { type: 'chateau', condition: 'limited' },
  { type: 'ruin', condition: 'ruin' },
] as const;

export const MapTopBar = memo(function MapTopBar(props: MapTopBarProps): ReactElement {
  const { filterButton, isCompact, onSearch, onNearby, onLegend } = props;
  const { t } = useTranslation('map');
  return (
    <View pointerEvents="box-none" className="gap-2 pb-2">
      <View pointerEvents="box-none" className="flex-row items-center gap-2">
        <Tappable
          role="button"
          onPress={onSearch}
          className="min-h-11 flex-1 flex-row items-center gap-2 rounded-control border border-line bg-ground px-3 active:bg-well"
        >
          <Icon glyph={Search} color="quiet" />
          <Words tone="quiet" numberOfLines={1} className="flex-1">
            {t('search')}
          </Words>
        </Tappable>
        {filterButton}
      </View>
      {!isCompact && (
        <View pointerEvents="box-none" className="flex-row gap-2">
          <Chip glyph={Navigation} label={t('nearby')} onPress={onNearby} />
          <Tappable
            role="button"
            onPress={onLegend}
            className="min-h-11 shrink flex-row items-center rounded-control border border-line bg-ground pl-2 pr-3 active:bg-well"
          >
            {/* Large text leaves room for fewer of them. */}
            <View className="h-7 shrink flex-row flex-wrap overflow-hidden">
              {ONE_OF_EACH.map((monument) => (
                <MonumentSymbol key={monument.type} monument={monument} size={28} />
              ))}
            </View>
            <Words kind="label" className="pl-1.5">
              {t('legend.title')}
            </Words>
          </Tappable>
        </View>
      )}
    </View>
  );
});
