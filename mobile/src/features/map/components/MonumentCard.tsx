import { isLicensed } from '@castles/core/models/credit';
import type { Monument } from '@castles/core/models/monument';
import Heart from 'lucide-react-native/icons/heart';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { FailureBanner } from '@/components/feedback/Failure';
import { Button } from '@/components/ui/Button';
import { CreditLine } from '@/components/ui/CreditLine';
import { IconButton } from '@/components/ui/IconButton';
import { MonumentPhoto } from '@/components/ui/MonumentPhoto';
import { MonumentSymbol } from '@/components/ui/MonumentSymbol';
import { Heading, Words } from '@/components/ui/Words';
import { useFormats } from '@/hooks/useFormats';
import { useMonumentWords } from '@/hooks/useMonumentWords';
import { usePhotoFailure } from '@/hooks/usePhotoFailure';

interface MonumentCardProps {
  monument: Monument;
  distanceM: number | undefined;
  lastVisitDate: string | undefined;
  favourite: { isFavourite: boolean; toggle: () => void; error: unknown };
  onOpen: () => void;
  onClose: () => void;
}

const CONDITION_TONES = { accessible: 'success', limited: 'warning', ruin: 'quiet' } as const;

/** The selected monument. It shrinks to the room that it is given, and then its text scrolls above its actions. */
export function MonumentCard({
  monument,
  distanceM,
  lastVisitDate,
  favourite,
  onOpen,
  onClose,
}: MonumentCardProps): ReactElement {
  const { t } = useTranslation(['map', 'common']);
  const words = useMonumentWords();
  const formats = useFormats();
  const { fontScale } = useWindowDimensions();
  const { name, condition, cover } = monument;
  const { hasFailed, onError } = usePhotoFailure(cover?.id);
  const photo = cover && isLicensed(cover) && !hasFailed ? cover : null;
  const facts = [
    distanceM !== undefined && t('card.away', { distance: formats.distance(distanceM) }),
    lastVisitDate && t('card.lastVisit', { date: lastVisitDate }),
  ].filter(Boolean);

  return (
    <View role="region" aria-label={name} className="shrink rounded-card border border-line bg-ground">
      <ScrollView tabIndex={0} className="shrink grow-0" contentContainerClassName="gap-2 px-3 pt-3">
        <View className="flex-row flex-wrap-reverse gap-x-3 gap-y-2">
          <MonumentPhoto
            photo={photo}
            width={330}
            fallback={<MonumentSymbol monument={monument} isVisited={Boolean(lastVisitDate)} size={52} />}
            onError={onError}
            className={`h-20 rounded-control ${photo ? 'w-24' : 'w-20'}`}
          />
          {/* Large text moves it above the photo. */}
          <View
            className="flex-1 justify-center gap-0.5 pr-9 web:min-w-[min(9rem,100%)]"
            style={fontScale > 1 && { minWidth: Math.min(240, 144 * fontScale) }}
          >
            <Heading numberOfLines={3}>{name}</Heading>
            <Words kind="meta" tone="muted">
              {words.summary(monument)}
            </Words>
            {facts.length > 0 && <Words kind="label">{facts.join(' · ')}</Words>}
          </View>
        </View>
        {photo && <CreditLine credit={photo} />}
        <Words kind="meta" tone="quiet">
          <Words
            kind="label"
            tone={CONDITION_TONES[condition]}
          >{`${t(`common:condition.${condition}`)}. `}</Words>
          {t(`common:conditionMeaning.${condition}`)}
        </Words>
        <FailureBanner error={favourite.error} />
      </ScrollView>
      <View className="flex-row items-center gap-2 p-3 pt-2">
        <Button
          className="flex-1"
          kind="tinted"
          label={t('card.details')}
          spokenLabel={t('card.detailsOf', { name })}
          onPress={onOpen}
        />
        <IconButton
          isFramed
          glyph={Heart}
          label={t('card.favourite')}
          isChecked={favourite.isFavourite}
          color={favourite.isFavourite ? 'danger' : 'ink'}
          onPress={favourite.toggle}
        />
      </View>
      <View className="absolute right-0.5 top-0.5 rounded-control bg-ground">
        <IconButton glyph={X} color="muted" label={t('common:close')} onPress={onClose} />
      </View>
    </View>
  );
}
