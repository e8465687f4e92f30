import { createHash } from 'node:crypto';
import type { Cover } from '@castles/core/models/monument';
import type { PhotoRow } from '../../db/schema/catalogue';

const FILE_PAGES = 'https://commons.wikimedia.org/wiki/File:';

export const wikiPath = (title: string): string => encodeURIComponent(title.replaceAll(' ', '_'));

export const filePageOf = (fileName: string): string => FILE_PAGES + wikiPath(fileName);

export function fileNameOf({ sourceUrl }: Pick<PhotoRow, 'sourceUrl'>): string | undefined {
  if (!sourceUrl?.startsWith(FILE_PAGES)) return undefined;
  return decodeURIComponent(sourceUrl.slice(FILE_PAGES.length)).replaceAll('_', ' ');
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
