import type { Position } from '@castles/core/geo';
import { coordinatesText } from '@castles/core/wayfinding';
import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { logError } from '@/services/errors/logError';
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
  const failing = (outcome: 'notCopied' | 'noMapsApp', place: Position) => (error: unknown) => {
    logError('handing over a place', error);
    tell(outcome, place);
  };
  return {
    openInMaps: (place, name) =>
      void Linking.openURL(mapsLink(place, name)).catch(failing('noMapsApp', place)),
    copyCoordinates: (place) =>
      void setStringAsync(coordinatesText(place)).then(
        (isCopied) => tell(isCopied ? 'copied' : 'notCopied', place),
        failing('notCopied', place),
      ),
  };
}
