import type { Monument } from '@castles/core/models/monument';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { MonumentRow } from '@/components/ui/MonumentRow';
import { SearchField } from '@/components/ui/SearchField';
import { Section } from '@/components/ui/Section';
import { Words } from '@/components/ui/Words';
import { useCatalogue } from '@/data/catalogue/useCatalogue';
import { useMonumentSearch } from '@/data/catalogue/useMonumentSearch';
import { useVisited } from '@/data/visits/diary/useVisited';

const SHOWN_MATCHES = 20;

interface MonumentFieldProps {
  monumentId: string;
  isFlagged: boolean;
  onChange: (id: string) => void;
}

/** The chosen monument, or a search for one. */
export function MonumentField({ monumentId, isFlagged, onChange }: MonumentFieldProps): ReactElement {
  const { t } = useTranslation('manualVisit');
  const chosen = useCatalogue().byId(monumentId);
  const visited = useVisited();
  const [query, setQuery] = useState('');
  const { monuments } = useMonumentSearch(query);

  function choose({ id }: Monument): void {
    Keyboard.dismiss();
    onChange(id);
  }

  return (
    <Section title={t('monument.label')}>
      {chosen ? (
        <MonumentRow
          monument={chosen}
          isVisited={visited.has(chosen.id)}
          aside={t('monument.change')}
          onPress={() => onChange('')}
        />
      ) : (
        <>
          <SearchField label={t('monument.search')} value={query} onChange={setQuery} />
          {isFlagged && (
            <Words role="alert" kind="meta" tone="danger">
              {t('problem.monument')}
            </Words>
          )}
          {monuments.slice(0, SHOWN_MATCHES).map((monument) => (
            <MonumentRow
              key={monument.id}
              monument={monument}
              isVisited={visited.has(monument.id)}
              onPress={() => choose(monument)}
            />
          ))}
          {monuments.length > SHOWN_MATCHES && <Words tone="muted">{t('monument.more')}</Words>}
          {query.trim() !== '' && monuments.length === 0 && <Words tone="muted">{t('monument.none')}</Words>}
        </>
      )}
    </Section>
  );
}
