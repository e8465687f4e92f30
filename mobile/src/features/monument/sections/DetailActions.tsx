import type { Monument } from '@castles/core/models/monument';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Heart from 'lucide-react-native/icons/heart';
import ListPlus from 'lucide-react-native/icons/list-plus';
import MapIcon from 'lucide-react-native/icons/map';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FailureBanner } from '@/components/feedback/Failure';
import { Route } from '@/constants/routes';
import { useFavourite } from '@/data/lists/useFavourite';
import { useAccess, useWithPremium } from '@/data/plan/useAccess';
import { usePlaceActions } from '@/features/gettingThere/hooks/usePlaceActions';
import { AddToListSheet } from '@/features/lists/sections/AddToListSheet';
import { goTo } from '@/services/navigation/goTo';
import { ActionTile } from '../components/ActionTile';

export function DetailActions({ monument }: { monument: Monument }): ReactElement {
  const { id, name } = monument;
  const { t } = useTranslation(['monument', 'lists']);
  const { may } = useAccess();
  const { openInMaps } = usePlaceActions();
  const favourite = useFavourite(id);
  const [isChoosing, setChoosing] = useState(false);
  const chooseLists = useWithPremium(`addToList:${id}`, 'customLists', () => setChoosing(true));
  return (
    <>
      <View className="flex-row flex-wrap gap-1.5">
        <ActionTile glyph={ExternalLink} label={t('mapsApp')} onPress={() => openInMaps(monument, name)} />
        <ActionTile glyph={MapIcon} label={t('showOnMap')} onPress={() => goTo(Route.Map, { show: id })} />
        <ActionTile
          glyph={Heart}
          label={t('lists:favourite')}
          isOn={favourite.isFavourite}
          onPress={favourite.toggle}
        />
        <ActionTile
          glyph={ListPlus}
          label={t('addToList')}
          isLocked={!may('customLists')}
          onPress={chooseLists}
        />
      </View>
      <FailureBanner error={favourite.error} />
      {isChoosing && <AddToListSheet monumentId={id} onClose={() => setChoosing(false)} />}
    </>
  );
}
