import { Linking, Platform } from 'react-native';
import { logError } from '@/services/errors/logError';
import type { LocationAccess } from './deviceLocation';

/** Opens the page on which `access` is changed. iOS lets an app open only its own page. */
export const openSystemSettings: ((access: LocationAccess) => void) | undefined = (access) => {
  const opening =
    access === 'off' && Platform.OS === 'android'
      ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : Linking.openSettings();
  opening.catch((error: unknown) => logError('system settings', error));
};
