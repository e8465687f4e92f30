import type { Monument, Region } from '@castles/core/models/monument';
import { useTranslation } from 'react-i18next';

interface MonumentWords {
  /** "Central Bohemia": a region in the app's language. */
  region(region: Region): string;
  /** "Ruin · Dolní Adršpach": what tells namesakes apart. */
  summary(monument: Monument): string;
  /** "Adršpach, ruin, Dolní Adršpach": the name and the summary, for a screen reader. */
  introduction(monument: Monument): string;
  /** "open to visitors, visited": what a symbol's colour and badge say. */
  symbol(monument: Monument, isVisited: boolean): string;
  /** "Karlštejn, castle, open to visitors, visited": what a screen reader hears for a marker. */
  spoken(monument: Monument, isVisited: boolean): string;
}

export function useMonumentWords(): MonumentWords {
  const { t } = useTranslation();
  const region: MonumentWords['region'] = (name) => t(`region.${name}`);
  /** The region stands in where the monument is named after its municipality. */
  const placeOf = (monument: Monument): string =>
    monument.municipality && monument.municipality !== monument.name
      ? monument.municipality
      : region(monument.region);
  const named = ({ name, type }: Monument): string => `${name}, ${t(`type.${type}`).toLowerCase()}`;
  const symbol: MonumentWords['symbol'] = ({ condition }, isVisited) =>
    [t(`condition.${condition}`), ...(isVisited ? [t('visited')] : [])].join(', ').toLowerCase();
  return {
    region,
    symbol,
    summary: (monument) => `${t(`type.${monument.type}`)} · ${placeOf(monument)}`,
    introduction: (monument) => `${named(monument)}, ${placeOf(monument)}`,
    spoken: (monument, isVisited) => `${named(monument)}, ${symbol(monument, isVisited)}`,
  };
}
