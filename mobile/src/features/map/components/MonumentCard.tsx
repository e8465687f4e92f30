import { isLicensed } from '@castles/core/models/credit';
import type { Monument } from '@castles/core/models/monument';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { CreditLine } from '@/components/ui/CreditLine';
import { IconButton } from '@/components/ui/IconButton';
import { MonumentPhoto } from '@/components/ui/MonumentPhoto';
import { MonumentSymbol } from '@/components/ui/MonumentSymbol';
import { Heading, Words } from '@/components/ui/Words';
import { useFormats } from '@/hooks/useFormats';
import { useMonumentWords } from '@/hooks/useMonumentWords';

interface MonumentCardProps {
  monument: Monument;
  distanceM: number | undefined;
  lastVisitAt: string | undefined;
  onOpen: () => void;
  onClose: () => void;
}

const CONDITION_TONES = { accessible: 'success', limited: 'warning', ruin: 'quiet' } as const;

/** The selected monument. It shrinks to the room that it is given, and then scrolls. */
export function MonumentCard({
  monument,
  distanceM,
  lastVisitAt,
  onOpen,
  onClose,
}: MonumentCardProps): ReactElement {
  const { t } = useTranslation(['map', 'common']);
  const words = useMonumentWords();
  const formats = useFormats();
  const { fontScale } = useWindowDimensions();
  const [hasPhotoFailed, setHasPhotoFailed] = useState(false);
  const { name, condition, cover } = monument;
  const photo = cover && isLicensed(cover) && !hasPhotoFailed ? cover : null;
  const facts = [
    distanceM !== undefined && t('card.away', { distance: formats.distance(distanceM) }),
    lastVisitAt && t('card.lastVisit', { date: formats.date(lastVisitAt) }),
  ].filter(Boolean);

  return (
    <View role="region" aria-label={name} className="shrink rounded-card border border-line bg-ground">
      <ScrollView className="shrink grow-0" contentContainerClassName="gap-2 p-3">
        <View className="flex-row flex-wrap gap-x-3 gap-y-2">
          <MonumentPhoto
            photo={photo}
            width={330}
            fallback={<MonumentSymbol monument={monument} isVisited={Boolean(lastVisitAt)} size={52} />}
            onError={() => setHasPhotoFailed(true)}
            className={`h-20 rounded-control ${photo ? 'w-24' : 'w-20'}`}
          />
          {/* Large text moves it below the photo. */}
          <View
            className="flex-1 justify-center gap-0.5 pr-7 web:min-w-[min(9rem,100%)]"
            style={fontScale > 1 && { minWidth: Math.min(240, 144 * fontScale) }}
          >
            <Heading numberOfLines={3}>{name}</Heading>
            <Words kind="meta" tone="muted">
              {words.summary(monument)}
            </Words>
            {facts.length > 0 && <Words kind="label">{facts.join(' · ')}</Words>}
          </View>
          <View className="absolute -right-2 -top-2">
            <IconButton glyph={X} color="muted" label={t('common:close')} onPress={onClose} />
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
        <Button
          kind="tinted"
          label={t('card.details')}
          spokenLabel={t('card.detailsOf', { name })}
          onPress={onOpen}
        />
      </ScrollView>
    </View>
  );
}
