import { isLicensed } from '@castles/core/models/credit';
import type { Monument } from '@castles/core/models/monument';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useMonumentWords } from '@/hooks/useMonumentWords';
import { usePhotoFailure } from '@/hooks/usePhotoFailure';
import { Card } from './Card';
import { CreditLine } from './CreditLine';
import { Icon } from './Icon';
import { MonumentPhoto } from './MonumentPhoto';
import { MonumentSymbol } from './MonumentSymbol';
import { Words } from './Words';

interface MonumentRowProps {
  monument: Monument;
  isVisited: boolean;
  /** A short fact at the right, such as the distance. */
  aside?: string;
  /** A further line, such as today's hours. */
  note?: string;
  hasThumbnail?: boolean;
  /** Makes the row a checkbox. */
  isChecked?: boolean;
  onPress: () => void;
}

export function MonumentRow(props: MonumentRowProps): ReactElement {
  const { monument, isVisited, aside, note, hasThumbnail, isChecked, onPress } = props;
  const words = useMonumentWords();
  const { cover } = monument;
  const { hasFailed, onError } = usePhotoFailure(cover?.id);
  const photo = hasThumbnail && cover && isLicensed(cover) && !hasFailed ? cover : null;
  // The visible words come first and in their order, so that voice control finds the row by them.
  const credit = photo && [photo.author, photo.source, photo.licence].join(', ');
  const spoken = [words.introduction(monument), aside, note, credit, words.symbol(monument, isVisited)]
    .filter(Boolean)
    .join(', ');
  return (
    <Card onPress={onPress} spokenLabel={spoken} isChecked={isChecked} isSelected={isChecked}>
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
          {note ? (
            <Words kind="label" tone="quiet">
              {note}
            </Words>
          ) : null}
        </View>
        {photo && (
          <MonumentPhoto
            photo={photo}
            width={120}
            fallback={null}
            onError={onError}
            className="h-12 w-12 rounded-control"
          />
        )}
        {isChecked !== undefined && (
          <Icon glyph={isChecked ? SquareCheck : Square} size={24} color={isChecked ? 'primary' : 'muted'} />
        )}
      </View>
      {photo && <CreditLine credit={photo} />}
    </Card>
  );
}
