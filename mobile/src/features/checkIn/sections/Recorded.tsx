import ChevronRight from 'lucide-react-native/icons/chevron-right';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Banner } from '@/components/feedback/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { MonumentSymbol } from '@/components/ui/MonumentSymbol';
import { Heading, Words } from '@/components/ui/Words';
import { useIsGuest } from '@/data/session/useIsGuest';
import { MeaningBadges } from '@/features/diary/components/MeaningBadges';
import { openNoteOf } from '@/features/diary/services/openVisit';
import { useWayText } from '@/features/directions/hooks/useWayText';
import { Route } from '@/constants/routes';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { goTo } from '@/services/navigation/goTo';
import { useConnection } from '@/services/network/connection';
import { FallingStamp } from '../components/FallingStamp';
import type { RecordedVisit } from '../types';

interface RecordedProps {
  recorded: RecordedVisit;
}

/** The good news, which is also said aloud. */
function useNews({ monument, placeCount }: RecordedVisit): { title: string; count: string } {
  const { t } = useTranslation('checkIn');
  const title = t('recorded.title');
  const count = t('recorded.places', { count: placeCount });
  useAnnouncement(`${title}. ${monument.name}. ${count}`);
  return { title, count };
}

function SafeOffline(): ReactNode {
  const { t } = useTranslation('checkIn');
  const isGuest = useIsGuest();
  if (useConnection(({ isOnline }) => isOnline)) return null;
  return (
    <Banner
      kind="success"
      glyph={ShieldCheck}
      message={t(isGuest ? 'recorded.safe' : 'recorded.safeUntilSent')}
    />
  );
}

function NextPlace({ recorded: { monument, next } }: RecordedProps): ReactNode {
  const { t } = useTranslation('checkIn');
  const wayText = useWayText();
  if (!next) return null;
  const way = wayText(monument, next);
  return (
    <Card
      onPress={() => goTo(Route.Monument, { id: next.id })}
      spokenLabel={`${t('recorded.next')}: ${next.name} · ${way}`}
      className="flex-row items-center"
    >
      <MonumentSymbol monument={next} />
      <View className="flex-1 pl-1">
        <Words kind="meta" tone="muted">
          {`${t('recorded.next')} · ${way}`}
        </Words>
        <Words kind="strong">{next.name}</Words>
      </View>
      <Icon glyph={ChevronRight} size={18} color="muted" />
    </Card>
  );
}

/** Takes the place of the button that was tapped. */
export function RecordedSummary({ recorded }: RecordedProps): ReactElement {
  const { title, count } = useNews(recorded);
  return (
    <>
      <View className="flex-row flex-wrap-reverse items-center gap-x-3 gap-y-2">
        <FallingStamp recorded={recorded} size={116} />
        {/* In rem, so that large text moves above the stamp. */}
        <View className="max-w-full grow basis-[8rem] gap-2">
          <View>
            <Words kind="heading">{title}</Words>
            <Words kind="meta" tone="muted">
              {count}
            </Words>
          </View>
          <MeaningBadges meaning={recorded.meaning} monument={recorded.monument} />
        </View>
      </View>
      <SafeOffline />
      <NextPlace recorded={recorded} />
    </>
  );
}

/** Of the screen's height, so that on a small phone the words stay in view below it. */
const STAMP_SHARE = 0.27;

/** Fills the Record Visit screen. */
export function RecordedScene({ recorded }: RecordedProps): ReactElement {
  const { height } = useWindowDimensions();
  const { title, count } = useNews(recorded);
  return (
    <>
      <View className="grow items-center justify-center gap-4 py-2">
        <FallingStamp recorded={recorded} size={Math.min(232, Math.round(height * STAMP_SHARE))} />
        <View className="max-w-full gap-1">
          <Heading kind="title" className="text-center">
            {title}
          </Heading>
          <Words tone="muted" className="text-center">
            {count}
          </Words>
        </View>
        <MeaningBadges meaning={recorded.meaning} monument={recorded.monument} isCentred />
      </View>
      <SafeOffline />
      <NextPlace recorded={recorded} />
    </>
  );
}

export function RecordedActions({
  recorded,
  onClose,
}: RecordedProps & { onClose: () => void }): ReactElement {
  const { t } = useTranslation(['checkIn', 'common']);
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        kind="secondary"
        glyph={NotebookPen}
        label={t('recorded.addNote')}
        onPress={() => openNoteOf(recorded.id)}
        className="max-w-full grow"
      />
      <Button label={t('common:done')} onPress={onClose} className="max-w-full grow" />
    </View>
  );
}
