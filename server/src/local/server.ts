import type { FastifyInstance } from 'fastify';
import { buildServer, type ServerParts } from '../app';
import type { ServerContext } from '../context';
import { seedCatalogue } from '../features/catalogue/seed';
import { localAccounts } from './accounts';
import { localBilling } from './billing';
import { faultSwitch } from './fault';
import { samplePhotos } from './photos';
import { addCommunitySamples } from './samples/community';
import { addEventsSamples } from './samples/events';
import { addMonumentSamples } from './samples/monument';

export interface LocalOptions extends ServerContext, Partial<Omit<ServerParts, keyof ServerContext>> {
  samples?: boolean;
}

/** The real server with stand-ins for identity, mail and billing. A part that is given replaces its stand-in. */
export async function buildLocalServer({
  samples,
  extend,
  ...given
}: LocalOptions): Promise<FastifyInstance> {
  await seedCatalogue(given.db);
  if (samples) {
    for (const add of [addMonumentSamples, addEventsSamples, addCommunitySamples]) await add(given);
  }
  const accounts = localAccounts(given);
  const billing = localBilling(given);
  return buildServer({
    accounts: accounts.parts,
    billing: billing.parts,
    photos: samplePhotos(),
    ...given,
    extend(api) {
      extend?.(api);
      faultSwitch(api);
      accounts.routes(api);
      billing.routes(api);
    },
  });
}
