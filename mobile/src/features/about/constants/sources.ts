import type { Credit } from '@castles/core/models/credit';

const CC_BY = { licence: 'CC BY 4.0', licenceUrl: 'https://creativecommons.org/licenses/by/4.0/' };

const STOP_COLLECTION = {
  source: 'Sap1k/jrunify-ext-geodata',
  sourceUrl: 'https://github.com/Sap1k/jrunify-ext-geodata',
};

/** Whose work the app is made of, by what it gives. */
export const SOURCES = {
  openStreetMap: {
    author: '© OpenStreetMap contributors',
    source: 'OpenStreetMap',
    sourceUrl: 'https://www.openstreetmap.org/copyright',
    licence: 'ODbL 1.0',
    licenceUrl: 'https://opendatacommons.org/licenses/odbl/1-0/',
  },
  starter: {
    author: 'Wikidata, Wikimedia Commons, NPÚ, NIPOS',
    source: 'ZdenekCDC/hrady-zamky',
    sourceUrl: 'https://github.com/ZdenekCDC/hrady-zamky',
    licence: 'CC0 (Wikidata)',
    licenceUrl: 'https://creativecommons.org/publicdomain/zero/1.0/',
  },
  openStops: { author: 'PID, Liberecký kraj, Jihočeský kraj', ...STOP_COLLECTION, licence: 'Open data' },
  otherStops: {
    author:
      'Správa železnic, IDS JMK, IDSOK, IDZK, IREDO, Karlovarský kraj, Kraj Vysočina, Královéhradecký kraj, Moravskoslezský kraj, Plzeňský kraj, Ústecký kraj',
    ...STOP_COLLECTION,
    licence: '',
  },
  cadastre: { author: 'ČÚZK', source: 'RÚIAN', sourceUrl: 'https://www.cuzk.gov.cz/ruian', ...CC_BY },
  heritage: {
    author: 'Národní památkový ústav',
    source: 'Památkový katalog',
    sourceUrl: 'https://www.pamatkovykatalog.cz',
    ...CC_BY,
  },
  wikipedia: {
    author: 'Wikipedia contributors',
    source: 'Wikipedia',
    sourceUrl: 'https://cs.wikipedia.org',
    licence: 'CC BY-SA 4.0',
    licenceUrl: 'https://creativecommons.org/licenses/by-sa/4.0/',
  },
  outlines: {
    author: 'Natural Earth',
    source: 'naturalearthdata.com',
    sourceUrl: 'https://www.naturalearthdata.com',
    licence: 'Public domain',
  },
  typeface: {
    author: 'The Figtree Project Authors',
    source: 'Figtree',
    sourceUrl: 'https://github.com/erikdkennedy/figtree',
    licence: 'OFL 1.1',
    licenceUrl: 'https://openfontlicense.org',
  },
  icons: {
    author: 'Lucide contributors',
    source: 'Lucide',
    sourceUrl: 'https://lucide.dev/license',
    licence: 'ISC',
  },
} satisfies Record<string, Credit>;
