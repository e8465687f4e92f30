import type { MonumentDetail } from '@castles/core/api/monument';
import { openingAt } from '@castles/core/openingHours/evaluate';
import { monumentOpening } from '@castles/core/openingHours/monumentOpening';
import Clock from 'lucide-react-native/icons/clock';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { usePremiumUnconfirmed } from '@/data/plan/useAccess';
import { useToday } from '@/data/visits/diary/useToday';
import { useMinute } from '@/features/openingHours/hooks/useClock';
import { useOpeningWords } from '@/features/openingHours/hooks/useOpeningWords';
import { openWebLink } from '@/services/links/openLink';
import { KeyFact } from '../components/KeyFact';
import type { LockedPart } from '../hooks/useLockedParts';

const TONES = { open: 'success', free: 'success', closed: 'warning', unknown: 'quiet' } as const;
const TAPPABLE = 'min-h-11 active:opacity-60';

function OpenNow({ monument }: Pick<MonumentDetail, 'monument'>): ReactElement {
  const { t } = useTranslation('monument');
  const words = useOpeningWords();
  const today = useToday();
  const { openingHours, access, website } = monument;
  const facts = {
    openingHours: openingHours ?? undefined,
    isFreelyAccessible: access === 'free' || undefined,
  };
  const opening = monumentOpening(monument, facts, openingAt(useMinute()));
  const tone = TONES[opening.state];
  const fact = { symbol: <Icon glyph={Clock} color={tone} />, text: words.state(opening), tone };

  if (opening.state === 'unknown' && website) {
    return (
      <Tappable role="link" onPress={() => openWebLink(website)} className={TAPPABLE}>
        <KeyFact {...fact} detail={t('checkWebsite')} detailTone="primary" />
      </Tappable>
    );
  }
  const isOverForToday = opening.state === 'closed' && !opening.opensAt;
  return <KeyFact {...fact} detail={isOverForToday ? words.nextDay(openingHours, today) : undefined} />;
}

/** Whether it is open now. Without Premium it offers the answer only where there is one. */
export function OpeningFact({
  detail,
  part,
}: {
  detail: MonumentDetail;
  part: LockedPart;
}): ReactElement | null {
  const { t } = useTranslation('monument');
  const isUnconfirmed = usePremiumUnconfirmed();
  if (detail.monument.retired) return null;
  if (detail.isComplete) return <OpenNow monument={detail.monument} />;
  if (!part.isLocked || isUnconfirmed || !detail.available.facts.includes('openingHours')) return null;
  return (
    <Tappable role="button" onPress={part.unlock} className={TAPPABLE}>
      <KeyFact
        symbol={<Icon glyph={Lock} color="quiet" />}
        text={t('hoursLocked')}
        detail={t('practical.teaserDetail')}
        detailTone="primary"
      />
    </Tappable>
  );
}
