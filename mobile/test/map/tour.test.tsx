import { KARLSTEJN, STARTER_MONUMENTS } from '@castles/core/test/places';
import { Platform } from 'react-native';
import { shifted } from '@/features/map/services/viewport';
import { googleMap, INSTALLED_RULES } from './googleMap';
import { nativeMarkers, settleAt, showCanvas } from './nativeMap';

const NO_FAULT = { missing: 0, leftOver: 0, redPins: 0 };

/** Zooms in and out with a pan at each step, and gives each map's worst moment. */
async function tour(...rules) {
  const maps = rules.map(googleMap);
  const worst = maps.map(() => ({ ...NO_FAULT }));
  function look() {
    const mounted = nativeMarkers();
    maps.forEach((faultsWith, at) => {
      for (const [fault, count] of Object.entries(faultsWith(mounted)))
        worst[at][fault] = Math.max(worst[at][fault], count);
    });
  }

  const change = await showCanvas({ points: STARTER_MONUMENTS, fix: { ...KARLSTEJN, accuracyM: 20 } });
  look();
  for (const zoom of [8.5, 10.5, 11.5, 12.5, 11.5, 9.5]) {
    await settleAt(shifted({ ...KARLSTEJN, zoom }, 10 * zoom, -5 * zoom));
    look();
    await change({ selected: zoom > 11 ? KARLSTEJN : undefined });
    look();
  }
  return worst;
}

afterEach(() => (Platform.OS = 'ios'));

it('on Android a zoom tour loses no marker, as it would if an insert overwrote one', async () => {
  Platform.OS = 'android';
  const [installed, overwriting] = await tour(INSTALLED_RULES.android, { insertOverwrites: true });
  expect(installed).toEqual(NO_FAULT);
  expect(overwriting.leftOver).toBeGreaterThan(0);
});

it('on iOS a zoom tour turns no marker into a red pin', async () => {
  expect(await tour(INSTALLED_RULES.ios)).toEqual([NO_FAULT]);
});

it('on iOS a marker that changes places does come back as a red pin', () => {
  const [first, second] = [1, 2].map((icon) => ({ props: { icon, zIndex: 1 } }));
  const faultsWith = googleMap(INSTALLED_RULES.ios);
  faultsWith([first, second]);
  expect(faultsWith([second, first]).redPins).toBe(1);
});
