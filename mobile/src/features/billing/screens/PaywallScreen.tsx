import { isPremiumCapability } from '@castles/core/access';
import { isSubscriber } from '@castles/core/entitlement';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/feedback/Notice';
import { Page } from '@/components/ui/Page';
import { Heading } from '@/components/ui/Words';
import type { ScreenProps } from '@/navigation/screenSpec';
import { usePlan } from '../hooks/usePlan';
import { useReturnWhenUnlocked } from '../hooks/useReturnWhenUnlocked';
import { PaywallOffers } from '../sections/PaywallOffers';
import { PlanProblemView } from '../sections/PlanProblemView';
import { CurrentPlan } from '../sections/PlanSection';

export function PaywallScreen({ route }: ScreenProps<'Paywall'>): ReactElement {
  const { t } = useTranslation('billing');
  const plan = usePlan();
  const hasPremium = isSubscriber(plan.audience);
  useReturnWhenUnlocked(hasPremium);

  if (hasPremium) {
    return (
      <Page title={t('title')}>
        {plan.isTrialEnding ? (
          <Heading kind="title">{t('trialSummary.title')}</Heading>
        ) : (
          <Notice glyph={BadgeCheck} title={t('active.title')} message={t('active.line')} />
        )}
        <CurrentPlan />
      </Page>
    );
  }
  if (plan.problem) {
    return (
      <Page title={t('title')}>
        <PlanProblemView fillsPage problem={plan.problem} />
      </Page>
    );
  }
  // The feature may come from a link, so it can be anything.
  const feature = route.params?.feature ?? '';
  return <PaywallOffers pitch={isPremiumCapability(feature) ? feature : 'general'} plan={plan} />;
}
