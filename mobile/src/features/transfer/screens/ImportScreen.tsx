import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded } from '@/components/feedback/Loaded';
import { Page } from '@/components/ui/Page';
import { useWholeDiary } from '@/data/imports/useWholeDiary';
import { ArchivePreview } from '../sections/ArchivePreview';
import { ImportDone } from '../sections/ImportDone';
import { ImportReview } from '../sections/ImportReview';
import { ImportSources } from '../sections/ImportSources';
import { type FoundVisits, type OpenedArchive, usePendingImport } from '../services/pendingImport';

function Preview({ pending }: { pending: FoundVisits | OpenedArchive }): ReactElement {
  const { t } = useTranslation('transfer');
  const diary = useWholeDiary();
  if (!diary.data)
    return (
      <Page title={t('import.title')}>
        <Loaded query={diary}>{() => null}</Loaded>
      </Page>
    );
  if (pending.step === 'restore') return <ArchivePreview archive={pending.archive} diary={diary.data} />;
  return <ImportReview found={pending} diary={diary.data} />;
}

export function ImportScreen(): ReactElement {
  const { current, pasted } = usePendingImport();
  if (current.step === 'start') return <ImportSources pasted={pasted} />;
  return current.step === 'done' ? <ImportDone {...current} /> : <Preview pending={current} />;
}
