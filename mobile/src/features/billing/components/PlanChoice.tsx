import type { PlanId } from '@castles/core/models/plan';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Words } from '@/components/ui/Words';
import { useFormats } from '@/hooks/useFormats';
import { formatPrice, monthlyShareOf, yearlySavingPercent } from '../services/prices';
import type { Offer } from '../types';

interface PlanChoiceProps {
  offers: readonly Offer[];
  chosen: PlanId;
  isDisabled: boolean;
  onChoose: (planId: PlanId) => void;
}

/** The billed price is the largest thing on each card, as the stores require. */
export function PlanChoice({ offers, chosen, isDisabled, onChoose }: PlanChoiceProps): ReactElement {
  const { t } = useTranslation('billing');
  const { language } = useFormats();
  const percent = yearlySavingPercent(offers);
  return (
    <View role="radiogroup" aria-label={t('plans')} className="flex-row flex-wrap gap-3">
      {offers.map(({ planId, price }) => {
        const isChosen = planId === chosen;
        return (
          <Tappable
            key={planId}
            role="radio"
            isRepeatable
            aria-checked={isChosen}
            disabled={isDisabled}
            onPress={() => onChoose(planId)}
            className={`shrink grow basis-[8.5rem] rounded-card border-2 p-3 active:bg-well ${isChosen ? 'border-primary' : 'border-line'}`}
          >
            <View className="mb-1 flex-row items-center justify-between gap-2">
              <Words kind="strong">{t(`plan.${planId}`)}</Words>
              <Icon glyph={isChosen ? CircleCheck : Circle} color={isChosen ? 'primary' : 'muted'} />
            </View>
            <Words kind="title">{formatPrice(price, language)}</Words>
            <Words kind="meta" tone="quiet">
              {t(`per.${planId}`)}
            </Words>
            {planId === 'yearly' && (
              <View className="mt-2 items-start gap-1">
                {percent > 0 && (
                  <View className="rounded-full bg-success-tint px-2 py-0.5">
                    <Words kind="label" tone="success">
                      {t('saving', { percent })}
                    </Words>
                  </View>
                )}
                <Words kind="meta" tone="quiet">
                  {t('pricePer.monthly', { price: formatPrice(monthlyShareOf(price), language) })}
                </Words>
              </View>
            )}
          </Tappable>
        );
      })}
    </View>
  );
}
