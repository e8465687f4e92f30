import { monumentsOf } from '@castles/core/lists/monuments';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button } from '@/components/ui/Button';
import { SearchField } from '@/components/ui/SearchField';
import { Section } from '@/components/ui/Section';
import { Words } from '@/components/ui/Words';
import { useCatalogue } from '@/data/catalogue/useCatalogue';
import { useMonumentSearch } from '@/data/catalogue/useMonumentSearch';
import { type PickerStart, TICKED } from './PlacePicker';
import { TickablePlace, type Ticks } from './TickablePlace';

const SHOWN = 4;

interface MonumentFieldProps extends Ticks {
  /** The place from which the form was opened. It stays on offer when it is not ticked. */
  offeredId: string | undefined;
  /** A saved visit has one place. */
  isSingle: boolean;
  isFlagged: boolean;
  onOpenPicker: (start: PickerStart) => void;
}

/** A search with its best matches to tick, and below them the places ticked before. */
export function MonumentField(props: MonumentFieldProps): ReactElement {
  const { ids, offeredId, isSingle, isFlagged, onOpenPicker } = props;
  const { t } = useTranslation('manualVisit');
  const [query, setQuery] = useState('');
  const { monuments: matches } = useMonumentSearch(query);
  const kept = monumentsOf([offeredId ?? '', ...ids.slice(0, SHOWN)], useCatalogue());

  function onChange(ticked: string[]): void {
    Keyboard.dismiss();
    props.onChange(ticked);
  }

  return (
    <Section title={t(isSingle ? 'monument.label' : 'monument.several')}>
      <SearchField
        label={t('monument.search')}
        value={query}
        onChange={setQuery}
        autoFocus={ids.length === 0}
      />
      {isFlagged && (
        <Words role="alert" kind="meta" tone="danger">
          {t('problem.monument')}
        </Words>
      )}
      {query.trim() !== '' && matches.length === 0 && <Words tone="muted">{t('monument.none')}</Words>}
      {[...new Set([...matches.slice(0, SHOWN), ...kept])].map((monument) => (
        <TickablePlace key={monument.id} monument={monument} ids={ids} onChange={onChange} />
      ))}
      {matches.length > SHOWN && (
        <Button
          kind="plain"
          label={t('monument.allMatches', { total: matches.length })}
          onPress={() => onOpenPicker({ query })}
        />
      )}
      {ids.length > SHOWN && (
        <Button
          kind="plain"
          label={t('monument.allTicked', { total: ids.length })}
          onPress={() => onOpenPicker({ listId: TICKED })}
        />
      )}
      {!isSingle && query === '' && (
        <Button
          kind="secondary"
          glyph={ListChecks}
          label={t('monument.fromList')}
          onPress={() => onOpenPicker({})}
        />
      )}
    </Section>
  );
}
