import { z } from 'zod';
import type { PhotosParts } from './routes';

export const photosSettings = z.object({ DATA_DIR: z.string().default('.data') });

export function photosFromSettings(_settings: z.output<typeof photosSettings>): PhotosParts {
  return {};
}
