import { judgePresence } from '@castles/core/checkIn';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FailureBanner } from '@/components/feedback/Failure';
import { Button } from '@/components/ui/Button';
import { Words } from '@/components/ui/Words';
import { useFormats } from '@/hooks/useFormats';
import { usePosition } from '@/hooks/usePosition';
import { useCatalogue } from '@/data/catalogue/useCatalogue';
import { RecordedActions, RecordedSummary } from './Recorded';
import { useCheckIn } from '../hooks/useCheckIn';
import { useTodaysCheckIn } from '@/data/visits/diary/useTodaysCheckIn';
import { useUsableFix } from '../hooks/useUsableFix';

/** Monument Detail's footer. It listens from the start, so that the tap usually finds a fix in hand. */
export function RecordVisitButton({ monumentId }: { monumentId: string }): ReactNode {
  const { t } = useTranslation('checkIn');
  const formats = useFormats();
  const monument = useCatalogue().byId(monumentId);
  const fix = useUsableFix(usePosition().fix);
  const todaysCheckIn = useTodaysCheckIn();
  const { recorded, error, record, dismiss } = useCheckIn();

  if (!monument) return null;
  if (recorded) {
    return (
      <>
        <RecordedSummary recorded={recorded} />
        <RecordedActions recorded={recorded} onClose={dismiss} />
      </>
    );
  }

  const today = todaysCheckIn(monument);
  const isHere = fix && judgePresence(fix, monument).verdict === 'here';
  return (
    <>
      <FailureBanner error={error} />
      {(today || isHere) && (
        <Words kind="label" tone={today ? 'muted' : 'primary'} className="text-center">
          {today ? t('already.since', { time: formats.time(today.visitedAt) }) : t('here.title')}
        </Words>
      )}
      <Button
        kind={today ? 'secondary' : 'primary'}
        glyph={MapPinCheck}
        label={t('record')}
        onPress={() => record(monument, fix)}
      />
    </>
  );
}
