import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '@/components/feedback/Banner';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Page } from '@/components/ui/Page';
import { Words } from '@/components/ui/Words';
import { Route } from '@/constants/routes';
import { goBack, goTo } from '@/services/navigation/goTo';
import { CountsCard } from '../components/CountsCard';
import { type ImportOutcome, startOver } from '../services/pendingImport';
import { UndoButton } from './UndoButton';

function openDiary(): void {
  goBack();
  goTo(Route.Diary);
}

export function ImportDone({ added, importId, unreadablePhotos }: ImportOutcome): ReactElement {
  const { t } = useTranslation('transfer');
  // The outcome is shown once, unlike a review, which waits for the user's return.
  useEffect(() => startOver, []);
  const imported = added.visits ? t('done.added', { count: added.visits }) : t('done.photosAdded');
  return (
    <Page
      title={t('import.title')}
      footer={
        <>
          <Button label={t('done.openDiary')} onPress={openDiary} />
          <Button kind="plain" label={t('done.more')} onPress={startOver} />
        </>
      }
    >
      <View className="items-center gap-3 py-6">
        <View className="rounded-full bg-success-tint p-4">
          <Icon glyph={CircleCheck} size={32} color="success" />
        </View>
        <Words role="status" kind="title" className="text-center">
          {importId ? imported : t('done.restored')}
        </Words>
      </View>
      {(!importId || Boolean(added.photos)) && <CountsCard title={t('done.new')} counts={added} />}
      {unreadablePhotos ? (
        <Banner kind="warning" message={t('done.unreadable', { photos: unreadablePhotos })} />
      ) : null}
      {importId ? <UndoButton importId={importId} /> : null}
    </Page>
  );
}
