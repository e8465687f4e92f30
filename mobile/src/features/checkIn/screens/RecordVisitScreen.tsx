import { judgePresence } from '@castles/core/checkIn';
import type { Monument } from '@castles/core/models/monument';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FailureBanner } from '@/components/feedback/Failure';
import { LocationNotice } from '@/components/feedback/LocationNotice';
import { Notice } from '@/components/feedback/Notice';
import { Button } from '@/components/ui/Button';
import { Page } from '@/components/ui/Page';
import { Route } from '@/constants/routes';
import { useFormats } from '@/hooks/useFormats';
import type { ScreenProps } from '@/navigation/screenSpec';
import { goBack, goTo } from '@/services/navigation/goTo';
import { useAccess } from '@/data/plan/useAccess';
import { useCatalogue } from '@/data/catalogue/useCatalogue';
import { openVisit } from '@/features/diary/services/openVisit';
import { ReportMistake } from '@/features/mistakes/sections/ReportMistake';
import { MonumentHeading } from '../components/MonumentHeading';
import { ReachChoice } from '../components/ReachChoice';
import { RecordedActions, RecordedScene } from '../sections/Recorded';
import { Whereabouts } from '../sections/Whereabouts';
import { useCheckIn } from '../hooks/useCheckIn';
import { useInReach } from '../hooks/useInReach';
import { useLocating } from '../hooks/useLocating';
import { useTodaysCheckIn } from '@/data/visits/diary/useTodaysCheckIn';

function CheckIn({
  monument,
  onChoose,
}: {
  monument: Monument;
  onChoose: (id: string) => void;
}): ReactElement {
  const { t } = useTranslation(['checkIn', 'common']);
  const formats = useFormats();
  const { recorded, error, record } = useCheckIn();
  const { access, ask, fix, isWeak, waitAgain } = useLocating(!recorded);
  const inReach = useInReach(fix);
  const todaysCheckIn = useTodaysCheckIn();
  const mayAddManually = useAccess().may('manualVisits');
  const verdict = fix && judgePresence(fix, monument).verdict;
  // Remembered, so that a lost fix does not close a report while it is being written.
  const [tooFarFrom, setTooFarFrom] = useState<string>();
  if (verdict === 'tooFar' && tooFarFrom !== monument.id) setTooFarFrom(monument.id);

  if (recorded) {
    const actions = <RecordedActions recorded={recorded} onClose={goBack} />;
    return (
      <Page title={t('record')} footer={actions}>
        <RecordedScene recorded={recorded} />
      </Page>
    );
  }

  const today = todaysCheckIn(monument);
  const obstacle = access === 'precise' ? undefined : access;
  const isHere = verdict === 'here';
  const isStuck = obstacle || isWeak || (fix && !isHere);

  const manually = mayAddManually && isStuck && (
    <Button
      kind="secondary"
      label={t('addManually')}
      onPress={() => goTo(Route.ManualVisit, { monumentId: monument.id })}
    />
  );
  const attempt = isWeak ? (
    <Button label={t('common:retry')} onPress={waitAgain} />
  ) : (
    <Button
      glyph={MapPinCheck}
      label={t('record')}
      isDisabled={!isHere}
      onPress={() => record(monument, fix)}
    />
  );
  const footer = !today && !obstacle && (
    <>
      <FailureBanner error={error} />
      {manually}
      {attempt}
    </>
  );

  return (
    <Page title={t('record')} footer={footer}>
      <MonumentHeading monument={monument} />
      {today ? (
        <Notice
          glyph={CalendarCheck}
          title={t('already.title')}
          message={t('already.message', { time: formats.time(today.visitedAt) })}
        >
          <Button kind="secondary" label={t('already.open')} onPress={() => openVisit(today.id)} />
        </Notice>
      ) : obstacle ? (
        <LocationNotice access={obstacle} reason={t('whyLocation')} onAsk={ask}>
          {manually}
        </LocationNotice>
      ) : (
        <Whereabouts monument={monument} fix={fix} isWeak={isWeak} />
      )}
      {inReach.some(({ id }) => id !== monument.id) && (
        <ReachChoice
          monuments={inReach}
          chosenId={monument.id}
          isRecorded={(place) => Boolean(todaysCheckIn(place))}
          onChoose={onChoose}
        />
      )}
      {tooFarFrom === monument.id && !today && <ReportMistake monumentId={monument.id} fix={fix} />}
    </Page>
  );
}

function CheckInFrom({ firstId }: { firstId: string }): ReactElement {
  const { t } = useTranslation('checkIn');
  const [id, setId] = useState(firstId);
  const monument = useCatalogue().byId(id);
  if (monument) return <CheckIn monument={monument} onChoose={setId} />;
  return (
    <Page title={t('record')}>
      <Notice glyph={MapPinOff} title={t('unknown.title')} message={t('unknown.message')}>
        <Button kind="secondary" label={t('unknown.action')} onPress={() => goTo(Route.Search)} />
      </Notice>
    </Page>
  );
}

export function RecordVisitScreen({ route }: ScreenProps<'RecordVisit'>): ReactElement {
  return <CheckInFrom key={route.params.id} firstId={route.params.id} />;
}
