import sheetJs from '@e965/xlsx/dist/xlsx.mini.min.js';
import sharp from 'sharp';
import { indexCatalogue } from '../../src/catalogue';
import { createMonumentSearch } from '../../src/search/monumentSearch';
import { fold } from '../../src/text';
import { STARTER_MONUMENTS } from '../places';
import { seededRandom } from '../random';

export const NOW = new Date('2026-06-15T10:00:00Z');
export const catalogue = indexCatalogue(STARTER_MONUMENTS, []);
export const context = {
  catalogue,
  search: createMonumentSearch(catalogue.monuments),
  now: NOW,
  progress: async () => {},
};

const BY_FAME = [...STARTER_MONUMENTS].sort((a, b) => b.fame - a.fame);

/** The best known monument of that name. */
export const named = (name) => BY_FAME.find((monument) => monument.name === name);

export function fileOf(name, content) {
  const bytes = new Uint8Array(Buffer.from(content));
  return {
    name,
    uri: name,
    size: bytes.length,
    read: async (offset, length) => bytes.slice(offset, offset + length),
  };
}

/** Each sheet is rows of values, or of cells such as `{ t: 'n', v: 38513, z: 'd.m.yyyy' }`. */
export function workbookOf(sheets, properties = {}) {
  const book = { ...sheetJs.utils.book_new(), Workbook: properties };
  for (const [name, rows] of Object.entries(sheets))
    sheetJs.utils.book_append_sheet(book, sheetJs.utils.aoa_to_sheet(rows), name);
  return sheetJs.write(book, { type: 'buffer', bookType: 'xlsx', compression: true, bookSST: true });
}

export function gpxPoint(tag, { lat, lon }, time, extra = '') {
  return `<${tag} lat="${lat.toFixed(7)}" lon="${lon.toFixed(7)}"><ele>312.4</ele>${time ? `<time>${time}</time>` : ''}${extra}</${tag}>`;
}

export const trackOf = (...segments) =>
  `<trk><name>Výlet</name>${segments.map((points) => `<trkseg>\n${points.join('\n')}\n</trkseg>`).join('')}</trk>`;

export const gpxOf = (body) =>
  `<?xml version="1.0" encoding="UTF-8"?>\n<gpx version="1.1" xmlns="http://www.topografix.com/GPX/1/1">${body}</gpx>\n`;

/** A photo with a camera's tags. `takenAt` is as Exif writes it: "2005:06:10 14:30:00". */
export function photoAt(position, takenAt, { format = 'jpeg', offset, colour = '#48a' } = {}) {
  const rational = (degrees) => `${Math.round(degrees * 1e6)}/1000000 0/1 0/1`;
  const IFD2 = {
    ...(takenAt && { DateTimeOriginal: takenAt }),
    ...(offset && { OffsetTimeOriginal: offset }),
  };
  const IFD3 = position && {
    ...{ GPSLatitudeRef: 'N', GPSLatitude: rational(position.lat) },
    ...{ GPSLongitudeRef: 'E', GPSLongitude: rational(position.lon) },
  };
  return sharp({ create: { width: 64, height: 48, channels: 3, background: colour } })
    .withExif({ IFD2, ...(IFD3 && { IFD3 }) })
    .toFormat(format)
    .toBuffer();
}

const MONTHS = 'leden únor březen duben květen červen červenec srpen září říjen listopad prosinec'.split(' ');
const TYPE_WORDS = { castle: 'hrad', chateau: 'zámek', ruin: 'zřícenina' };

/**
 * A collector's sheet of the best known places, with names and dates written in all the usual ways. Each row comes
 * with the monument and the day, month or year that it means.
 */
export function collectorsSheet(count, { seed = 18, places = 200 } = {}) {
  const random = seededRandom(seed);
  const upTo = (most) => Math.floor(random() * most);
  const pick = (options) => options[upTo(options.length)];
  const rows = Array.from({ length: count }, (_, index) => {
    const monument = BY_FAME[index % places];
    const { name, type, municipality, region } = monument;
    const [year, month, day] = [1975 + upTo(50), 1 + upTo(12), 1 + upTo(28)];
    const iso = new Date(Date.UTC(year, month - 1, day)).toISOString().slice(0, 10);
    const [date, period] = pick([
      [`${day}. ${month}. ${year}`, iso],
      [`${day}.${month}.${year}`, iso],
      [iso, iso],
      [`${MONTHS[month - 1]} ${year}`, iso.slice(0, 7)],
      [`${year}`, `${year}`],
    ]);
    const short = name.replace(/ (nad|pod|u) .*/, '');
    const written = pick([
      name,
      short,
      `${TYPE_WORDS[type]} ${short}`,
      `${TYPE_WORDS[type]} ${name}`,
      fold(name),
      name.toUpperCase(),
    ]);
    const cells = [
      written,
      pick([municipality, region, '', '']),
      date,
      pick(['', '', 's dětmi', 'pršelo, zavřeno']),
    ];
    return { monument, period, line: cells.join(';') + (index % 50 === 49 ? '\n;;;' : '') };
  });
  const text = [
    'Naše hrady a zámky',
    '',
    'Název;Obec nebo kraj;Datum;Poznámka',
    ...rows.map(({ line }) => line),
  ].join('\n');
  return { rows, text };
}
