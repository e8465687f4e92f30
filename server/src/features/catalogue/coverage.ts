import { FREE_CAPS } from '@castles/core/access';
import type { Coverage } from '@castles/core/api/catalogue';
import type { PoiKind } from '@castles/core/models/poi';
import { eq, gt, isNotNull, not, type SQL, sql } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { monuments, photos, textBlocks } from '../../db/schema/catalogue';
import { events } from '../../db/schema/events';
import { surroundings } from '../../db/schema/surroundings';
import { HAS_LICENCE } from '../monument/queries';

const those = (condition: SQL): SQL<number> => sql`count(*) filter (where ${condition})`.mapWith(Number);

const withMoreThan = (count: number, table: typeof photos | typeof textBlocks): SQL<number> =>
  those(sql`${monuments.id} in (
    select monument_id from ${table} where ${HAS_LICENCE} group by monument_id having count(*) > ${count})`);

// Far quicker than parsing every list. A quote inside a name is escaped, so no name can match.
const withPlace = (kind: PoiKind): SQL<number> =>
  those(sql`strpos(${surroundings.pois}::text, ${`"kind":"${kind}"`}) > 0`);

export async function readCoverage({ db, now }: Pick<ServerContext, 'db' | 'now'>): Promise<Coverage> {
  const [counts] = await db
    .select({
      monuments: those(sql`true`),
      withPhoto: withMoreThan(0, photos),
      withGallery: withMoreThan(FREE_CAPS.galleryPhotos, photos),
      withDescription: withMoreThan(0, textBlocks),
      withOpeningHours: those(isNotNull(monuments.openingHours)),
      withAdmission: those(isNotNull(monuments.admission)),
      withAccess: those(isNotNull(monuments.access)),
      withWebsite: those(isNotNull(monuments.website)),
      withBackground: those(sql`${monuments.background} <> '{}'`),
      withParking: withPlace('parking'),
      withStop: withPlace('stop'),
      withStation: those(isNotNull(surroundings.stationDistanceM)),
      withViewpoint: withPlace('viewpoint'),
    })
    .from(monuments)
    .leftJoin(surroundings, eq(surroundings.monumentId, monuments.id))
    .where(not(monuments.retired));
  return { ...counts!, events: await db.$count(events, gt(events.endsAt, now())) };
}
