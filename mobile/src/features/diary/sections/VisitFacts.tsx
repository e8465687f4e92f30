import { distanceM } from '@castles/core/geo';
import type { Monument } from '@castles/core/models/monument';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { FactRow } from '@/components/ui/FactRow';
import { useBackupState } from '@/data/sync/useBackupState';
import type { LocalVisit } from '@/data/visits/visitStore';
import { useFormats } from '@/hooks/useFormats';

interface VisitFactsProps {
  visit: LocalVisit;
  monument: Monument | undefined;
}

export function VisitFacts({ visit, monument }: VisitFactsProps): ReactElement {
  const { t } = useTranslation(['diary', 'sync']);
  const formats = useFormats();
  const { lat, lon, accuracyM } = visit;
  const state = useBackupState()(visit.overallState);
  return (
    <Card>
      <FactRow label={t('fact.when')} value={formats.visitDate(visit)} />
      <FactRow label={t('fact.method')} value={t(`method.${visit.method}`)} />
      {monument && lat != null && lon != null && accuracyM != null && (
        <FactRow
          label={t('fact.distance')}
          value={`${formats.distance(distanceM({ lat, lon }, monument))} (±${formats.distance(accuracyM)})`}
        />
      )}
      <FactRow
        label={t('fact.backup')}
        value={t(`sync:record.${state}`)}
        tone={state === 'failed' ? 'danger' : undefined}
      />
    </Card>
  );
}
