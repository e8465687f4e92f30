import type { Monument } from '@castles/core/models/monument';
import { type Finding, isBadDate } from '@castles/core/transfer/finding';
import type { ReviewRow } from '@castles/core/transfer/review';
import { Image } from 'expo-image';
import Calendar from 'lucide-react-native/icons/calendar';
import Pencil from 'lucide-react-native/icons/pencil';
import Search from 'lucide-react-native/icons/search';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Tappable } from '@/components/ui/Tappable';
import { Words } from '@/components/ui/Words';
import { useFormats } from '@/hooks/useFormats';
import { useMonumentWords } from '@/hooks/useMonumentWords';
import { PlaceChoice } from './PlaceChoice';

const SHOWN_CANDIDATES = 4;
const THUMBNAIL = { width: 44, height: 44, borderRadius: 8 };

interface FindingCardProps extends ReviewRow {
  /** Whether to name the file, as there are several. */
  namesFile: boolean;
  onTick: (finding: Finding, isWanted: boolean) => void;
  onChoose: (finding: Finding, monument: Monument) => void;
  onSearch: (finding: Finding) => void;
  onSetDate: (finding: Finding) => void;
}

/** Memoised, so that a tick draws one card again and not all that are in view. */
export const FindingCard = memo(function FindingCard(props: FindingCardProps): ReactElement {
  const { t } = useTranslation('transfer');
  const formats = useFormats();
  const words = useMonumentWords();
  const { finding, standing, visit, isTicked, namesFile, onTick, onChoose } = props;
  const onSearch = (): void => props.onSearch(finding);
  const { monument, candidates, date, written, photos = [] } = finding;

  const when = isBadDate(date) ? undefined : formats.visitDate(date);
  const origin = [
    namesFile && finding.file,
    finding.row && t('review.row', { row: finding.row }),
    monument && written && written !== monument.name && t('quoted', { text: written }),
  ];
  const remarks = [
    isBadDate(date) && t(`date.problem.${date.problem}`, { written: date.written }),
    standing === 'similar' && visit && t('review.similar', { date: formats.visitDay(visit) }),
    finding.isNoteCut && t('review.noteCut'),
  ].filter(Boolean);
  const isTickable = standing === 'new' || visit !== undefined;

  const facts = (
    <View className="flex-1">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Words kind="heading" className="max-w-full">
          {monument?.name ?? t('quoted', { text: written })}
        </Words>
        {when && <Words kind="label">{when}</Words>}
      </View>
      <Words kind="meta" tone="muted">
        {[monument && words.summary(monument), origin.filter(Boolean).join(' · ')].filter(Boolean).join('\n')}
      </Words>
      {finding.note ? (
        <Words kind="meta" numberOfLines={2}>
          {finding.note}
        </Words>
      ) : null}
    </View>
  );

  return (
    <Card>
      <View className="flex-row items-center gap-1">
        {monument && isTickable ? (
          <Tappable
            role="checkbox"
            aria-checked={isTicked}
            aria-label={`${words.introduction(monument)}, ${when}`}
            onPress={() => onTick(finding, !isTicked)}
            className="min-h-11 flex-1 flex-row items-center gap-3 active:opacity-70"
          >
            <Icon glyph={isTicked ? SquareCheck : Square} size={24} color={isTicked ? 'primary' : 'muted'} />
            {facts}
          </Tappable>
        ) : (
          facts
        )}
        {monument && (
          <IconButton
            glyph={Pencil}
            color="muted"
            label={t('review.change', { name: monument.name })}
            onPress={onSearch}
          />
        )}
      </View>
      {photos.length > 0 && (
        <View
          accessible
          role="img"
          aria-label={t('photos', { count: photos.length })}
          className="flex-row gap-1"
        >
          {photos.map((uri) => (
            <Image key={uri} source={{ uri }} accessibilityLabel="" cachePolicy="memory" style={THUMBNAIL} />
          ))}
        </View>
      )}
      {standing === 'needsChoice' && <Words kind="label">{t('place.title')}</Words>}
      {!monument &&
        candidates
          .slice(0, SHOWN_CANDIDATES)
          .map((candidate) => (
            <PlaceChoice
              key={candidate.id}
              monument={candidate}
              onPress={() => onChoose(finding, candidate)}
            />
          ))}
      {remarks.length > 0 && (
        <Words kind="meta" tone="warning">
          {remarks.join(' ')}
        </Words>
      )}
      {(!monument || !when) && (
        <ChipRow>
          {!monument && (
            <Chip
              glyph={Search}
              label={t('review.search')}
              spokenLabel={`${t('review.search')}: ${written}`}
              onPress={onSearch}
            />
          )}
          {!when && (
            <Chip
              glyph={Calendar}
              label={t('date.set')}
              spokenLabel={`${t('date.set')}: ${monument?.name ?? written}`}
              onPress={() => props.onSetDate(finding)}
            />
          )}
        </ChipRow>
      )}
    </Card>
  );
});
