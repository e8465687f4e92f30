import { isLicensed } from '@castles/core/models/credit';
import type { Monument } from '@castles/core/models/monument';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useMonumentWords } from '../../hooks/useMonumentWords';
import { Card } from './Card';
import { CreditLine } from './CreditLine';
import { MonumentPhoto } from './MonumentPhoto';
import { MonumentSymbol } from './MonumentSymbol';
import { Words } from './Words';

interface MonumentRowProps {
  monument: Monument;
  isVisited: boolean;
  /** A short fact at the right, such as the distance. */
  aside?: string;
  hasThumbnail?: boolean;
  onPress: () => void;
}

export function MonumentRow({
  monument,
  isVisited,
  aside,
  hasThumbnail,
  onPress,
}: MonumentRowProps): ReactElement {
  const words = useMonumentWords();
  // Rows are recycled, so the failure is remembered by photo.
  const [failedPhotoId, setFailedPhotoId] = useState<string>();
  const { cover } = monument;
  const photo = hasThumbnail && cover && isLicensed(cover) && cover.id !== failedPhotoId ? cover : null;
  const spoken = [words.spoken(monument, isVisited), monument.municipality, aside].filter(Boolean).join(', ');
  return (
    <Card onPress={onPress} spokenLabel={spoken}>
      <View className="flex-row items-center gap-3">
        <MonumentSymbol monument={monument} isVisited={isVisited} />
        <View className="flex-1">
          <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
            <Words kind="heading" className="max-w-full">
              {monument.name}
            </Words>
            {aside ? <Words kind="label">{aside}</Words> : null}
          </View>
          <Words kind="meta" tone="muted">
            {words.summary(monument)}
          </Words>
        </View>
        {photo && (
          <MonumentPhoto
            photo={photo}
            width={120}
            fallback={null}
            onError={() => setFailedPhotoId(photo.id)}
            className="h-12 w-12 rounded-control"
          />
        )}
      </View>
      {photo && <CreditLine credit={photo} />}
    </Card>
  );
}
