import type { Position } from '@castles/core/geo';
import type { Database } from '../../db/database';
import { monuments } from '../../db/schema/catalogue';
import { readStanding } from './changes';

export type Positions = ReadonlyMap<string, Position>;

const lastRead = new WeakMap<Database, { version: string; positions: Positions }>();

/** Where each monument is, retired ones too. They are read again only when the catalogue has a new version. */
export async function readPositions(db: Database): Promise<Positions> {
  const { version } = await readStanding(db);
  const held = lastRead.get(db);
  if (held?.version === version) return held.positions;
  const rows = await db.select({ id: monuments.id, lat: monuments.lat, lon: monuments.lon }).from(monuments);
  const positions = new Map(rows.map((row) => [row.id, row]));
  lastRead.set(db, { version, positions });
  return positions;
}
