import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Tappable } from '@/components/ui/Tappable';
import { Words } from '@/components/ui/Words';
import { OwnPhoto } from '@/features/visitPhotos/sections/OwnPhoto';
import { useFormats } from '@/hooks/useFormats';
import { useMonumentWords } from '@/hooks/useMonumentWords';
import { GroupHeading } from '../components/GroupHeading';
import { Stamp } from '../components/Stamp';
import type { AlbumLine, AlbumPlace } from '../services/diaryLines';
import { openVisit } from '../services/openVisit';

function Place({ place, size }: { place: AlbumPlace; size: number }): ReactElement {
  const { t } = useTranslation();
  const { monument, photoId } = place;
  const date = useFormats().visitDay(place);
  const visits = t('visits', { count: place.visits });
  return (
    <Tappable
      role="button"
      aria-label={`${monument.name}, ${visits}, ${date}`}
      onPress={() => openVisit(place.lastVisitId)}
      className="items-center active:opacity-70"
      style={{ width: size }}
    >
      <View className="mb-1 overflow-hidden rounded-card">
        <Stamp monument={monument} date={place} size={size} />
        {photoId && (
          <OwnPhoto id={photoId}>
            <View className="absolute bottom-1 right-1">
              <Stamp monument={monument} size={40} />
            </View>
          </OwnPhoto>
        )}
      </View>
      <Words kind="label" numberOfLines={2} className="max-w-full text-center">
        {monument.name}
      </Words>
      {place.visits > 1 && (
        <Words kind="meta" tone="muted" className="max-w-full text-center">
          {visits}
        </Words>
      )}
    </Tappable>
  );
}

export const AlbumRow = memo(function AlbumRow({
  line,
  size,
}: {
  line: AlbumLine;
  size: number;
}): ReactElement {
  const { t } = useTranslation('diary');
  const words = useMonumentWords();
  const { heading, places } = line;
  return (
    <>
      {heading && (
        <GroupHeading title={words.region(heading.region)} aside={t('places', { count: heading.count })} />
      )}
      <View className="flex-row gap-3 pb-3">
        {/* Keyed by column, so that a recycled row keeps its views. */}
        {places.map((place, column) => (
          <Place key={column} place={place} size={size} />
        ))}
      </View>
    </>
  );
});
