import { PHOTO_LIMITS } from '@castles/core/api/media';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/feedback/Banner';
import { FailureBanner } from '@/components/feedback/Failure';
import { Loaded } from '@/components/feedback/Loaded';
import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Section';
import { useVisitPhotos } from '@/data/visits/diary/useVisitPhotos';
import { PhotoGrid } from './PhotoGrid';

const EXPLAINED = ['visit_full', 'account_full', 'premium_required', 'file_missing'] as const;

export function VisitPhotosSection({ visitId }: { visitId: string }): ReactElement {
  const { t } = useTranslation('visitPhotos');
  const { photos, adding, removal, retry } = useVisitPhotos(visitId);
  const failed = photos.data?.filter(({ uploadState }) => uploadState === 'failed') ?? [];
  const reason = EXPLAINED.find((code) => failed.some(({ uploadError }) => uploadError === code)) ?? 'other';

  return (
    <Section title={t('title')}>
      {failed.length > 0 && (
        <Banner
          kind="error"
          glyph={CircleAlert}
          message={`${t('failed', { count: failed.length })} ${t(`reason.${reason}`, PHOTO_LIMITS)}`}
        >
          <Button kind="secondary" label={t('retry')} onPress={retry.mutate} />
        </Banner>
      )}
      <FailureBanner error={removal.error ?? retry.error} />
      <Loaded query={photos} place="section">
        {(loaded) => <PhotoGrid photos={loaded} adding={adding} onRemove={removal.mutate} />}
      </Loaded>
    </Section>
  );
}
