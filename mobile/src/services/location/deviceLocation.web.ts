import type { LocationAccess, LocationSource } from './deviceLocation';
import { steadyWatch } from './steadyWatch';

// Not through expo-location: its web build never asks for high accuracy, and it files a watch under its own
// id but reports under the browser's, so that fixes stop once the two differ.

/** Some browsers go on saying "prompt" after the user has answered. */
let answer: LocationAccess = 'unasked';

export const deviceLocation: LocationSource = {
  async readAccess() {
    const { state } = await navigator.permissions.query({ name: 'geolocation' });
    return ({ granted: 'precise', denied: 'denied', prompt: answer } as const)[state];
  },

  askForAccess: () =>
    new Promise((resolve) =>
      navigator.geolocation.getCurrentPosition(
        () => resolve((answer = 'precise')),
        (error) => resolve((answer = error.code === error.PERMISSION_DENIED ? 'denied' : 'precise')),
        // The time-out starts after the answer, which is all that is wanted here.
        { timeout: 100 },
      ),
    ),

  watch: steadyWatch((onFix) => {
    const id = navigator.geolocation.watchPosition(
      // With maximumAge 0 the browser vouches that a position holds now, though it may repeat an old stamp.
      ({ coords }) =>
        onFix({
          lat: coords.latitude,
          lon: coords.longitude,
          accuracyM: coords.accuracy,
          takenAt: Date.now(),
        }),
      null,
      { enableHighAccuracy: true, maximumAge: 0 },
    );
    return () => navigator.geolocation.clearWatch(id);
  }),
};
