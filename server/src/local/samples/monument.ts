import type { Credit } from '@castles/core/models/credit';
import { POI_KINDS, type Poi } from '@castles/core/models/poi';
import { eq } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { monuments, photos, textBlocks } from '../../db/schema/catalogue';
import { surroundings } from '../../db/schema/surroundings';

const KARLSTEJN = 'Q266698';

const CREDIT: Credit = {
  author: 'Sample author',
  source: 'Sample source',
  licence: 'CC0',
  sourceUrl: 'https://example.org/sample',
  licenceUrl: 'https://creativecommons.org/publicdomain/zero/1.0/',
};

/** The second has no licence: it would be among the free three, were it ever served. */
const PHOTO_NAMES = ['1', 'unlicensed', '2', '3', '4', '5', '6'];

const DESCRIPTIONS = {
  en: [
    'Sample description. It stands where the introduction of an encyclopedia article goes, and says nothing about the real castle.',
    'A real description tells who built the place and when, what became of it over the centuries, and what a visitor sees there today. It is often several paragraphs long, as this sample is.',
    'The last paragraph of the sample appears once the whole text has been opened.',
  ],
  cs: [
    'Sample: ukázkový popis. Stojí tam, kde bývá úvod článku z encyklopedie, a o skutečném hradu nic neříká.',
    'Skutečný popis vypráví, kdo a kdy památku postavil, co se s ní během staletí dělo a co v ní návštěvník uvidí dnes. Často má několik odstavců, stejně jako tato ukázka.',
    'Poslední odstavec ukázky se objeví po rozbalení celého textu.',
  ],
};

const PLACES: Omit<Poi, 'id' | 'monumentId' | 'credits'>[] = [
  {
    kind: 'parking',
    name: 'Sample car park',
    lat: 49.9352,
    lon: 14.1838,
    fee: 'yes',
    charge: '100 CZK (Sample)',
    capacity: 120,
    disabledSpaces: 4,
  },
  {
    kind: 'parking',
    name: 'Sample inn car park',
    lat: 49.9376,
    lon: 14.1903,
    fee: 'no',
    customersOnly: true,
  },
  { kind: 'stop', name: 'Sample bus stop', lat: 49.9361, lon: 14.1868, modes: ['bus'] },
  { kind: 'stop', name: 'Sample crossroads', lat: 49.9449, lon: 14.1951 },
  { kind: 'stop', name: 'Sample station', lat: 49.9325, lon: 14.1761, modes: ['train'] },
  { kind: 'viewpoint', name: 'Sample viewpoint', lat: 49.9413, lon: 14.1836 },
];

/** Fills Karlštejn's detail. None of it is true of the real castle. */
export async function addMonumentSamples({ db }: ServerContext): Promise<void> {
  // Its real photo would come from an outside host.
  await db.delete(photos).where(eq(photos.monumentId, KARLSTEJN));
  await db.insert(photos).values(
    PHOTO_NAMES.map((name, order) => ({
      ...CREDIT,
      id: `sample-photo-${name}`,
      monumentId: KARLSTEJN,
      originUrl: `sample:${name}`,
      order,
      author: `Sample photographer ${name}`,
      ...(name === 'unlicensed' && { licence: '', licenceUrl: null }),
    })),
  );
  await db.insert(textBlocks).values(
    (['en', 'cs'] as const).map((language) => ({
      ...CREDIT,
      id: `sample-text-${language}`,
      monumentId: KARLSTEJN,
      language,
      body: DESCRIPTIONS[language].join('\n'),
    })),
  );
  await db
    .update(monuments)
    .set({
      openingHours: 'Apr-Oct Tu-Su 09:00-17:00 open "Sample"; Nov-Mar Sa,Su,PH 10:00-15:00 open "Sample"',
      openingHoursCredit: CREDIT,
      admission: '200 CZK (Sample)',
      admissionCredit: CREDIT,
    })
    .where(eq(monuments.id, KARLSTEJN));
  await db
    .update(surroundings)
    .set({
      pois: PLACES.map((place, at) => ({
        ...place,
        id: `sample-place-${at}`,
        monumentId: KARLSTEJN,
        credits: [CREDIT],
      })),
      surveyed: [...POI_KINDS],
    })
    .where(eq(surroundings.monumentId, KARLSTEJN));
}
