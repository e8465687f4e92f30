import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded } from '@/components/feedback/Loaded';
import { Notice } from '@/components/feedback/Notice';
import { Route } from '@/constants/routes';
import { useVisited } from '@/data/visits/diary/useVisited';
import { useOpeningWords } from '@/features/openingHours/hooks/useOpeningWords';
import { goTo } from '@/services/navigation/goTo';
import { MonumentRows } from '../components/MonumentRows';
import type { FilteredMonuments } from '../hooks/useFilteredMonuments';
import { useStoredChoices } from '../services/filterChoices';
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
  const choices = useStoredChoices();
  const words = useOpeningWords();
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
      question={choices}
      noteOf={filtered.filter.open ? (monument) => words.state(filtered.openingOf(monument)) : undefined}
      onOpen={(id) => goTo(Route.Monument, { id })}
    />
  );
}
