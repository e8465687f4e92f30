import { isLicensed } from '@castles/core/models/credit';
import type { Monument } from '@castles/core/models/monument';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useMonumentWords } from '@/hooks/useMonumentWords';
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
  // The visible words come first and in their order, so that voice control finds the row by them.
  const credit = photo && [photo.author, photo.source, photo.licence].join(', ');
  const spoken = [words.introduction(monument), aside, credit, words.symbol(monument, isVisited)]
    .filter(Boolean)
    .join(', ');
  return (
    <Card onPress={onPress} spokenLabel={spoken}>
      <View className="flex-row items-center gap-3">
        <MonumentSymbol monument={monument} isVisited={isVisited} />
        <View className="flex-1">
          <Words kind="heading">{monument.name}</Words>
          <View className="flex-row flex-wrap justify-between gap-x-3">
            <Words kind="meta" tone="muted" className="max-w-full">
              {words.summary(monument)}
            </Words>
            {aside ? <Words kind="label">{aside}</Words> : null}
          </View>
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
