import type { Monument } from '@castles/core/models/monument';
import { useTranslation } from 'react-i18next';

export interface MonumentWords {
  /** "Ruin · Dolní Adršpach": what tells namesakes apart. The region stands in where the name is the place. */
  summary(monument: Monument): string;
  /** "Karlštejn, castle, accessible, visited": what a screen reader hears for a symbol. */
  spoken(monument: Monument, isVisited: boolean): string;
}

export function useMonumentWords(): MonumentWords {
  const { t } = useTranslation();
  return {
    summary: ({ name, type, municipality, region }) =>
      `${t(`type.${type}`)} · ${municipality && municipality !== name ? municipality : region}`,
    spoken({ name, type, condition }, isVisited) {
      const facts = [t(`type.${type}`), t(`condition.${condition}`), ...(isVisited ? [t('visited')] : [])];
      return `${name}, ${facts.join(', ').toLowerCase()}`;
    },
  };
}
