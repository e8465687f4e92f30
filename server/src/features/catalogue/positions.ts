import type { Position } from '@castles/core/geo';
import { gt } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { monuments } from '../../db/schema/catalogue';
import { FROM_THE_START, readStanding } from './changes';

export type Positions = ReadonlyMap<string, Position>;

const lastRead = new WeakMap<Database, { version: string; positions: Positions }>();

/** Where each monument is, retired ones too. At a new version of the catalogue, only what changed is read. */
export async function readPositions(db: Database): Promise<Positions> {
  const held = lastRead.get(db);
  const { version, since } = await readStanding(db, held?.version);
  if (held?.version === version) return held.positions;
  const { id, lat, lon, changedIn } = monuments;
  const positions = new Map(since === FROM_THE_START ? [] : held?.positions);
  for (const row of await db.select({ id, lat, lon }).from(monuments).where(gt(changedIn, since)))
    positions.set(row.id, row);
  lastRead.set(db, { version, positions });
  return positions;
}
