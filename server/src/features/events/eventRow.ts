import { createHash } from 'node:crypto';
import type { Credit } from '@castles/core/models/credit';
import type { Monument } from '@castles/core/models/monument';
import { fold } from '@castles/core/text';
import type { EventRow } from '../../db/schema/events';

export type EventFacts = Pick<EventRow, 'title' | 'description' | 'startsAt' | 'endsAt' | 'timing'>;
export type Venue = Pick<Monument, 'id' | 'name' | 'municipality'>;

export function eventRow(facts: EventFacts, venue: Venue, origin: string, credit: Credit): EventRow {
  const { title, description, startsAt, endsAt, timing } = facts;
  const { author, source, licence, sourceUrl = null, licenceUrl = null } = credit;
  const identity = [venue.id, startsAt.getTime(), fold(title)].join('\n');
  return {
    id: createHash('sha256').update(identity).digest('hex').slice(0, 20),
    origin,
    monumentId: venue.id,
    searchText: fold([title, description, venue.name, venue.municipality].join(' ')),
    ...{ title, description, startsAt, endsAt, timing },
    ...{ author, source, licence, sourceUrl, licenceUrl },
  };
}
