import type { Position } from '@castles/core/geo';
import { coordinatesText } from '@castles/core/wayfinding';
import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { showToast } from '@/services/feedback/toasts';
import { mapsLink } from '../services/mapsLink';

export interface PlaceActions {
  openInMaps(place: Position, name: string): void;
  copyCoordinates(place: Position): void;
}

export function usePlaceActions(): PlaceActions {
  const { t } = useTranslation('gettingThere');
  const tell = (outcome: 'copied' | 'notCopied' | 'noMapsApp', place: Position): void =>
    showToast(t(outcome, { coordinates: coordinatesText(place) }));
  return {
    openInMaps: (place, name) =>
      void Linking.openURL(mapsLink(place, name)).catch(() => tell('noMapsApp', place)),
    copyCoordinates: (place) =>
      void setStringAsync(coordinatesText(place))
        .catch(() => false)
        .then((isCopied) => tell(isCopied ? 'copied' : 'notCopied', place)),
  };
}
