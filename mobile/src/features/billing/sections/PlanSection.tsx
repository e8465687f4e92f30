import { isSubscriber } from '@castles/core/entitlement';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/feedback/Banner';
import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Section';
import { Route } from '@/constants/routes';
import { goTo } from '@/services/navigation/goTo';
import { PlanFacts } from '../components/PlanFacts';
import { manageSubscription } from '../hooks/usePurchases';
import { usePlan } from '../hooks/usePlan';
import { PlanProblemView } from './PlanProblemView';
import { RestorePurchases } from './RestorePurchases';
import { TrialSummary } from './TrialSummary';

/** The plan and the next step with it. */
export function CurrentPlan(): ReactElement {
  const { t } = useTranslation('billing');
  const plan = usePlan();
  const { audience, problem } = plan;
  const hasPremium = isSubscriber(audience);
  return (
    <>
      {(hasPremium || !problem) && <PlanFacts plan={plan} />}
      {plan.isTrialEnding && <TrialSummary />}
      {problem && <PlanProblemView problem={problem} />}
      {!problem && plan.wasDeclined && <Banner kind="neutral" message={t('declined')} />}
      {!problem && hasPremium && (
        <Button kind="secondary" glyph={ExternalLink} label={t('manage')} onPress={manageSubscription} />
      )}
      {!problem && !hasPremium && (
        <Button
          kind="tinted"
          label={audience === 'lapsed' ? t('section.resubscribe') : t('seePremium')}
          onPress={() => goTo(Route.Paywall)}
        />
      )}
    </>
  );
}

export function PlanSection(): ReactElement {
  const { t } = useTranslation('billing');
  return (
    <Section title={t('section.title')}>
      <CurrentPlan />
      <RestorePurchases />
    </Section>
  );
}
