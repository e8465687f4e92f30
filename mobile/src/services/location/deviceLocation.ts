import type { Fix } from '@castles/core/models/fix';
import * as Location from 'expo-location';

export type LocationAccess = 'unasked' | 'denied' | 'off' | 'approximate' | 'precise';

export interface LocationSource {
  readAccess(): Promise<LocationAccess>;
  /** Shows the system's question, where it can still be asked. */
  askForAccess(): Promise<LocationAccess>;
  /** Returns the way to stop. */
  watch(onFix: (fix: Fix) => void): () => void;
}

async function accessOf(permission: Location.LocationPermissionResponse): Promise<LocationAccess> {
  if (!(await Location.hasServicesEnabledAsync())) return 'off';
  if (permission.status === Location.PermissionStatus.UNDETERMINED) return 'unasked';
  if (!permission.granted) return 'denied';
  const isApproximate = permission.ios?.accuracy === 'reduced' || permission.android?.accuracy === 'coarse';
  return isApproximate ? 'approximate' : 'precise';
}

export const deviceLocation: LocationSource = {
  readAccess: async () => accessOf(await Location.getForegroundPermissionsAsync()),
  askForAccess: async () => accessOf(await Location.requestForegroundPermissionsAsync()),
  watch(onFix) {
    let isStopped = false;
    const options = { accuracy: Location.Accuracy.High, distanceInterval: 0, timeInterval: 1000 };
    // A watch that fails to start gives no fix, and whoever waits for one times out.
    const started = Location.watchPositionAsync(options, ({ coords, timestamp }) => {
      if (!isStopped)
        onFix({
          lat: coords.latitude,
          lon: coords.longitude,
          accuracyM: coords.accuracy,
          takenAt: timestamp,
        });
    }).catch(() => undefined);
    return () => {
      isStopped = true;
      void started.then((subscription) => subscription?.remove());
    };
  },
};
