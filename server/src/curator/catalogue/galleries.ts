import type { PhotoRow, TextBlockRow } from '../../db/schema/catalogue';
import type { CommonsClient, CommonsFile } from '../clients/commons';
import { type Counter, withoutNamespace } from '../clients/mediaWiki';
import type { WikipediaReading } from '../clients/wikipedia';
import type { Report } from '../frame/report';
import type { Assembled } from './assemble';
import { photoIdOf } from './photoRows';
import { articleAddress } from './wikiAddresses';

const PHOTOS_A_MONUMENT = 12;

interface Wanted {
  /** The cover comes first. */
  files: string[];
  category?: string;
}

function wantedOf(id: string, { sites, memory }: Assembled, covers: Record<string, string>): Wanted {
  const site = sites.get(id);
  // A retired monument still shows in diaries, so it keeps its cover for as long as Commons does.
  if (!site) return { files: [covers[id] ?? ''].filter(Boolean) };
  const tagged = site.elements.map(({ tags }) => tags.wikimedia_commons ?? '');
  const category = tagged.find((title) => title.startsWith('Category:'));
  // An article also pictures owners and neighbours, so the monument's own category is the better gallery.
  const fromArticle = site.article?.images.slice(0, category ? 1 : PHOTOS_A_MONUMENT) ?? [];
  const fromMap = tagged.filter((title) => title.startsWith('File:')).map(withoutNamespace);
  return { files: [memory.starterCovers[id] ?? '', ...fromArticle, ...fromMap].filter(Boolean), category };
}

/** Every monument's photos, as Commons has them now. */
export async function fetchGalleries(
  commons: CommonsClient,
  assembled: Assembled,
  covers: Record<string, string>,
  { report, counter }: { report: Report; counter: (what: string) => Counter },
): Promise<PhotoRow[]> {
  const wanted = [...assembled.entries.keys()]
    .sort()
    .map((id) => ({ id, ...wantedOf(id, assembled, covers) }));
  const named = await commons.files(
    wanted.flatMap(({ files }) => files),
    counter('Commons files'),
  );
  const onGallery = counter('Commons galleries');
  const photos: PhotoRow[] = [];
  for (const [done, { id: monumentId, files, category }] of wanted.entries()) {
    onGallery(done, wanted.length);
    const candidates: CommonsFile[] = [
      ...files.map((fileName) => named.get(fileName) ?? { fileName, droppedFor: 'no file' }),
      ...(category ? await commons.category(category) : []),
    ];
    const distinct = new Map(candidates.map((file) => [photoIdOf(monumentId, file.fileName), file]));
    let order = 0;
    for (const [id, { fileName, ...file }] of distinct) {
      if ('droppedFor' in file) report.note(`Dropped photos: ${file.droppedFor}`, fileName);
      else if (order < PHOTOS_A_MONUMENT) {
        const { sourceUrl = null, licenceUrl = null } = file;
        photos.push({ ...file, id, monumentId, order: order++, sourceUrl, licenceUrl });
      }
    }
  }
  return photos;
}

export function descriptionsOf(
  { sites }: Pick<Assembled, 'sites'>,
  { introductions }: WikipediaReading,
): TextBlockRow[] {
  return [...sites].flatMap(([monumentId, { article }]) =>
    (introductions.get(article?.pageId ?? 0) ?? []).map(({ language, title, body }) => ({
      id: `${monumentId}-${language}`,
      monumentId,
      language,
      body,
      author: 'Wikipedia contributors',
      source: 'Wikipedia',
      licence: 'CC BY-SA 4.0',
      sourceUrl: articleAddress(language, title),
      licenceUrl: 'https://creativecommons.org/licenses/by-sa/4.0',
    })),
  );
}
