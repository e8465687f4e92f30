import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** Google's map crashes without its key, so a build that lacks one must never mount it. */
export function canShowMap(): boolean {
  const hasMapKey = Constants.expoConfig?.extra?.hasMapKey as Record<string, boolean> | undefined;
  return Platform.OS === 'web' || Boolean(hasMapKey?.[Platform.OS]);
}
