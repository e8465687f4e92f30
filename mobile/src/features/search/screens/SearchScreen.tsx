import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Notice } from '@/components/feedback/Notice';
import { Page } from '@/components/ui/Page';
import { SearchField } from '@/components/ui/SearchField';
import { Route } from '@/constants/routes';
import { goTo } from '@/services/navigation/goTo';
import { useVisited } from '@/data/visits/diary/useVisited';
import { MonumentRows } from '@/features/catalogue/components/MonumentRows';
import { useMonumentSearch } from '@/data/catalogue/useMonumentSearch';
import { rememberPlace } from '@/data/recentPlaces/useRecentPlaces';
import { Suggestions } from '../sections/Suggestions';

function openPlace(id: string): void {
  goTo(Route.Monument, { id });
  rememberPlace(id);
}

export function SearchScreen(): ReactElement {
  const { t } = useTranslation(['search', 'common']);
  const [query, setQuery] = useState('');
  const { monuments, isNearMiss } = useMonumentSearch(query);
  const rows = useMemo(() => monuments.map((place) => ({ place })), [monuments]);
  const visited = useVisited();

  return (
    <Page isBare title={t('title')}>
      <View className="px-4 pt-3">
        <SearchField autoFocus label={t('field')} value={query} onChange={setQuery} />
      </View>
      {rows.length > 0 ? (
        <MonumentRows
          rows={rows}
          visited={visited}
          question={query}
          caption={isNearMiss ? t('nearMisses') : t('common:monuments', { count: rows.length })}
          onOpen={openPlace}
        />
      ) : isNearMiss ? (
        <Notice glyph={SearchX} title={t('none')} message={t('tryOther')} />
      ) : (
        <Suggestions onOpen={openPlace} />
      )}
    </Page>
  );
}
