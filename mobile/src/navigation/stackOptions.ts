import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { Platform } from 'react-native';

/**
 * In a browser, a screen under an opaque one loses its layout. A long list would then measure each row as empty and
 * mount them all, so there every screen counts as transparent and `WhileFocused` hides those below.
 */
export function stackOptions(presentation: 'card' | 'fullScreenModal'): NativeStackNavigationOptions {
  return { headerShown: false, presentation: Platform.OS === 'web' ? 'transparentModal' : presentation };
}
