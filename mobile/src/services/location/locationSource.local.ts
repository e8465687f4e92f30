import { EARTH_RADIUS_M } from '@castles/core/geo';
import { deviceLocation, type LocationSource } from './deviceLocation';
import { type Pretence, usePretence } from './pretendPosition';

function pretendLocation({ place, northM, accuracyM }: Pretence): LocationSource {
  const lat = place.lat + ((northM / EARTH_RADIUS_M) * 180) / Math.PI;
  return {
    readAccess: () => Promise.resolve('precise'),
    askForAccess: () => Promise.resolve('precise'),
    watch(onFix) {
      const report = (): void => onFix({ lat, lon: place.lon, accuracyM, takenAt: Date.now() });
      const timer = setInterval(report, 1000);
      report();
      return () => clearInterval(timer);
    },
  };
}

function currentSource(): LocationSource {
  const { pretence } = usePretence.getState();
  return pretence ? pretendLocation(pretence) : deviceLocation;
}

export const locationSource: LocationSource = {
  readAccess: () => currentSource().readAccess(),
  askForAccess: () => currentSource().askForAccess(),
  watch: (onFix) => currentSource().watch(onFix),
};
