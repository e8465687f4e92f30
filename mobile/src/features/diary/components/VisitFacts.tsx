import { distanceM } from '@castles/core/geo';
import type { Monument } from '@castles/core/models/monument';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { FactRow } from '@/components/ui/FactRow';
import { useFormats } from '@/hooks/useFormats';
import type { LocalVisit } from '@/data/visits/visitStore';
import { backupStateOf } from './SyncMark';

interface VisitFactsProps {
  visit: LocalVisit;
  monument: Monument | undefined;
  isGuest: boolean;
}

export function VisitFacts({ visit, monument, isGuest }: VisitFactsProps): ReactElement {
  const { t } = useTranslation('diary');
  const formats = useFormats();
  const { lat, lon, accuracyM } = visit;
  const state = backupStateOf(visit, isGuest);
  return (
    <Card>
      <FactRow label={t('fact.when')} value={formats.dateTime(visit.visitedAt)} />
      <FactRow label={t('fact.method')} value={t(`method.${visit.method}`)} />
      {monument && lat != null && lon != null && accuracyM != null && (
        <FactRow
          label={t('fact.distance')}
          value={`${formats.distance(distanceM({ lat, lon }, monument))} (±${formats.distance(accuracyM)})`}
        />
      )}
      <FactRow
        label={t('fact.backup')}
        value={t(`backup.${state}`)}
        tone={state === 'failed' ? 'danger' : undefined}
      />
    </Card>
  );
}
