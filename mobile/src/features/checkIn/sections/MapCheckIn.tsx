import { distanceM } from '@castles/core/geo';
import type { Fix } from '@castles/core/models/fix';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FailureBanner } from '@/components/feedback/Failure';
import { Button } from '@/components/ui/Button';
import { MonumentSymbol } from '@/components/ui/MonumentSymbol';
import { Words } from '@/components/ui/Words';
import { useFormats } from '@/hooks/useFormats';
import { useVisited } from '@/data/visits/diary/useVisited';
import { ReachChoice } from '../components/ReachChoice';
import { PinnedCard } from '../components/PinnedCard';
import { RecordedActions, RecordedSummary } from './Recorded';
import { useCheckIn } from '../hooks/useCheckIn';
import { useInReach } from '../hooks/useInReach';
import { useTodaysCheckIn } from '@/data/visits/diary/useTodaysCheckIn';
import { useUsableFix } from '../hooks/useUsableFix';

interface MapCheckInProps {
  fix: Fix | undefined;
  /** The monument that is selected on the map. */
  preferredId?: string;
}

/** Offers the one tap while a monument is within the check-in radius. */
export function MapCheckIn({ fix: latest, preferredId }: MapCheckInProps): ReactNode {
  const { t } = useTranslation('checkIn');
  const formats = useFormats();
  const fix = useUsableFix(latest);
  const inReach = useInReach(fix);
  const todaysCheckIn = useTodaysCheckIn();
  const visited = useVisited();
  const { recorded, error, record, dismiss } = useCheckIn();

  // The offer stays with one monument while that is in reach, so that a wandering fix cannot swap it before the tap.
  const [offer, setOffer] = useState<{ id?: string; despite?: string }>({});
  const find = (id?: string) => inReach.find((monument) => monument.id === id);
  const monument =
    (offer.despite === preferredId ? undefined : find(preferredId)) ??
    find(offer.id) ??
    inReach.find((place) => !todaysCheckIn(place)) ??
    inReach[0];
  if (monument?.id !== offer.id) setOffer({ id: monument?.id });

  // Someone who pocketed the phone after the tap must find the next monument's offer, not old news.
  const hasMovedOn = Boolean(recorded && fix && !find(recorded.monument.id));
  useEffect(() => {
    if (hasMovedOn) dismiss();
  }, [hasMovedOn, dismiss]);

  if (recorded) {
    const close = (): void => {
      dismiss();
      setOffer({});
    };
    return (
      <PinnedCard action={<RecordedActions recorded={recorded} onClose={close} />}>
        <RecordedSummary recorded={recorded} />
      </PinnedCard>
    );
  }
  if (!fix || !monument) return null;

  const isRecorded = Boolean(todaysCheckIn(monument));
  const action = !isRecorded && (
    <Button
      glyph={MapPinCheck}
      label={t('record')}
      spokenLabel={`${t('record')}: ${monument.name}`}
      onPress={() => record(monument, fix)}
    />
  );
  return (
    <PinnedCard isSelected={!isRecorded} action={action}>
      <View className="flex-row items-center gap-3">
        <MonumentSymbol monument={monument} isVisited={visited.has(monument.id)} />
        <View className="flex-1">
          <Words kind="heading" numberOfLines={2}>
            {monument.name}
          </Words>
          <Words kind="meta" tone="muted">
            {isRecorded
              ? t('already.title')
              : t('away', { distance: formats.distance(distanceM(fix, monument)) })}
          </Words>
        </View>
      </View>
      {inReach.length > 1 && (
        <ReachChoice
          monuments={inReach}
          chosenId={monument.id}
          isRecorded={(place) => Boolean(todaysCheckIn(place))}
          onChoose={(id) => setOffer({ id, despite: preferredId })}
        />
      )}
      <FailureBanner error={error} />
    </PinnedCard>
  );
}
