import { REGIONS } from '@castles/core/models/monument';
import { sourcesAt, startMockService } from './curate';

export const square = (west, south, east, north) => ({
  type: 'Polygon',
  coordinates: [
    [
      [west, south],
      [east, south],
      [east, north],
      [west, north],
      [west, south],
    ],
  ],
});
export const area = (nazev, geometry) => ({ type: 'Feature', properties: { nazev }, geometry });

/** Central Bohemia and Prague as plain boxes; the other regions are specks with no monument in them. */
export const boxedRegions = () =>
  REGIONS.map((name, index) => {
    if (name === 'Hlavní město Praha') return area(name, square(14.3, 50, 14.6, 50.15));
    if (name !== 'Středočeský kraj')
      return area(name, square(12 + index / 100, 48.5, 12.005 + index / 100, 48.505));
    const rings = [square(13.9, 49.7, 15, 50.3), square(14.3, 50, 14.6, 50.15)].flatMap(
      (each) => each.coordinates,
    );
    return area(name, { type: 'Polygon', coordinates: rings });
  });

export function npuCsv(records) {
  const header = 'katalogové_číslo,název,kategorie,kraj,okres,obec,část_obce,rejstříkové_číslo_ÚSKP,anotace';
  const rows = records.map(({ number, name, region = '', municipality, quarter = '', register = '' }) =>
    [number, name, 'areál', region, '', municipality, quarter, register, 'Text,\nna dva řádky'].map(
      (cell) => `"${cell}"`,
    ),
  );
  return [header, ...rows].join('\r\n');
}

const apiError = (code) => ({ error: { code, info: code } });

/** One page of a list, and the `continue` that leads to the next. */
function paged(items, params, key, size) {
  const start = Number(params[key] ?? 0);
  const hasMore = start + size < items.length;
  return {
    items: items.slice(start, start + size),
    more: hasMore && { continue: { [key]: start + size, continue: '||' } },
  };
}

function wikipedia({ categories = {}, articles = {}, redirects = {} }, params, pageSize) {
  if (params.generator) {
    const { items, more } = paged(categories[params.gcmtitle] ?? [], params, 'gcmcontinue', pageSize);
    const pages = items.map((title) => ({ title, ns: title.startsWith('Kategorie:') ? 14 : 0 }));
    return { ...more, ...(pages.length > 0 && { query: { pages } }) };
  }
  const titles = params.titles.split('|');
  if (titles.length > 50) return apiError('toomanyvalues');
  // As on the real service, introductions come a few at a time, and the other properties only with the first.
  const { items: withText, more } = paged(titles, params, 'excontinue', Math.min(pageSize, 20));
  const pages = titles.map((asked) => {
    const title = redirects[asked] ?? asked;
    if (!articles[title]) return { ns: 0, title, missing: true };
    const { pageid, item, position, text, english, german, images = [] } = articles[title];
    const properties = {
      pageprops: item && { wikibase_item: item },
      coordinates: position && [{ ...position, primary: true, globe: 'earth' }],
      langlinks: Object.entries({ de: german, en: english }).flatMap(([lang, title]) =>
        title ? { lang, title } : [],
      ),
      pageimage: images[0]?.replaceAll(' ', '_'),
      images: ['Commons-logo.svg', ...images].map((name) => ({ ns: 6, title: `Soubor:${name}` })),
    };
    return {
      pageid,
      ns: 0,
      title,
      ...(!params.excontinue && properties),
      ...(withText.includes(asked) && { extract: text }),
    };
  });
  const moved = titles.flatMap((from) => (redirects[from] ? { from, to: redirects[from] } : []));
  return { ...more, query: { redirects: moved, pages: pages.reverse() } };
}

function commons({ categories = {}, metadataOf }, params, url) {
  const names = params.generator
    ? (categories[params.gcmtitle] ?? []).slice(0, Number(params.gcmlimit))
    : params.titles.split('|').map((title) => title.replace('File:', ''));
  if (names.length > 50) return apiError('toomanyvalues');
  const pages = names.map((name) => {
    const metadata = metadataOf(name);
    if (!metadata) return { ns: 6, title: `File:${name}`, missing: true };
    const extmetadata = Object.fromEntries(Object.entries(metadata).map(([key, value]) => [key, { value }]));
    const thumburl = `${url.origin}/thumb/${encodeURIComponent(name)}/${params.iiurlwidth}px-a.jpg`;
    return { pageid: 1, ns: 6, title: `File:${name}`, imageinfo: [{ thumburl, extmetadata }] };
  });
  return { batchcomplete: true, query: { pages } };
}

/** A query for an area gets the places in it, and a private car park, so that no area is empty. */
function overpass({ elements, places = [] }, { data }) {
  if (!data.includes('amenity=parking')) return elements;
  const [south, west, north, east] = areaOfQuery(data);
  const inside = places.filter(({ lat, lon }) => lat > south && lat < north && lon > west && lon < east);
  return [
    ...inside,
    { type: 'node', id: 0, lat: south, lon: west, tags: { amenity: 'parking', access: 'private' } },
  ];
}

export const areaOfQuery = (query) => /\(([\d.,]+)\)/.exec(query)?.[1].split(',').map(Number);

function answerFrom(world, { url, params }) {
  const [, source, part] = url.pathname.split('/');
  const { pageSize = 500 } = world;
  if (source === 'overpass') return { elements: overpass(world, params) };
  if (source === 'npu') return npuCsv(part.includes('NKP') ? world.national : world.protected);
  if (source === 'commons') return commons(world.commons, params, url);
  if (source === 'wikipedia') return wikipedia(world[part], params, pageSize);
  const layer = { 12: world.municipalities, 17: world.regions }[part];
  const { items, more } = paged(
    layer,
    params,
    'resultOffset',
    Math.min(pageSize, Number(params.resultRecordCount)),
  );
  return { type: 'FeatureCollection', features: items, ...(more && { exceededTransferLimit: true }) };
}

/**
 * All five sources on loopback, as their documentation describes them, answering from `mock.world`.
 * `mock.interfere(request)` may give another reply in place of the right one.
 */
export async function startMockSources(world) {
  const mock = { world, interfere: () => undefined };
  const service = await startMockService(
    async (request) => (await mock.interfere(request)) ?? { body: answerFrom(mock.world, request) },
  );
  return Object.assign(mock, service, { env: sourcesAt(service.url) });
}
