import type { Position } from '@castles/core/geo';
import type { LatLng, Region } from 'react-native-maps';
import { boundsOf, fitted } from '@/features/map/services/viewport';
import type { Size, Viewport } from '@/features/map/types';

export const coordinateOf = ({ lat, lon }: Position): LatLng => ({ latitude: lat, longitude: lon });

export function regionOf(viewport: Viewport, size: Size): Region {
  const { west, south, east, north } = boundsOf(viewport, size);
  return {
    latitude: (south + north) / 2,
    longitude: (west + east) / 2,
    latitudeDelta: north - south,
    longitudeDelta: east - west,
  };
}

export function viewportOf(region: Region, size: Size): Viewport {
  const corners = [-0.5, 0.5].map((half) => ({
    lat: region.latitude + half * region.latitudeDelta,
    lon: region.longitude + half * region.longitudeDelta,
  }));
  return fitted(corners, size);
}
