import type { Monument, Region } from '@castles/core/models/monument';
import { useTranslation } from 'react-i18next';

interface MonumentWords {
  /** "Central Bohemia": a region in the app's language. */
  region(region: Region): string;
  /** "Ruin · Dolní Adršpach": what tells namesakes apart. */
  summary(monument: Monument): string;
  /** "Adršpach, ruin, Dolní Adršpach": the name and the summary, for a screen reader. */
  introduction(monument: Monument): string;
  /** "open to visitors, notable, visited": what a symbol's colour and badges say. */
  symbol(monument: Monument, isVisited: boolean): string;
  /** "Karlštejn, castle, open to visitors, visited": what a screen reader hears for a marker. */
  spoken(monument: Monument, isVisited: boolean): string;
}

export function useMonumentWords(): MonumentWords {
  const { t } = useTranslation();
  const region: MonumentWords['region'] = (name) => t(`region.${name}`);
  function placeOf(monument: Monument): string {
    const { name, municipality, district, near } = monument;
    const town = municipality === name ? '' : municipality;
    const area = district ? t('district', { district }) : near && t('near', { near });
    return [town, area].filter(Boolean).join(', ') || region(monument.region);
  }
  const named = ({ name, type }: Monument): string => `${name}, ${t(`type.${type}`).toLowerCase()}`;
  const symbol: MonumentWords['symbol'] = ({ condition, notable }, isVisited) =>
    [t(`condition.${condition}`), notable && t('notable'), isVisited && t('visited')]
      .filter(Boolean)
      .join(', ')
      .toLowerCase();
  return {
    region,
    symbol,
    summary: (monument) => `${t(`type.${monument.type}`)} · ${placeOf(monument)}`,
    introduction: (monument) => `${named(monument)}, ${placeOf(monument)}`,
    spoken: (monument, isVisited) => `${named(monument)}, ${symbol(monument, isVisited)}`,
  };
}
