import type { Monument } from '@castles/core/models/monument';
import { useTranslation } from 'react-i18next';

export interface MonumentWords {
  /** "Castle · Karlštejn": what tells namesakes apart. */
  summary(monument: Monument): string;
  /** "Karlštejn, castle, accessible, visited": what a screen reader hears for a symbol. */
  spoken(monument: Monument, isVisited: boolean): string;
}

export function useMonumentWords(): MonumentWords {
  const { t } = useTranslation();
  return {
    summary: ({ type, municipality }) => [t(`type.${type}`), municipality].filter(Boolean).join(' · '),
    spoken({ name, type, condition }, isVisited) {
      const facts = [t(`type.${type}`), t(`condition.${condition}`), ...(isVisited ? [t('visited')] : [])];
      return `${name}, ${facts.join(', ').toLowerCase()}`;
    },
  };
}
