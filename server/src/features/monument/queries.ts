import { type MonumentDetail, PRACTICAL_FACTS, type PracticalFact } from '@castles/core/api/monument';
import type { AccessKind, Background } from '@castles/core/models/background';
import { type Credit, isLicensed } from '@castles/core/models/credit';
import type { Monument } from '@castles/core/models/monument';
import { type Photo, photoPath } from '@castles/core/models/photo';
import type { Poi, PoiKind } from '@castles/core/models/poi';
import type { Language } from '@castles/core/models/primitives';
import type { TextBlock } from '@castles/core/models/textBlock';
import { sql } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { batched } from '../../db/batched';
import { preparedOnce } from '../../db/database';
import { backgroundCreditsOf } from './backgroundCredits';
import { inSeason } from './seasons';

interface DetailRow {
  monument: Omit<Monument, 'cover'> & { retired: boolean; access: AccessKind | null };
  namesake: Pick<Monument, 'district' | 'near'>;
  background: Background;
  facts: Record<PracticalFact, [value: string | null, credit: Credit | null]>;
  photos: Omit<Photo, 'url'>[] | null;
  description: TextBlock | null;
  pois: Poi[] | null;
  surveyed: PoiKind[] | null;
}

const CREDIT = sql.raw('author, source, licence, source_url as "sourceUrl", licence_url as "licenceUrl"');
export const HAS_LICENCE = sql.raw(String.raw`licence ~ '\S'`);

// One statement that builds the JSON: a round trip, or the driver's work on many columns, costs more than the lookups.
const detailRows = preparedOnce((db) =>
  db
    .select({
      asked: sql<string>`asked`,
      row: sql<DetailRow | null>`(select json_build_object(
        'monument', json_build_object(
          'id', id, 'osmId', osm_id, 'name', name, 'type', type, 'condition', condition, 'lat', lat, 'lon', lon,
          'region', region, 'municipality', municipality, 'notable', notable, 'heritageId', heritage_id,
          'aliases', aliases, 'fame', fame, 'access', access,
          'retired', retired, 'updatedAt', to_char(updated_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')),
        'namesake', json_strip_nulls(json_build_object('district', district, 'near', near)),
        'background', background,
        'facts', json_build_object(
          'openingHours', json_build_array(opening_hours, opening_hours_credit),
          'admission', json_build_array(admission, admission_credit),
          'website', json_build_array(website, website_credit)),
        'photos', (select json_agg(photo order by photo."order", photo.id) from (
          select id, monument_id as "monumentId", "order", ${CREDIT} from photos
          where monument_id = monuments.id and ${HAS_LICENCE}) photo),
        'description', (select row_to_json(block) from (
          select id, monument_id as "monumentId", language, body, ${CREDIT} from text_blocks
          where monument_id = monuments.id and ${HAS_LICENCE}
          order by language <> ${sql.placeholder('language')}, id limit 1) block),
        'pois', pois,
        'surveyed', surveyed)
        from monuments left join surroundings on monument_id = id
        where id = (select coalesce(merged_into, id) from monuments where id = asked))`,
    })
    // Unlike an array, JSON hides its length from the planner, which therefore keeps one plan for all batches.
    .from(sql`json_array_elements_text(${sql.placeholder('ids')}::text::json) as asked`)
    .prepare('monument_details'),
);

function detailOf(row: DetailRow, now: Date): MonumentDetail {
  const photos = (row.photos ?? []).map((photo) => ({ ...photo, url: photoPath(photo.id) }));
  const [first] = photos;
  const cover = first
    ? { id: first.id, author: first.author, source: first.source, licence: first.licence }
    : null;
  const monument: MonumentDetail['monument'] = {
    ...row.monument,
    ...row.namesake,
    cover,
    openingHours: null,
    admission: null,
    website: null,
  };
  const credits: MonumentDetail['credits'] = {};
  for (const fact of PRACTICAL_FACTS) {
    const [value, credit] = row.facts[fact];
    if (!value || !credit || !isLicensed(credit)) continue;
    monument[fact] = value;
    credits[fact] = credit;
  }
  const backgroundCredits = backgroundCreditsOf(row.background, monument.access);
  const pois = inSeason(row.pois ?? [], now);
  const poiCounts = { parking: 0, stop: 0, viewpoint: 0 };
  for (const { kind } of pois) poiCounts[kind]++;
  return {
    monument,
    credits,
    background: row.background,
    backgroundCredits,
    photos,
    description: row.description,
    pois,
    surveyed: row.surveyed ?? [],
    available: {
      photos: photos.length,
      description: row.description !== null,
      facts: PRACTICAL_FACTS.filter((fact) => credits[fact]),
      background: backgroundCredits.length > 0,
      pois: poiCounts,
    },
    isComplete: true,
  };
}

/** Gives a function that finds all that is licensed of a monument, as a subscriber sees it. */
export function detailFinder(
  { db, now }: ServerContext,
  language: Language,
): (id: string) => Promise<MonumentDetail | undefined> {
  return batched(async (ids: string[]) => {
    const found = await detailRows(db).execute({ ids: JSON.stringify(ids), language });
    return new Map(found.map(({ asked, row }) => [asked, row ? detailOf(row, now()) : undefined]));
  });
}
