import { FAULT_MODES } from '@castles/core/api/local/fault';
import { type ReactElement, useState } from 'react';
import { FailureBanner } from '@/components/feedback/Failure';
import { Button } from '@/components/ui/Button';
import { ChoiceChips } from '@/components/ui/Chip';
import { MonumentRow } from '@/components/ui/MonumentRow';
import { Page } from '@/components/ui/Page';
import { SearchField } from '@/components/ui/SearchField';
import { Section } from '@/components/ui/Section';
import { Words } from '@/components/ui/Words';
import { Route } from '@/constants/routes';
import { useFormats } from '@/hooks/useFormats';
import { goTo } from '@/services/navigation/goTo';
import { BillingTools } from '@/features/billing/local/BillingTools';
import { useMonumentSearch } from '@/data/catalogue/useMonumentSearch';
import { useFaultSwitch } from '../hooks/useFaultSwitch';
import { usePretendPosition } from '../hooks/usePretendPosition';
import { useToolTexts } from '../hooks/useToolTexts';

const STEPS_M = { northM: ['0', '120', '800'], accuracyM: ['20', '250'] };

function PositionTools(): ReactElement {
  const texts = useToolTexts();
  const formats = useFormats();
  const [query, setQuery] = useState('');
  const { monuments } = useMonumentSearch(query);
  const [pretence, pretend] = usePretendPosition();
  return (
    <Section title={texts.position}>
      <SearchField label={texts.standAt} value={query} onChange={setQuery} />
      {monuments.slice(0, 3).map((place) => (
        <MonumentRow
          key={place.id}
          monument={place}
          isVisited={false}
          onPress={() => {
            pretend({ place, northM: 120, accuracyM: 20 });
            setQuery('');
          }}
        />
      ))}
      <Words tone="muted">{pretence ? texts.pretending(pretence.place.name) : texts.real}</Words>
      {pretence && (
        <>
          {(['northM', 'accuracyM'] as const).map((field) => {
            const label = field === 'northM' ? texts.distance : texts.accuracy;
            return [
              <Words key="label" kind="label">
                {label}
              </Words>,
              <ChoiceChips
                key="chips"
                label={label}
                values={STEPS_M[field]}
                chosen={String(pretence[field])}
                labelOf={(metres) => formats.distance(Number(metres))}
                onChoose={(metres) => pretend({ ...pretence, [field]: Number(metres) })}
              />,
            ];
          })}
          <Button label={texts.record} onPress={() => goTo(Route.Monument, { id: pretence.place.id })} />
          <Button kind="secondary" label={texts.stop} onPress={() => pretend(null)} />
        </>
      )}
    </Section>
  );
}

export function LocalToolsScreen(): ReactElement {
  const texts = useToolTexts();
  const fault = useFaultSwitch();
  return (
    <Page title={texts.title}>
      <PositionTools />
      <Section title={texts.server}>
        <ChoiceChips
          label={texts.server}
          values={FAULT_MODES}
          chosen={fault.mode}
          labelOf={(mode) => texts.fault[mode]}
          onChoose={fault.choose}
        />
        <FailureBanner error={fault.error} />
      </Section>
      <BillingTools />
    </Page>
  );
}
