import { Linking } from 'react-native';
import { logError } from '@/services/errors/logError';

/** Opens a web address that came with data. Any other scheme is ignored: it could start an app or a script. */
export function openWebLink(url: string): void {
  if (/^https?:\/\//i.test(url)) Linking.openURL(url).catch((error: unknown) => logError('web link', error));
}
