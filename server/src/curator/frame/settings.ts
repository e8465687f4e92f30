import { z } from 'zod';
import { databaseSettings } from '../../db/open';
import { contactSetting } from '../../outbound';

const milliseconds = z.coerce.number().int().min(0);

export const serviceUrl = z.url({ protocol: /^https?$/ });

export const curatorSettings = z.object({
  ...databaseSettings.shape,
  CURATOR_CONTACT: contactSetting,
  CURATOR_PAUSE_MS: milliseconds.default(350),
  CURATOR_RETRY_MS: milliseconds.default(30_000),
  CURATOR_TIMEOUT_MS: milliseconds.default(60_000),
  OVERPASS_URL: serviceUrl.default('https://overpass-api.de/api/interpreter'),
});
export type CuratorSettings = z.output<typeof curatorSettings>;
