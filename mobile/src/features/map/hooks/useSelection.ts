import type { Monument } from '@castles/core/models/monument';
import { type NavigationProp, useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { BackHandler, Platform } from 'react-native';
import type { RouteParams } from '@/constants/routes';
import { useCatalogue } from '@/data/catalogue/useCatalogue';
import { announce } from '@/services/feedback/announce';
import { aboveCard, intoCluster, zoomToSingleOut } from '../services/flights';
import type { Size } from '../types';
import type { Camera } from './useCamera';

export interface Selection {
  selected: Monument | undefined;
  /** Monuments on one spot, while the user picks one. */
  choices: readonly Monument[] | undefined;
  select(monument: Monument): void;
  openCluster(group: readonly Monument[]): void;
  clear(): void;
}

/** What taps on the map lead to. `showId` is a monument that another screen wants shown. */
export function useSelection(camera: Camera, size: Size, showId: string | undefined): Selection {
  const { monuments, byId } = useCatalogue();
  const navigation = useNavigation<NavigationProp<RouteParams, 'Map'>>();
  const [selectedId, setSelectedId] = useState<string>();
  const [choices, setChoices] = useState<readonly Monument[]>();

  function select(monument: Monument, zoom = camera.current().zoom): void {
    setChoices(undefined);
    setSelectedId(monument.id);
    camera.flyTo(aboveCard(monument, zoom, size));
    announce(monument.name);
  }

  // The wish is taken back once it is met, so that the same monument can be asked for again.
  const wanted = showId === undefined ? undefined : byId(showId);
  const show = useEffectEvent((monument: Monument) => {
    select(monument, zoomToSingleOut(monument, monuments));
    navigation.setParams({ show: undefined });
  });
  useEffect(() => void (wanted && show(wanted)), [wanted]);

  // Android's Back closes the card before it leaves the app.
  const isCardInFront = useIsFocused() && selectedId !== undefined;
  useEffect(() => {
    if (!isCardInFront || Platform.OS !== 'android') return;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      setSelectedId(undefined);
      return true;
    });
    return () => listener.remove();
  }, [isCardInFront]);

  const selected = selectedId === undefined ? undefined : byId(selectedId);
  return {
    selected,
    choices,
    select: (monument) => select(monument),
    openCluster(group) {
      setSelectedId(undefined);
      const closer = intoCluster(group, camera.current(), size);
      if (closer) camera.flyTo(closer);
      else setChoices(group);
    },
    clear() {
      setChoices(undefined);
      setSelectedId(undefined);
    },
  };
}
