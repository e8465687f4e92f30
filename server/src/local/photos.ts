import type { PhotosParts } from '../features/photos/routes';

/** The stand-in's photo source: it draws its pictures and calls no outside host. */
export function samplePhotos(): PhotosParts {
  return {};
}
