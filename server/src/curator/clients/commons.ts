import { type Credit, isLicensed } from '@castles/core/models/credit';
import { PHOTO_WIDTHS } from '@castles/core/models/photo';
import { fold } from '@castles/core/text';
import { oneLine } from '../catalogue/names';
import { filePageOf } from '../catalogue/photoRows';
import type { PoliteHttp } from '../frame/politeHttp';
import { authorOfHtml, COMMONS, htmlAsText, UNKNOWN_AUTHOR } from './commonsCredit';
import { type Counter, MediaWiki, type WikiPage, withoutNamespace } from './mediaWiki';

/** The most thumbnails that one reply holds. */
const BATCH_SIZE = 50;
const FILES_A_CATEGORY = 30;
const IMAGE_INFO = {
  prop: 'imageinfo',
  iiprop: 'url|extmetadata',
  iiurlwidth: `${Math.max(...PHOTO_WIDTHS)}`,
  iiextmetadatafilter: 'Artist|Attribution|LicenseShortName|LicenseUrl|NonFree',
};
const NO_PHOTO = /\b(mapa|map|plan|planek|pudorys|erb|znak|coat of arms|coa|logo)\b/;
const NEEDS_NO_AUTHOR = /^(public domain|pd\b|cc0|no restrictions)/i;

export interface CommonsPhoto extends Required<Credit> {
  fileName: string;
  originUrl: string;
}
export type CommonsFile = CommonsPhoto | { fileName: string; droppedFor: string };

export function commonsFileOf({ title, imageinfo }: WikiPage): CommonsFile {
  const fileName = withoutNamespace(title);
  const dropped = (droppedFor: string): CommonsFile => ({ fileName, droppedFor });
  const [info] = imageinfo ?? [];
  const originUrl = info?.thumburl ?? info?.url;
  if (!info || !originUrl) return dropped('no file');
  if (!/\.jpe?g$/i.test(fileName) || NO_PHOTO.test(fold(fileName))) return dropped('no photograph');
  const field = (name: string): string => String(info.extmetadata[name]?.value ?? '').trim();
  const licence = oneLine(htmlAsText(field('LicenseShortName')));
  if (!isLicensed({ licence }) || /^(true|1)$/i.test(field('NonFree'))) return dropped('no licence');
  const author =
    authorOfHtml(field('Attribution')) ||
    authorOfHtml(field('Artist')) ||
    (NEEDS_NO_AUTHOR.test(licence) ? UNKNOWN_AUTHOR : '');
  if (!author) return dropped('no author to credit');
  const licenceUrl = /^https?:\/\/\S+$/.test(field('LicenseUrl')) ? field('LicenseUrl') : null;
  return {
    fileName,
    originUrl,
    author,
    source: COMMONS,
    licence,
    sourceUrl: filePageOf(fileName),
    licenceUrl,
  };
}

export interface CommonsClient {
  /** By the names asked for; a deleted file is absent. */
  files(names: string[], onBatch: Counter): Promise<Map<string, CommonsFile>>;
  category(title: string): Promise<CommonsFile[]>;
}

export function commonsClient(http: PoliteHttp, url: string): CommonsClient {
  const wiki = new MediaWiki(http, url);
  return {
    async files(names, onBatch) {
      const titles = names.map((name) => `File:${name}`);
      const pages = await wiki.pages(titles, { batchSize: BATCH_SIZE, properties: IMAGE_INFO, onBatch });
      return new Map([...pages].map(([title, page]) => [withoutNamespace(title), commonsFileOf(page)]));
    },
    async category(title) {
      const pages = await wiki.firstFiles(title, FILES_A_CATEGORY, IMAGE_INFO);
      return pages.sort((a, b) => (a.title < b.title ? -1 : 1)).map(commonsFileOf);
    },
  };
}
