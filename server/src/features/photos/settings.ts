import { z } from 'zod';
import { contactSetting } from '../../outbound';
import { remoteSource } from './remoteSource';
import type { PhotosParts } from './routes';

const WIKIMEDIA = 'https://upload.wikimedia.org,https://thumb.wikimedia.org,https://commons.wikimedia.org';

export const photosSettings = z.object({
  CURATOR_CONTACT: contactSetting,
  /** Where photos may be fetched from, separated by commas, or `none`. */
  PHOTO_ORIGINS: z
    .string()
    .transform((list) => (list === 'none' ? [] : list.split(',')))
    .pipe(z.array(z.url({ protocol: /^https?$/ }).transform((url) => new URL(url).origin)))
    .prefault(WIKIMEDIA),
  PHOTO_TIMEOUT_MS: z.coerce.number().int().min(1).default(8000),
});

export function photosFromSettings(settings: z.output<typeof photosSettings>): PhotosParts {
  const { PHOTO_ORIGINS: origins, CURATOR_CONTACT: contact, PHOTO_TIMEOUT_MS: timeoutMs } = settings;
  return { source: remoteSource({ origins, contact, timeoutMs }) };
}
