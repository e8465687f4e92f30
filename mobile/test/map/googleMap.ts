// What Google's map draws as React's markers come and go, by the rules of Fabric and of react-native-maps' native code.
import { readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

function nativeMethod(file, pattern) {
  const library = dirname(require.resolve('react-native-maps/package.json'));
  return readFileSync(join(library, file), 'utf8').match(pattern)[0];
}

/** Read from the installed version's source, so that an upgrade or a downgrade is judged by its own rules. */
export const INSTALLED_RULES = {
  android: {
    insertOverwrites: nativeMethod(
      'android/src/main/java/com/rnmaps/maps/MapView.java',
      /void safeAddFeature.*?\n {4}}/s,
    ).includes('features.set('),
  },
  ios: {
    moveLosesIcon: !/_iconSrc|_iconImage/.test(
      nativeMethod('ios/AirGoogleMaps/AIRGoogleMapMarker.m', /didInsertInMap.*?\n}/s),
    ),
  },
};

/** Fabric sorts children by zIndex, and moves a child by removing it and inserting it again. */
function mutationsBetween(before, after) {
  const staying = new Set();
  let place = -1;
  for (const marker of before) {
    if (after.indexOf(marker) <= place) continue;
    place = after.indexOf(marker);
    staying.add(marker);
  }
  const others = (markers) => [...markers.entries()].filter(([, marker]) => !staying.has(marker));
  return { removals: others(before).reverse(), inserts: others(after) };
}

/** Gives a function that takes the mounted markers after each change, and counts what is wrong on screen. */
export function googleMap({ insertOverwrites = false, moveLosesIcon = false }) {
  let children = [];
  const features = [];
  const [drawn, everInserted, redPins] = [new Set(), new Set(), new Set()];

  return (mounted) => {
    const next = [...mounted].sort((a, b) => a.props.zIndex - b.props.zIndex);
    const { removals, inserts } = mutationsBetween(children, next);
    for (const [index] of removals) drawn.delete(features.splice(index, 1)[0]);
    for (const [index, marker] of inserts) {
      features.splice(index, insertOverwrites ? 1 : 0, marker);
      drawn.add(marker);
      if (moveLosesIcon && marker.props.icon && everInserted.has(marker)) redPins.add(marker);
      everInserted.add(marker);
    }
    children = next;
    return {
      missing: mounted.filter((marker) => !drawn.has(marker)).length,
      leftOver: [...drawn].filter((marker) => !mounted.includes(marker)).length,
      redPins: mounted.filter((marker) => redPins.has(marker)).length,
    };
  };
}
