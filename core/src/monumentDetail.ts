import { type Audience, FREE_CAPS, may } from './access';
import type { MonumentDetail } from './api/monument';

/** The part of a detail that an audience may see. The server applies it, and the app again to saved copies. */
export function detailFor(audience: Audience, detail: MonumentDetail): MonumentDetail {
  const hasFacts = may(audience, 'practicalInfo');
  const hasPlaces = may(audience, 'gettingThere');
  const hasGallery = may(audience, 'fullGallery');
  if (hasFacts && hasPlaces && hasGallery) return detail;
  return {
    ...detail,
    ...(!hasFacts && {
      monument: { ...detail.monument, openingHours: null, admission: null, website: null, access: null },
      credits: {},
      background: {},
      backgroundCredits: [],
      description: null,
    }),
    ...(!hasPlaces && { pois: [] }),
    ...(!hasGallery && { photos: detail.photos.slice(0, FREE_CAPS.galleryPhotos) }),
    isComplete: false,
  };
}
