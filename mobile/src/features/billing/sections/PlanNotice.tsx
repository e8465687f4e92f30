import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Tappable } from '@/components/ui/Tappable';
import { Words } from '@/components/ui/Words';
import { Route } from '@/constants/routes';
import { useFormats } from '@/hooks/useFormats';
import { goTo } from '@/services/navigation/goTo';
import { usePlan } from '../hooks/usePlan';
import { usePlanNotice } from '../hooks/usePlanNotice';
import { formatPrice } from '../services/prices';

/** A quiet line above the tabs, which leads to the plan. */
export function PlanNotice(): ReactNode {
  const { t } = useTranslation('billing');
  const formats = useFormats();
  const plan = usePlan();
  const { kind, dismiss } = usePlanNotice(plan);
  if (!kind) return null;

  function trialMessage(): string {
    const { subscription, endsAt, now } = plan;
    const date = formats.date(endsAt ?? now);
    if (!subscription?.willRenew) return t('notice.trialEnds', { date });
    if (!subscription.renewalPrice) return t('notice.trialRenews', { date });
    return t('notice.trialRenewsAt', {
      date,
      price: formatPrice(subscription.renewalPrice, formats.language),
    });
  }
  const message = kind === 'trialEnding' ? trialMessage() : t(`notice.${kind}`);

  return (
    <View role="status" className="flex-row items-center border-t border-line bg-well pr-1">
      <Tappable
        role="link"
        onPress={() => goTo(kind === 'trialEnding' ? Route.Paywall : Route.Account)}
        className="min-h-11 flex-1 justify-center py-2 pl-4 active:opacity-70"
      >
        <Words kind="meta" tone="quiet">
          {message}
        </Words>
        {kind === 'trialEnding' && (
          <Words kind="label" tone="deep">
            {t('notice.seeSummary')}
          </Words>
        )}
      </Tappable>
      <IconButton glyph={X} color="quiet" label={t('notice.dismiss')} onPress={dismiss} />
    </View>
  );
}
