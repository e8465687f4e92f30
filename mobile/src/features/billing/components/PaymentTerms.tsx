import { DAY_MS } from '@castles/core/durations';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Section } from '@/components/ui/Section';
import { Words } from '@/components/ui/Words';
import { useFormats } from '@/hooks/useFormats';
import { formatPrice } from '../services/prices';
import type { Offer } from '../types';

interface TermsProps {
  offer: Offer;
  now: Date;
}

function useTerms({ offer, now }: TermsProps): { price: string; trialEnd: string } {
  const formats = useFormats();
  return {
    price: formatPrice(offer.price, formats.language),
    trialEnd: formats.date(now.getTime() + offer.trialDays * DAY_MS),
  };
}

/** Each charge in order, and how to stop them. */
export function PaymentTerms(props: TermsProps): ReactElement {
  const { t } = useTranslation('billing');
  const { planId, trialDays } = props.offer;
  const { price, trialEnd } = useTerms(props);
  const start =
    trialDays > 0
      ? [
          { when: t('terms.today'), what: t('terms.trialStarts', { count: trialDays }) },
          { when: trialEnd, what: t('terms.trialEnds', { price }) },
        ]
      : [{ when: t('terms.today'), what: t('terms.paidNow', { price }) }];
  const steps = [...start, { when: t(`terms.then.${planId}`), what: t('terms.renews', { price }) }];
  return (
    <Section title={t('terms.title')}>
      <View role="list">
        {steps.map(({ when, what }, index) => (
          <View key={when} accessible role="listitem" className="flex-row gap-3">
            <View className="w-4 items-center pt-1">
              <View
                className={`h-3 w-3 rounded-full border-2 border-primary ${index === 0 ? 'bg-primary' : ''}`}
              />
              {index < steps.length - 1 && <View className="mt-1 w-0.5 flex-1 bg-tint" />}
            </View>
            <View className="flex-1 pb-3">
              <Words kind="strong">{when}</Words>
              <Words tone="muted">{what}</Words>
            </View>
          </View>
        ))}
      </View>
      <Words kind="meta" tone="muted">
        {t('terms.cancel')}
      </Words>
    </Section>
  );
}

/** The same in one line, which stays in view beside the button. */
export function TermsSummary({ isGuest, ...props }: TermsProps & { isGuest: boolean }): ReactElement {
  const { t } = useTranslation('billing');
  const terms = useTerms(props);
  const price = t(`pricePer.${props.offer.planId}`, { price: terms.price });
  const summary =
    props.offer.trialDays > 0
      ? t('terms.trialSummary', { date: terms.trialEnd, price })
      : t('terms.paidSummary', { price });
  return (
    <Words kind="label" tone="quiet" className="text-center">
      {isGuest ? `${summary}\n${t('terms.signInFirst')}` : summary}
    </Words>
  );
}
