import { isSubscriber } from '@castles/core/entitlement';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { FactRow } from '@/components/ui/FactRow';
import { Words } from '@/components/ui/Words';
import { useFormats } from '@/hooks/useFormats';
import { formatPrice } from '../services/prices';
import type { PlanSummary } from '../types';

function SubscriberFacts({ audience, subscription, endsAt, daysLeft }: PlanSummary): ReactElement {
  const { t } = useTranslation('billing');
  const formats = useFormats();
  const isTrial = audience === 'trial';
  const paidName = subscription ? t(`section.premium.${subscription.planId}`) : t('title');
  // In grace the date is the last day to mend the payment, not a renewal.
  const renews = subscription?.willRenew && subscription.state === 'active';
  const renewalLabel = isTrial ? t('section.firstPayment') : t('section.renews');
  const price = subscription?.renewalPrice && formatPrice(subscription.renewalPrice, formats.language);
  return (
    <Card>
      <FactRow label={t('section.plan')} value={isTrial ? t('section.trial') : paidName} />
      {isTrial && (
        <FactRow label={t('section.trialLeft')} value={t('section.daysLeft', { count: daysLeft })} />
      )}
      {endsAt && <FactRow label={renews ? renewalLabel : t('section.ends')} value={formats.date(endsAt)} />}
      {subscription?.willRenew && price && (
        <FactRow label={t('section.price')} value={t(`pricePer.${subscription.planId}`, { price })} />
      )}
      {subscription?.willRenew === false && (
        <Words kind="meta" tone="muted">
          {t('section.wontRenew')}
        </Words>
      )}
    </Card>
  );
}

/** The plan, and its next date and charge. */
export function PlanFacts({ plan }: { plan: PlanSummary }): ReactElement {
  const { t } = useTranslation('billing');
  const formats = useFormats();
  if (isSubscriber(plan.audience)) return <SubscriberFacts {...plan} />;
  return (
    <Card>
      <FactRow label={t('section.plan')} value={t('section.free')} />
      {plan.endsAt && <FactRow label={t('section.ended')} value={formats.date(plan.endsAt)} />}
      <Words kind="meta" tone="muted">
        {plan.endsAt ? t('kept') : t('section.freeIncludes')}
      </Words>
    </Card>
  );
}
