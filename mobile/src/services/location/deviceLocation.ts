import * as Location from 'expo-location';
import { logError } from '@/services/errors/logError';
import { steadyWatch, type Watch } from './steadyWatch';

/** `unasked`: not allowed, but the system's question can be put. `denied`: only the settings can allow it. */
export type LocationAccess = 'unasked' | 'denied' | 'off' | 'approximate' | 'precise';

export interface LocationSource {
  readAccess(): Promise<LocationAccess>;
  /** Shows the system's question, where it can still be asked. */
  askForAccess(): Promise<LocationAccess>;
  watch: Watch;
}

async function accessOf(permission: Location.LocationPermissionResponse): Promise<LocationAccess> {
  if (!(await Location.hasServicesEnabledAsync())) return 'off';
  // Android reports an "Only this time" that has run out as denied, though it would ask again.
  if (!permission.granted) return permission.canAskAgain ? 'unasked' : 'denied';
  const isApproximate = permission.ios?.accuracy === 'reduced' || permission.android?.accuracy === 'coarse';
  return isApproximate ? 'approximate' : 'precise';
}

const WATCH_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.High,
  distanceInterval: 0,
  timeInterval: 1000,
  // Android would otherwise ask for its network location at every restart of the watch.
  mayShowUserSettingsDialog: false,
};

/**
 * Gives the time of each reading on the phone's clock. Satellite time differs from that of a wrongly set
 * phone; but two readings that are stamped as far apart as they arrived are live, whatever their stamps say.
 */
function phoneTimeOfReadings(): (stamp: number) => number {
  let last: { stamp: number; lagMs: number } | undefined;
  return (stamp) => {
    const lagMs = Date.now() - stamp;
    const isLive = last && stamp - last.stamp >= 500 && Math.abs(lagMs - last.lagMs) < 250;
    last = { stamp, lagMs };
    return isLive ? stamp + lagMs : stamp;
  };
}

const watchOnce: Watch = (onFix) => {
  let isStopped = false;
  const phoneTimeOf = phoneTimeOfReadings();
  // A watch that fails to start gives no fix, and is started again like any silent one.
  const started = Location.watchPositionAsync(WATCH_OPTIONS, ({ coords, timestamp }) => {
    if (isStopped) return;
    // Android reports a missing accuracy as 0.
    const accuracyM = coords.accuracy || null;
    onFix({ lat: coords.latitude, lon: coords.longitude, accuracyM, takenAt: phoneTimeOf(timestamp) });
  }).catch((error: unknown) => logError('position watch', error));
  return () => {
    isStopped = true;
    void started.then((subscription) => subscription?.remove());
  };
};

export const deviceLocation: LocationSource = {
  readAccess: async () => accessOf(await Location.getForegroundPermissionsAsync()),
  askForAccess: async () => accessOf(await Location.requestForegroundPermissionsAsync()),
  watch: steadyWatch(watchOnce),
};
