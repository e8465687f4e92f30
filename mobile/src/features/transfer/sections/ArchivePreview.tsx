import type { HeldDiary } from '@castles/core/transfer/archive/planRestore';
import type { Archive } from '@castles/core/transfer/archive/readArchive';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/feedback/Banner';
import { Button } from '@/components/ui/Button';
import { Words } from '@/components/ui/Words';
import { useAccess } from '@/data/plan/useAccess';
import { useFormats } from '@/hooks/useFormats';
import { CountsCard } from '../components/CountsCard';
import { WorkPage } from '../components/WorkPage';
import { useRestore } from '../hooks/useRestore';
import { countLists, countsAnything } from '../services/diaryCounts';
import { startOver } from '../services/pendingImport';

const SHOWN_REFUSALS = 10;

/** What an archive would add, before anything is changed. */
export function ArchivePreview({ archive, diary }: { archive: Archive; diary: HeldDiary }): ReactElement {
  const { t } = useTranslation('transfer');
  const formats = useFormats();
  const { unlock } = useAccess();
  const { plan, work, restore } = useRestore(archive, diary);
  const added = { visits: plan.visits.length, photos: plan.photos.length, ...countLists(plan.lists) };
  const locked = { manualVisits: plan.lockedVisits, photos: plan.lockedPhotos, lists: plan.lockedLists };
  const [hasAdded, hasLocked] = [added, locked].map(countsAnything);
  const leftOut = [
    ...plan.refused
      .slice(0, SHOWN_REFUSALS)
      .map(({ reason, row, name }) => t(`restore.refused.${reason}`, { row, name })),
    plan.refused.length > SHOWN_REFUSALS &&
      t('restore.moreRefused', { rows: plan.refused.length - SHOWN_REFUSALS }),
    plan.overfullLists > 0 && t('restore.overfullLists', { lists: plan.overfullLists }),
  ].filter(Boolean);

  return (
    <WorkPage
      title={t('restore.title')}
      work={work}
      workLabel={t('restore.working')}
      onStartOver={startOver}
      footer={hasAdded && <Button label={t('restore.confirm')} onPress={restore} />}
    >
      <Words kind="title">{t('restore.exportedOn', { date: formats.date(archive.exportedAt) })}</Words>
      <Words tone="muted">
        {t(hasAdded || hasLocked || leftOut.length > 0 ? 'restore.onlyAdds' : 'restore.nothingNew')}
      </Words>
      <CountsCard title={t('restore.added')} counts={added} />
      <CountsCard title={t('restore.locked')} counts={locked}>
        <Words kind="meta" tone="muted">
          {t('restore.lockedLater')}
        </Words>
        <Button
          kind="tinted"
          glyph={Lock}
          label={t('restore.unlock')}
          onPress={() => unlock('manualVisits')}
        />
      </CountsCard>
      <CountsCard title={t('restore.inDiary')} counts={{ visits: plan.visitsInDiary }} />
      {leftOut.length > 0 && <Banner kind="warning" message={leftOut.join('\n')} />}
    </WorkPage>
  );
}
