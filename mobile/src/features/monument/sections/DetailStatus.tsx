import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/feedback/Banner';
import { FailureBanner } from '@/components/feedback/Failure';
import { Shimmer } from '@/components/feedback/Shimmer';
import { Button } from '@/components/ui/Button';
import { useFormats } from '@/hooks/useFormats';
import type { DetailQuery } from '@/data/details/useMonumentDetail';
import { usePremiumUnconfirmed } from '@/data/plan/useAccess';
import { UnconfirmedPremium } from '@/features/billing/sections/UnconfirmedPremium';

/** Says why a detail is missing, incomplete or old. It shows nothing when all is well. */
export function DetailStatus({ query }: { query: DetailQuery }): ReactElement | null {
  const { t } = useTranslation(['monument', 'common']);
  const formats = useFormats();
  const { data, lacksPremium, savedAt, error, isFetching, refetch } = query;
  const retry = <Button kind="secondary" label={t('common:retry')} onPress={refetch} />;

  if (usePremiumUnconfirmed()) return <UnconfirmedPremium />;
  if (!data || lacksPremium) {
    if (isFetching) return <Shimmer rows={2} />;
    if (error) return <FailureBanner error={error} onRetry={refetch} />;
    return lacksPremium ? (
      <Banner kind="warning" message={t('premiumUnconfirmed')}>
        {retry}
      </Banner>
    ) : null;
  }
  if (!savedAt) return null;
  return <Banner kind="neutral" glyph={CloudOff} message={t('savedCopy', { date: formats.date(savedAt) })} />;
}
