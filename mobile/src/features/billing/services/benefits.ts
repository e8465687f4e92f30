import type { Coverage } from '@castles/core/api/catalogue';
import type { Benefit, Content, Pitch } from '../types';

/** The benefits that are worth only as much as the server has of their content, in the Paywall's order. */
const CONTENT_OF = {
  gettingThere: ['withStop', 'withStation', 'withParking'],
  practicalInfo: ['withDescription', 'withOpeningHours', 'withAdmission', 'withBackground'],
  eventCalendar: ['events'],
  fullGallery: ['withGallery'],
} satisfies Partial<Record<Pitch, Content[]>>;
const BY_CONTENT = Object.keys(CONTENT_OF) as (keyof typeof CONTENT_OF)[];

const ALWAYS: Benefit[] = (['diary', 'lists', 'book'] as const).map((name) => ({ name, counts: [] }));

/** What Premium gives on this server. Until it has said what it has, no content is promised. */
export function benefitsOf(coverage: Coverage | undefined): Benefit[] {
  const counted = BY_CONTENT.map((name) => ({
    name,
    counts: CONTENT_OF[name]
      .map((content) => ({ content, count: coverage?.[content] ?? 0 }))
      .filter(({ count }) => count > 0),
  }));
  return [...counted.filter(({ counts }) => counts.length > 0), ...ALWAYS];
}

/** The tapped feature leads the Paywall, unless the server is known to have nothing for it. */
export function honestPitch(wanted: Pitch, coverage: Coverage | undefined): Pitch {
  const isEmpty =
    coverage && wanted in CONTENT_OF && !benefitsOf(coverage).some(({ name }) => name === wanted);
  return isEmpty ? 'general' : wanted;
}
