import type { Monument } from '@castles/core/models/monument';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FailureBanner } from '@/components/feedback/Failure';
import { Tappable } from '@/components/ui/Tappable';
import { useVisitMeaning } from '@/data/visits/diary/useVisit';
import type { LocalVisit } from '@/data/visits/visitStore';
import { useVisitPhotos } from '@/data/visits/diary/useVisitPhotos';
import { OwnPhoto } from '@/features/visitPhotos/sections/OwnPhoto';
import { PhotoViewer } from '@/features/visitPhotos/sections/PhotoViewer';
import { MeaningBadges } from '../components/MeaningBadges';
import { Stamp } from '../components/Stamp';

/** The visit's stamp, on its first photo if it has one, and what the visit meant. */
export function VisitCover({ visit, monument }: { visit: LocalVisit; monument: Monument }): ReactElement {
  const { t } = useTranslation('visitPhotos');
  const meaning = useVisitMeaning(visit);
  const { photos, removal } = useVisitPhotos(visit.id);
  const [isViewing, setViewing] = useState(false);
  const photoIds = photos.data?.map(({ id }) => id) ?? [];
  const [photoId] = photoIds;
  return (
    <View className="gap-3">
      {photoId ? (
        <Tappable
          role="button"
          aria-label={t('open')}
          onPress={() => setViewing(true)}
          className="h-56 items-end justify-end overflow-hidden rounded-card bg-well p-2 active:opacity-80"
        >
          <OwnPhoto id={photoId} />
          <Stamp monument={monument} date={visit} size={112} />
        </Tappable>
      ) : (
        <View className="items-center">
          <Stamp monument={monument} date={visit} size={176} />
        </View>
      )}
      <FailureBanner error={removal.error} />
      {/* Its room is kept, so that nothing moves under the finger when it has been counted. */}
      <View className="min-h-8">
        {meaning && <MeaningBadges meaning={meaning} monument={monument} isCentred={!photoId} />}
      </View>
      {isViewing && photoId && (
        <PhotoViewer
          ids={photoIds}
          firstId={photoId}
          onRemove={removal.mutate}
          onClose={() => setViewing(false)}
        />
      )}
    </View>
  );
}
