import { getTripFacts } from '@castles/core/api/tripFacts';
import { eq, not, sql } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../../context';
import type { Database } from '../../db/database';
import { monuments } from '../../db/schema/catalogue';
import { surroundings } from '../../db/schema/surroundings';
import { serve } from '../../http/serve';

/** The database writes the reply: reading thousands of rows only to write them out again costs far more. */
async function readReply(db: Database): Promise<string | undefined> {
  const { id, openingHours, openingHoursCredit, access, retired } = monuments;
  const facts = sql`json_strip_nulls(json_build_object(
    'id', ${id},
    'openingHours', case when ${openingHoursCredit} ->> 'licence' ~ '[^[:space:]]' then ${openingHours} end,
    'isFreelyAccessible', nullif(${access} = 'free', false),
    'stationM', ${surroundings.stationDistanceM}))`;
  const [row] = await db
    .select({ json: sql<string>`json_build_object('facts', coalesce(json_agg(${facts}), '[]'))::text` })
    .from(monuments)
    .leftJoin(surroundings, eq(surroundings.monumentId, id))
    .where(not(retired));
  return row?.json;
}

export function tripFactsRoutes(api: FastifyInstance, { db }: ServerContext): void {
  serve(api, getTripFacts, async (_request, reply) =>
    reply.type('application/json; charset=utf-8').send(await readReply(db)),
  );
}
