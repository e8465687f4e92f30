import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkRow } from '@/components/ui/LinkRow';
import { Words } from '@/components/ui/Words';
import { Route } from '@/constants/routes';
import { useCatalogue } from '@/data/catalogue/useCatalogue';
import { useDisplaced } from '@/data/visits/useDisplaced';
import { goTo } from '@/services/navigation/goTo';
import { FailedRecords } from '../components/FailedRecords';
import { useBackup } from '../hooks/useBackup';
import { BackupStopped } from './BackupStopped';
import { DisplacedCard } from './DisplacedCard';

const DISPLACED_SHOWN = 3;

/** Whatever in the backup needs the user, for the top of the Diary. Usually that is nothing. */
export function BackupNotices(): ReactNode {
  const { t } = useTranslation('sync');
  const catalogue = useCatalogue();
  const backup = useBackup();
  const all = useDisplaced();

  return (
    <>
      {backup && (backup.canSync ? <FailedRecords backup={backup} /> : <BackupStopped />)}
      {all.slice(0, DISPLACED_SHOWN).map((displaced) => {
        const { id, monumentId, deleted } = displaced.visit;
        if (deleted) return <DisplacedCard key={id} displaced={displaced} />;
        return (
          <LinkRow
            key={id}
            glyph={NotebookPen}
            title={catalogue.byId(monumentId)?.name ?? t('unknownMonument')}
            detail={t('displaced.onVisit')}
            onPress={() => goTo(Route.Visit, { id })}
          />
        );
      })}
      {all.length > DISPLACED_SHOWN && (
        <Words kind="meta" tone="muted">
          {t('displaced.more', { count: all.length - DISPLACED_SHOWN })}
        </Words>
      )}
    </>
  );
}
