import { getTripFacts } from '@castles/core/api/tripFacts';
import { HOUR_MS } from '@castles/core/durations';
import type { TripFacts } from '@castles/core/models/tripFacts';
import { callServer } from '@/data/session/callServer';
import { phoneDatabase } from '@/services/database/phoneDatabase';
import { QueryRoot } from '@/services/query/queryClient';
import { readAgain } from '@/services/query/readAgain';

export const TRIP_FACTS_KEY = [QueryRoot.phone, 'tripFacts'];

const FRESH_MS = 6 * HOUR_MS;

/** By monument id. Null until they have been fetched once. */
export async function readTripFacts(): Promise<Map<string, TripFacts> | null> {
  const row = await phoneDatabase.first<{ facts: string }>('SELECT facts FROM trip_facts');
  return row ? new Map((JSON.parse(row.facts) as TripFacts[]).map((facts) => [facts.id, facts])) : null;
}

/** Replaces the phone's copy, unless that is fresh. */
export async function renewTripFacts(): Promise<void> {
  const row = await phoneDatabase.first<{ savedAt: string }>('SELECT saved_at AS savedAt FROM trip_facts');
  if (row && Math.abs(Date.now() - Date.parse(row.savedAt)) < FRESH_MS) return;
  const { facts } = await callServer(getTripFacts, {});
  await phoneDatabase.run(
    'INSERT OR REPLACE INTO trip_facts (id, facts, saved_at) VALUES (1, ?, ?)',
    JSON.stringify(facts),
    new Date().toISOString(),
  );
  await readAgain(TRIP_FACTS_KEY);
}
