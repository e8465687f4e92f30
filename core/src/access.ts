/** Who may do what. The app and the server both read this table, and nothing else decides. */

export const AUDIENCES = ['guest', 'free', 'trial', 'premium', 'lapsed'] as const;
export type Audience = (typeof AUDIENCES)[number];

const EVERYONE: readonly Audience[] = AUDIENCES;
const SIGNED_IN: readonly Audience[] = ['free', 'trial', 'premium', 'lapsed'];
const SUBSCRIBERS: readonly Audience[] = ['trial', 'premium'];

const OPEN_RULES = {
  browse: EVERYONE,
  signIn: EVERYONE,
  storeNotifications: EVERYONE,
  account: SIGNED_IN,
  backup: SIGNED_IN,
  writeGuestbook: SIGNED_IN,
  reportContent: SIGNED_IN,
};

const PREMIUM_RULES = {
  practicalInfo: SUBSCRIBERS,
  gettingThere: SUBSCRIBERS,
  fullGallery: SUBSCRIBERS,
  fullGuestbook: SUBSCRIBERS,
  filters: SUBSCRIBERS,
  eventCalendar: SUBSCRIBERS,
  manualVisits: SUBSCRIBERS,
  visitPhotos: SUBSCRIBERS,
  customLists: SUBSCRIBERS,
  publicLists: SUBSCRIBERS,
  statistics: SUBSCRIBERS,
};

export const ACCESS_RULES = { ...OPEN_RULES, ...PREMIUM_RULES };

export type Capability = keyof typeof ACCESS_RULES;
export type PremiumCapability = keyof typeof PREMIUM_RULES;

export const FREE_CAPS = { events: 5, galleryPhotos: 3, guestbookEntries: 5 } as const;

export function may(audience: Audience, capability: Capability): boolean {
  return ACCESS_RULES[capability].includes(audience);
}

export function isPremiumCapability(capability: string): capability is PremiumCapability {
  return Object.keys(PREMIUM_RULES).includes(capability);
}

/** Signing in must work for a caller whose old token is dead, and a store sends a bearer token of its own. */
export function ignoresAccessToken(capability: Capability | undefined): boolean {
  return capability === 'signIn' || capability === 'storeNotifications';
}
