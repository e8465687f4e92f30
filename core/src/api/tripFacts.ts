import { z } from 'zod';
import { tripFactsSchema } from '../models/tripFacts';
import type { Endpoint } from './endpoint';

export const getTripFacts = {
  method: 'GET',
  path: '/trip-facts',
  summary: 'Hours, free access and the distance to a railway station, for every monument',
  access: 'filters',
  reply: z.object({ facts: z.array(tripFactsSchema) }),
} satisfies Endpoint;
