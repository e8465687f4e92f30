import { z } from 'zod';
import { databaseSettings } from '../../db/open';

const milliseconds = z.coerce.number().int().min(0);

export const serviceUrl = z.url({ protocol: /^https?$/ });

export const curatorSettings = z.object({
  ...databaseSettings.shape,
  /** An e-mail or web address for the User-Agent, which the services demand. */
  CURATOR_CONTACT: z
    .string()
    .regex(/^[ -~]+$/, 'must be an e-mail or web address in plain ASCII')
    .optional(),
  CURATOR_PAUSE_MS: milliseconds.default(350),
  CURATOR_RETRY_MS: milliseconds.default(30_000),
  CURATOR_TIMEOUT_MS: milliseconds.default(60_000),
  OVERPASS_URL: serviceUrl.default('https://overpass-api.de/api/interpreter'),
});
export type CuratorSettings = z.output<typeof curatorSettings>;
