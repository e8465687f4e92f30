import { latSchema, lonSchema } from '@castles/core/models/primitives';
import { z } from 'zod';
import { logError } from '@/services/errors/logError';
import { preference } from '@/services/storage/preferences';
import type { Viewport } from '../types';
import { withinZoomRange } from './viewport';

const stored = preference<unknown>('map-viewport');
const viewportSchema = z.object({
  lat: latSchema,
  lon: lonSchema,
  zoom: z.number().transform(withinZoomRange),
});

/** Storage that fails costs only the place, and must not keep the map from opening. */
function logFailure(error: unknown): null {
  logError('map viewport', error);
  return null;
}

/** Where the map was left, or null if it has never been open. */
export function readLastViewport(): Promise<Viewport | null> {
  return stored
    .read()
    .then((value) => viewportSchema.nullable().parse(value))
    .catch(logFailure);
}

export function rememberViewport(viewport: Viewport): void {
  stored.write(viewport).catch(logFailure);
}
