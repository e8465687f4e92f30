import type { AccessKind, Background } from '@castles/core/models/background';
import type { Credit } from '@castles/core/models/credit';

/** The starter's facts were read in this collection. */
const COLLECTION = { source: 'hrady-zamky', sourceUrl: 'https://github.com/ZdenekCDC/hrady-zamky' };

export const WIKIDATA_CREDIT: Credit = {
  author: 'Wikidata',
  ...COLLECTION,
  licence: 'CC0',
  licenceUrl: 'https://creativecommons.org/publicdomain/zero/1.0/',
};

const PUBLIC_LISTS_CREDIT: Credit = { author: 'NPÚ, NIPOS', ...COLLECTION, licence: '' };

export function backgroundCreditsOf(
  { visitors, ...history }: Background,
  access: AccessKind | null,
): Credit[] {
  return [
    ...(Object.keys(history).length > 0 ? [WIKIDATA_CREDIT] : []),
    ...(visitors || access ? [PUBLIC_LISTS_CREDIT] : []),
  ];
}
