import type { Position } from '@castles/core/geo';
import { Platform } from 'react-native';

/** An address that drops a pin in the phone's own maps app. It goes by position: a name could be another place's. */
export function mapsLink({ lat, lon }: Position, name: string): string {
  // Android ends the label at a bracket, and encodeURIComponent leaves brackets as they are.
  const label = encodeURIComponent(name.replace(/[()]/g, ''));
  if (Platform.OS === 'ios') return `maps://?ll=${lat},${lon}&q=${label}`;
  if (Platform.OS === 'android') return `geo:${lat},${lon}?q=${lat},${lon}(${label})`;
  return `https://www.openstreetmap.org/?mlat=${lat}&mlon=${lon}#map=17/${lat}/${lon}`;
}
