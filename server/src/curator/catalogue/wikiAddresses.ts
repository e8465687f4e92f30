import type { Language } from '@castles/core/models/primitives';

export const wikiPath = (title: string): string => encodeURIComponent(title.replaceAll(' ', '_'));

export const titleInPath = (path: string): string => decodeURIComponent(path).replaceAll('_', ' ');

export const articleAddress = (language: Language, title: string): string =>
  `https://${language}.wikipedia.org/wiki/${wikiPath(title)}`;

/** Empty without an address. */
export const articleTitleAt = (address?: string | null): string =>
  titleInPath(address?.split('/wiki/')[1] ?? '');
