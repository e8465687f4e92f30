import type { Monument } from '@castles/core/models/monument';
import { useTranslation } from 'react-i18next';

interface MonumentWords {
  /** "Ruin · Dolní Adršpach": what tells namesakes apart. */
  summary(monument: Monument): string;
  /** "Adršpach, ruin, Dolní Adršpach": the name and the summary, for a screen reader. */
  introduction(monument: Monument): string;
  /** "accessible, visited": what a symbol's colour and badge say. */
  symbol(monument: Monument, isVisited: boolean): string;
  /** "Karlštejn, castle, accessible, visited": what a screen reader hears for a marker. */
  spoken(monument: Monument, isVisited: boolean): string;
}

/** The region stands in where the monument is named after its municipality. */
const placeOf = ({ name, municipality, region }: Monument): string =>
  municipality && municipality !== name ? municipality : region;

export function useMonumentWords(): MonumentWords {
  const { t } = useTranslation();
  const named = ({ name, type }: Monument): string => `${name}, ${t(`type.${type}`).toLowerCase()}`;
  const symbol: MonumentWords['symbol'] = ({ condition }, isVisited) =>
    [t(`condition.${condition}`), ...(isVisited ? [t('visited')] : [])].join(', ').toLowerCase();
  return {
    symbol,
    summary: (monument) => `${t(`type.${monument.type}`)} · ${placeOf(monument)}`,
    introduction: (monument) => `${named(monument)}, ${placeOf(monument)}`,
    spoken: (monument, isVisited) => `${named(monument)}, ${symbol(monument, isVisited)}`,
  };
}
