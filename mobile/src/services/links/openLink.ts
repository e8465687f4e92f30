import { Linking } from 'react-native';

/** Opens a web address that came with data. Any other scheme is ignored: it could start an app or a script. */
export function openWebLink(url: string): void {
  if (/^https?:\/\//i.test(url)) void Linking.openURL(url);
}
