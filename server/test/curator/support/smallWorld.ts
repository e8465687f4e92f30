import { area, boxedRegions, square } from './mockSources';

export const KARLSTEJN = { id: 'Q266698', lat: 49.93955, lon: 14.18793 };

export const castle = (id, lat, lon, tags) => {
  const [type, number] = id.split('/');
  const position = type === 'node' ? { lat, lon } : { center: { lat, lon } };
  return { type, id: Number(number), ...position, tags: { historic: 'castle', ...tags } };
};

const FREE = {
  Artist: '<a href="//commons.wikimedia.org/wiki/User:Jana">Jana &amp; Petr</a>',
  LicenseShortName: 'CC BY-SA 4.0',
  LicenseUrl: 'https://creativecommons.org/licenses/by-sa/4.0',
};

/** Made-up sources round a few starter monuments, with pages of two so that every list needs its paging. */
export const smallWorld = () => ({
  pageSize: 2,
  elements: [
    castle('way/1', 49.9396, 14.188, {
      name: 'hrad Karlštejn',
      wikidata: KARLSTEJN.id,
      opening_hours: 'Tu-Su 09:00-17:00',
      charge: '300 CZK',
      wikimedia_commons: 'Category:Karlštejn',
    }),
    castle('node/2', 49.9395, 14.1879, { name: 'Karlštejn', website: 'https://example.org/karlstejn' }),
    castle('way/3', 49.9399, 14.1885, { name: 'Velká věž' }),
    castle('way/4', 49.8, 14.3, { name: 'zámek Zkušebnice', wikidata: 'Q900000001', tourism: 'museum' }),
    castle('node/5', 49.81, 14.45, {
      name: 'Zřícenina hradu Pokusín',
      ruins: 'yes',
      'ref:npu': '12345/2-678',
    }),
    castle('way/6', 49.82, 14.35, {}),
    castle('way/7', 50.9, 13.7, { name: 'Schloss Drüben' }),
    castle('way/8', 50.08, 14.43, { name: 'Vzorový palác', castle_type: 'palace' }),
    castle('way/9', 49.83, 14.9, {
      name: 'Zámek Úřednice',
      amenity: 'townhall',
      opening_hours: 'Mo,We 08:00-17:00',
    }),
  ],
  regions: boxedRegions(),
  municipalities: [
    area('Karlštejn', square(14.15, 49.92, 14.2, 49.95)),
    area('Praha', square(14.3, 50, 14.6, 50.15)),
    area('Zkušebnice', square(14.2, 49.79, 14.4, 49.81)),
    area('Velká Obec', square(14.44, 49.805, 14.46, 49.815)),
  ],
  protected: [
    { number: '1000000001', name: 'hrad Karlštejn', region: 'Středočeský kraj', municipality: 'Karlštejn' },
    { number: '1000000002', name: 'Zámek s parkem', region: 'Středočeský kraj', municipality: 'Zkušebnice' },
    { number: '1000000003', name: 'Zámecká sýpka', region: 'Středočeský kraj', municipality: 'Zkušebnice' },
    { number: '1000000004', name: 'Archeologické stopy', municipality: 'Jinde', register: '12345/2-678' },
    { number: '1000000005', name: 'Zámek', region: 'Zlínský kraj', municipality: 'Zkušebnice' },
  ],
  national: [
    {
      number: '1000000006',
      name: 'Zámek Zkušebnice',
      region: 'Středočeský kraj',
      municipality: 'Zkušebnice',
    },
  ],
  cs: {
    categories: {
      'Kategorie:Hrady v Česku': ['Seznam hradů', 'Kategorie:Karlštejn', 'Kategorie:Hrady v okrese Beroun'],
      'Kategorie:Hrady v okrese Beroun': [
        'Kategorie:Hrady v Česku',
        'Karlštejn',
        'Článkov (hrad)',
        'Nikde (hrad)',
      ],
      'Kategorie:Karlštejn': ['Kaple'],
      'Kategorie:Zámky v Česku': ['Zkušebnice (zámek)', 'Kategorie:Zaniklé zámky v Česku'],
      'Kategorie:Zaniklé zámky v Česku': ['Adršpach (zámek)', 'Zatopenice (zámek)'],
    },
    articles: {
      Karlštejn: {
        pageid: 1,
        item: KARLSTEJN.id,
        text: 'První odstavec.\n\nDruhý\u0000 odstavec.',
        english: 'Karlstejn',
        images: ['Karlštejn z jihu.jpg'],
      },
      'Článkov (hrad)': {
        pageid: 2,
        item: 'Q900000002',
        position: { lat: 50.25, lon: 14.95 },
        text: 'Hrad.',
        english: 'Článkov',
      },
      'Nikde (hrad)': { pageid: 3, item: 'Q900000003', text: 'Bez polohy.' },
      'Zkušebnice (zámek)': { pageid: 4, item: 'Q900000001', text: 'Zámek.', images: ['Zkušebnice.jpg'] },
      'Adršpach (zámek)': { pageid: 5, item: 'Q10712273', text: 'Zanikl jen v tomto testu.' },
      'Zatopenice (zámek)': {
        pageid: 6,
        item: 'Q900000004',
        position: { lat: 49.75, lon: 14.95 },
        text: 'Zanikl.',
      },
      Kaple: { pageid: 7, item: 'Q900000005', position: { lat: 49.85, lon: 14.1 }, text: 'Kaple.' },
    },
  },
  en: {
    redirects: { Karlstejn: 'Karlštejn Castle' },
    articles: {
      'Karlštejn Castle': { pageid: 11, item: KARLSTEJN.id, text: 'A castle.' },
      Článkov: { pageid: 12, item: 'Q900000099', text: 'A village.' },
    },
  },
  commons: {
    categories: {
      'Category:Karlštejn': [
        'Karlštejn z jihu.jpg',
        'Brána.jpg',
        'Bez licence.jpg',
        'Půdorys.jpg',
        'Video.webm',
      ],
    },
    metadataOf(name) {
      // The starter's photo of Karlštejn has been deleted.
      if (name.startsWith('Burg Karlstein')) return undefined;
      return name === 'Bez licence.jpg' ? { Artist: 'Někdo' } : FREE;
    },
  },
});
