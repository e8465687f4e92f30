import starter from '@castles/core/data/starter-catalogue.json' with { type: 'json' };
import { articleTitleAt } from '../../../src/curator/catalogue/wikiAddresses';
import { readStarter } from '../../../src/features/catalogue/starterFiles';
import { smallWorld } from './smallWorld';

/** The Czech article of each starter monument that names one. */
export const TITLES = new Map(
  readStarter('details').flatMap(({ id, background }) =>
    background.articles ? [[id, articleTitleAt(background.articles.cs)]] : [],
  ),
);

/** The small world, with a made-up article under each of those titles and a car park beside each monument. */
export function starterWorld() {
  const world = { ...smallWorld(), pageSize: 500 };
  for (const [index, [item, title]] of [...TITLES].entries()) {
    world.cs.articles[title] ??= { pageid: 1000 + index, item, text: `Text of ${item}.` };
  }
  const places = starter.monuments.map(({ lat, lon }, index) => ({
    type: 'node',
    id: 1000 + index,
    lat: lat + 0.001,
    lon,
    tags: { amenity: 'parking' },
  }));
  return { ...world, places };
}
