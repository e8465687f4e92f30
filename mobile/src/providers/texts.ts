import { LANGUAGES } from '@castles/core/models/primitives';
import type { Resource } from 'i18next';
import { aboutTexts } from '@/features/about/locales';
import { accountTexts } from '@/features/account/locales';
import { billingTexts } from '@/features/billing/locales';
import { catalogueTexts } from '@/features/catalogue/locales';
import { checkInTexts } from '@/features/checkIn/locales';
import { diaryTexts } from '@/features/diary/locales';
import { eventsTexts } from '@/features/events/locales';
import { gettingThereTexts } from '@/features/gettingThere/locales';
import { guestbookTexts } from '@/features/guestbook/locales';
import { listsTexts } from '@/features/lists/locales';
import { manualVisitTexts } from '@/features/manualVisit/locales';
import { mapTexts } from '@/features/map/locales';
import { moderationTexts } from '@/features/moderation/locales';
import { monumentTexts } from '@/features/monument/locales';
import { openingHoursTexts } from '@/features/openingHours/locales';
import { statisticsTexts } from '@/features/statistics/locales';
import { syncTexts } from '@/features/sync/locales';
import { visitPhotosTexts } from '@/features/visitPhotos/locales';
import { directionsTexts } from '@/features/directions/locales';
import { transferTexts } from '@/features/transfer/locales';
import { searchTexts } from '@/features/search/locales';
import { mistakesTexts } from '@/features/mistakes/locales';
import { commonTexts } from '@/locales';

/** One namespace for each feature. */
export const TEXTS = {
  common: commonTexts,
  about: aboutTexts,
  account: accountTexts,
  billing: billingTexts,
  catalogue: catalogueTexts,
  checkIn: checkInTexts,
  diary: diaryTexts,
  events: eventsTexts,
  gettingThere: gettingThereTexts,
  guestbook: guestbookTexts,
  lists: listsTexts,
  manualVisit: manualVisitTexts,
  map: mapTexts,
  moderation: moderationTexts,
  monument: monumentTexts,
  openingHours: openingHoursTexts,
  statistics: statisticsTexts,
  sync: syncTexts,
  visitPhotos: visitPhotosTexts,
  directions: directionsTexts,
  transfer: transferTexts,
  search: searchTexts,
  mistakes: mistakesTexts,
};

export const RESOURCES: Resource = Object.fromEntries(
  LANGUAGES.map((language) => [
    language,
    Object.fromEntries(Object.entries(TEXTS).map(([namespace, texts]) => [namespace, texts[language]])),
  ]),
);

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: { [Namespace in keyof typeof TEXTS]: (typeof TEXTS)[Namespace]['en'] };
  }
}
