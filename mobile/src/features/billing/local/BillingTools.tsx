import { causeStoreEvent, setLocalEntitlement, STORE_EVENTS } from '@castles/core/api/local/billing';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import type { ReactElement } from 'react';
import { FailureBanner } from '@/components/feedback/Failure';
import { Button } from '@/components/ui/Button';
import { Chip, ChipRow, ChoiceChips } from '@/components/ui/Chip';
import { Section } from '@/components/ui/Section';
import { Words } from '@/components/ui/Words';
import { callServer } from '@/data/session/callServer';
import { PlanFacts } from '../components/PlanFacts';
import { usePlan } from '../hooks/usePlan';
import { billing } from '../services/billing.service';
import type { PlanSummary } from '../types';
import { PRETEND_OUTCOMES, shopperOfPhone, usePretendOutcome } from './pretendStore';
import { useBillingToolTexts } from './useBillingToolTexts';

const GRANTS = ['trial', 'premium'] as const;

function SubscriptionTools({ plan }: { plan: PlanSummary }): ReactElement {
  const texts = useBillingToolTexts();
  const { mutate: apply, error } = useMutation({
    mutationFn: (change: () => Promise<unknown>) => change().then(() => billing.getEntitlement()),
  });
  return (
    <>
      <Words kind="label">{texts.grants}</Words>
      <ChipRow>
        {GRANTS.map((state) => (
          <Chip
            key={state}
            label={texts.grant[state]}
            onPress={() => apply(() => callServer(setLocalEntitlement, { body: { state } }))}
          />
        ))}
      </ChipRow>
      {plan.subscription && (
        <>
          <Words kind="label">{texts.events}</Words>
          <ChipRow>
            {STORE_EVENTS.map((event) => (
              <Chip
                key={event}
                label={texts.event[event]}
                onPress={() => apply(() => callServer(causeStoreEvent, { body: { event } }))}
              />
            ))}
          </ChipRow>
        </>
      )}
      <FailureBanner error={error} />
      <PlanFacts plan={plan} />
      <Button
        kind="secondary"
        label={texts.newShopper}
        onPress={() => apply(() => shopperOfPhone.write(randomUUID()))}
      />
    </>
  );
}

export function BillingTools(): ReactElement {
  const texts = useBillingToolTexts();
  const plan = usePlan();
  const { outcome } = usePretendOutcome();
  return (
    <Section title={texts.title}>
      <Words kind="label">{texts.nextPurchase}</Words>
      <ChoiceChips
        label={texts.nextPurchase}
        values={PRETEND_OUTCOMES}
        chosen={outcome}
        labelOf={(each) => texts.outcome[each]}
        onChoose={(chosen) => usePretendOutcome.setState({ outcome: chosen })}
      />
      {plan.audience === 'guest' ? (
        <Words tone="muted">{texts.signIn}</Words>
      ) : (
        <SubscriptionTools plan={plan} />
      )}
    </Section>
  );
}
