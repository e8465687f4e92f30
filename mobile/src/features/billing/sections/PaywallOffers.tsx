import type { PlanId } from '@castles/core/models/plan';
import Store from 'lucide-react-native/icons/store';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '@/components/feedback/Banner';
import { Notice } from '@/components/feedback/Notice';
import { Shimmer } from '@/components/feedback/Shimmer';
import { Button } from '@/components/ui/Button';
import { Page } from '@/components/ui/Page';
import { Route } from '@/constants/routes';
import { useWithAccount } from '@/data/session/useIntent';
import { goTo } from '@/services/navigation/goTo';
import { PaymentTerms, TermsSummary } from '../components/PaymentTerms';
import { PlanChoice } from '../components/PlanChoice';
import { StoreNote } from '../components/StoreNote';
import { useCheckout } from '../hooks/usePurchases';
import { useOffers } from '../hooks/useOffers';
import type { Offer, Pitch, PlanSummary } from '../types';
import { PaywallPitch } from './PaywallPitch';
import { RestorePurchases } from './RestorePurchases';

const LEGAL_PAGES = ['terms', 'privacy'] as const;

/** The Paywall for someone who can buy. */
export function PaywallOffers({ pitch, plan }: { pitch: Pitch; plan: PlanSummary }): ReactElement {
  const { t } = useTranslation('billing');
  const { t: common } = useTranslation();
  const { data: offers, isError, isFetching, refetch } = useOffers(plan.audience);
  const [planId, choosePlan] = useState<PlanId>('yearly');
  const { run: checkOut, isBusy, feedback } = useCheckout();
  const buy = useWithAccount<Offer>('buy', (shown) => {
    choosePlan(shown.planId);
    checkOut(shown);
  });
  const offer = offers?.find((each) => each.planId === planId) ?? offers?.[0];
  const buyLabel = offer?.trialDays ? t('startTrial', { count: offer.trialDays }) : t('subscribe');

  const footer = offer && (
    <>
      {feedback && <Banner {...feedback} />}
      <Button
        label={feedback?.kind === 'error' ? common('retry') : buyLabel}
        isBusy={isBusy}
        onPress={() => buy(offer)}
      />
      <TermsSummary offer={offer} now={plan.now} isGuest={plan.audience === 'guest'} />
    </>
  );

  return (
    <Page title={t('title')} footer={footer}>
      {plan.wasDeclined && <Banner kind="neutral" message={t('declined')} />}
      <PaywallPitch wanted={pitch} />
      {!offers && (isFetching || !isError) && <Shimmer rows={1} height={150} />}
      {!offers && !isFetching && isError && (
        <Banner kind="error" message={t('storeUnreachable')}>
          <Button kind="secondary" label={common('retry')} onPress={() => void refetch()} />
        </Banner>
      )}
      {offers?.length === 0 && (
        <Notice glyph={Store} title={t('unavailable.title')} message={t('unavailable.line')} />
      )}
      {offers && offer && (
        <>
          <PlanChoice offers={offers} chosen={offer.planId} isDisabled={isBusy} onChoose={choosePlan} />
          <StoreNote />
          <PaymentTerms offer={offer} now={plan.now} />
        </>
      )}
      <RestorePurchases />
      <View className="flex-row flex-wrap justify-center">
        {LEGAL_PAGES.map((page) => (
          <Button
            key={page}
            kind="plain"
            label={t(`legal.${page}`)}
            onPress={() => goTo(Route.Legal, { page })}
          />
        ))}
      </View>
    </Page>
  );
}
