import CloudOff from 'lucide-react-native/icons/cloud-off';
import Info from 'lucide-react-native/icons/info';
import Navigation from 'lucide-react-native/icons/navigation';
import Search from 'lucide-react-native/icons/search';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Banner } from '../../../components/feedback/Banner';
import { Chip } from '../../../components/ui/Chip';
import { Icon } from '../../../components/ui/Icon';
import { Words } from '../../../components/ui/Words';

interface MapTopBarProps {
  isOnline: boolean;
  /** Leaves out the chips, where a card needs the room. */
  isCompact: boolean;
  onSearch: () => void;
  onNearby: () => void;
  onLegend: () => void;
}

export const MapTopBar = memo(function MapTopBar(props: MapTopBarProps): ReactElement {
  const { isOnline, isCompact, onSearch, onNearby, onLegend } = props;
  const { t } = useTranslation('map');
  return (
    <View pointerEvents="box-none" className="gap-2">
      <Pressable
        role="button"
        onPress={() => onSearch()}
        className="min-h-12 flex-row items-center gap-2 rounded-control border border-line bg-ground px-3 active:bg-well"
      >
        <Icon glyph={Search} color="quiet" />
        <Words tone="quiet" numberOfLines={1} className="flex-1">
          {t('search')}
        </Words>
      </Pressable>
      {!isCompact && (
        <View pointerEvents="box-none" className="flex-row flex-wrap gap-2">
          <Chip glyph={Navigation} label={t('nearby')} onPress={onNearby} />
          <Chip glyph={Info} label={t('legend.title')} onPress={onLegend} />
        </View>
      )}
      {!isOnline && <Banner kind="warning" glyph={CloudOff} message={t('offline')} />}
    </View>
  );
});
