import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/feedback/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FactRow } from '@/components/ui/FactRow';
import { LinkRow } from '@/components/ui/LinkRow';
import { Section } from '@/components/ui/Section';
import { Route } from '@/constants/routes';
import { useFormats } from '@/hooks/useFormats';
import { goTo } from '@/services/navigation/goTo';
import { useCatalogue } from '@/data/catalogue/useCatalogue';
import { FailedRecords } from '../components/FailedRecords';
import { useBackup } from '../hooks/useBackup';
import { useObstacleMessage } from '../hooks/useObstacleMessage';
import { useRejectionReason } from '../hooks/useRejectionReason';

const TONES = { syncing: 'ink', waiting: 'warning', attention: 'danger', upToDate: 'success' } as const;

/** The last sync, what is waiting and why, and "Sync now". A guest sees nothing. */
export function SyncSection(): ReactNode {
  const { t } = useTranslation('sync');
  const formats = useFormats();
  const catalogue = useCatalogue();
  const reasonOf = useRejectionReason();
  const messageOf = useObstacleMessage();
  const backup = useBackup();
  if (!backup) return null;
  const { state, syncedAt, waiting, failedVisits, obstacle } = backup;

  return (
    <Section title={t('title')}>
      <Card>
        <FactRow label={t('status')} value={t(`state.${state}`)} tone={TONES[state]} />
        <FactRow label={t('lastSync')} value={syncedAt ? formats.dateTime(syncedAt) : t('never')} />
        {waiting > 0 && <FactRow label={t('waiting')} value={t('changes', { count: waiting })} />}
      </Card>
      {obstacle ? <Banner kind="warning" message={`${messageOf(obstacle)} ${t('safe')}`} /> : null}
      <FailedRecords backup={backup} />
      {failedVisits.map(({ id, monumentId, syncState, syncError }) => (
        <LinkRow
          key={id}
          title={catalogue.byId(monumentId)?.name ?? t('unknownMonument')}
          detail={syncState === 'failed' ? reasonOf(syncError) : t('photoFailed')}
          onPress={() => goTo(Route.Visit, { id })}
        />
      ))}
      {backup.canSync && (
        <Button
          kind="secondary"
          glyph={RefreshCw}
          label={t('syncNow')}
          isBusy={state === 'syncing'}
          onPress={backup.sync}
        />
      )}
    </Section>
  );
}
