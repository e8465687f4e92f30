import type { Monument } from '@castles/core/models/monument';
import type { Finding } from '@castles/core/transfer/finding';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import { Words } from '@/components/ui/Words';
import { useMonumentSearch } from '@/data/catalogue/useMonumentSearch';
import { PlaceChoice } from '../components/PlaceChoice';
import { choosePlace } from '../services/decisions';

const SHOWN_MATCHES = 15;

interface PlaceSheetProps {
  finding: Finding;
  onClose: () => void;
}

/** A row's candidates, or whatever the user searches for instead. */
export function PlaceSheet({ finding, onClose }: PlaceSheetProps): ReactElement {
  const { t } = useTranslation('transfer');
  const [query, setQuery] = useState('');
  const found = useMonumentSearch(query).monuments;
  const monuments = query.trim() ? found.slice(0, SHOWN_MATCHES) : finding.candidates;

  function choose(monument: Monument): void {
    choosePlace(finding, monument);
    onClose();
  }

  return (
    <Sheet
      title={finding.written ? t('quoted', { text: finding.written }) : t('place.title')}
      onClose={onClose}
    >
      <SearchField autoFocus label={t('place.search')} value={query} onChange={setQuery} />
      {monuments.map((monument) => (
        <PlaceChoice key={monument.id} monument={monument} onPress={() => choose(monument)} />
      ))}
      {monuments.length === 0 && <Words tone="muted">{t(query.trim() ? 'place.none' : 'place.hint')}</Words>}
    </Sheet>
  );
}
