import { createHash } from 'node:crypto';
import type { Cover } from '@castles/core/models/monument';
import { PHOTO_WIDTHS } from '@castles/core/models/photo';
import type { PhotoRow } from '../../db/schema/catalogue';
import { titleInPath, wikiPath } from './wikiAddresses';

const FILE_PAGES = 'https://commons.wikimedia.org/wiki/File:';

/** It redirects to a thumbnail, or to a smaller original, and so serves where a file's size is unknown. */
const FILE_PATHS = 'https://commons.wikimedia.org/wiki/Special:FilePath/';

export const starterOriginOf = (fileName: string): string =>
  `${FILE_PATHS}${wikiPath(fileName)}?width=${Math.max(...PHOTO_WIDTHS)}`;

export const isFromStarter = ({ originUrl }: Pick<PhotoRow, 'originUrl'>): boolean =>
  originUrl.startsWith(FILE_PATHS);

export const filePageOf = (fileName: string): string => FILE_PAGES + wikiPath(fileName);

export function fileNameOf({ sourceUrl }: Pick<PhotoRow, 'sourceUrl'>): string | undefined {
  if (!sourceUrl?.startsWith(FILE_PAGES)) return undefined;
  return titleInPath(sourceUrl.slice(FILE_PAGES.length));
}

/** The same for one file in one gallery for ever, since phones cache by it; short, since every cover has one. */
export function photoIdOf(monumentId: string, fileName: string): string {
  return `${monumentId}-${createHash('sha256').update(wikiPath(fileName)).digest('hex').slice(0, 5)}`;
}

export const coverOf = ({ id, author, source, licence }: PhotoRow): Cover => ({
  id,
  author,
  source,
  licence,
});
