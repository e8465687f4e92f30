import type { Monument } from '@castles/core/models/monument';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded } from '@/components/feedback/Loaded';
import { Notice } from '@/components/feedback/Notice';
import { useVisited } from '@/data/visits/diary/useVisited';
import { useOpeningWords } from '@/features/openingHours/hooks/useOpeningWords';
import { MonumentRows } from '../components/MonumentRows';
import type { FilteredMonuments } from '../hooks/useFilteredMonuments';
import { openMonument } from '../services/openMonument';
import type { ListedMonument } from '../types';

interface FilteredRowsProps {
  rows: readonly ListedMonument[];
  filtered: FilteredMonuments;
  caption: string;
  hasThumbnails?: boolean;
}

/** What the filter let through, or why that is nothing. */
export function FilteredRows({ filtered, ...list }: FilteredRowsProps): ReactElement {
  const { t } = useTranslation('catalogue');
  const visited = useVisited();
  const words = useOpeningWords();
  const { filter, openingOf } = filtered;
  const noteOf = useMemo(
    () => (filter.open ? (monument: Monument) => words.state(openingOf(monument)) : undefined),
    [filter.open, openingOf, words],
  );
  const isByDistance = list.rows[0]?.distanceM !== undefined;
  if (filtered.lacksFacts) {
    return (
      <Loaded place="bare" query={filtered.facts}>
        {() => null}
      </Loaded>
    );
  }
  if (list.rows.length === 0)
    return <Notice glyph={SearchX} title={t('filter.none')} message={t('filter.loosen')} />;
  return (
    <MonumentRows
      {...list}
      visited={visited}
      question={JSON.stringify([filter, isByDistance])}
      noteOf={noteOf}
      onOpen={openMonument}
    />
  );
}
