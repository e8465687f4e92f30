import type { Monument } from '@castles/core/models/monument';
import { useTranslation } from 'react-i18next';
import type { CustomList } from '@/data/lists/useLists';
import { useVisited } from '@/data/visits/diary/useVisited';

interface ListWords {
  countVisited(monuments: readonly Monument[]): number;
  /** "31 of 124 visited" */
  progress(monuments: readonly Monument[]): string;
  /** Who can see it now, which is not what the user chose until the server has heard. */
  visibility(list: Pick<CustomList, 'isPublic' | 'isPublicOnServer'>): string;
}

export function useListWords(): ListWords {
  const { t } = useTranslation('lists');
  const visited = useVisited();
  const countVisited: ListWords['countVisited'] = (monuments) =>
    monuments.filter(({ id }) => visited.has(id)).length;
  return {
    countVisited,
    progress: (monuments) =>
      monuments.length > 0
        ? t('progress', { visited: countVisited(monuments), total: monuments.length })
        : t('empty'),
    visibility({ isPublic, isPublicOnServer }) {
      if (isPublic) return t(isPublicOnServer ? 'public' : 'notYetPublic');
      return t(isPublicOnServer ? 'stillPublic' : 'private');
    },
  };
}
