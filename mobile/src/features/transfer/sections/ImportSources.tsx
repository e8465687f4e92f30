import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Image from 'lucide-react-native/icons/image';
import Images from 'lucide-react-native/icons/images';
import RouteGlyph from 'lucide-react-native/icons/route';
import Table from 'lucide-react-native/icons/table';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Banner } from '@/components/feedback/Banner';
import { Button } from '@/components/ui/Button';
import { LinkRow } from '@/components/ui/LinkRow';
import { TextField } from '@/components/ui/TextField';
import { Words } from '@/components/ui/Words';
import { openSystemSettings } from '@/services/location/systemSettings';
import { WorkPage } from '../components/WorkPage';
import { useImportSources } from '../hooks/useImportSources';
import { setPasted } from '../services/pendingImport';
import { PastImports } from './PastImports';

/** Hundreds of pasted lines scroll inside the field. */
const PASTE_FIELD = { height: 128 };

export function ImportSources({ pasted }: { pasted: string }): ReactElement {
  const { t } = useTranslation(['transfer', 'common']);
  const { work, isLibraryRefused, readFiles, readPhotos, readLibrary, readPasted } = useImportSources();
  const texts = (
    kind: 'sheet' | 'tracks' | 'library' | 'photos' | 'archive',
  ): { title: string; detail: string } => ({
    title: t(`import.${kind}.title`),
    detail: t(`import.${kind}.detail`),
  });
  return (
    <WorkPage
      title={t('import.title')}
      work={work}
      workLabel={t('import.reading')}
      footer={
        pasted.trim() !== '' && <Button label={t('import.paste.read')} onPress={() => readPasted(pasted)} />
      }
    >
      <Words tone="muted">{t('import.intro')}</Words>
      <LinkRow glyph={Table} {...texts('sheet')} onPress={readFiles} />
      <LinkRow glyph={RouteGlyph} {...texts('tracks')} onPress={readFiles} />
      {Platform.OS !== 'web' && <LinkRow glyph={Images} {...texts('library')} onPress={readLibrary} />}
      {isLibraryRefused && (
        <Banner kind="warning" message={t('import.library.refused')}>
          <Button
            kind="secondary"
            label={t('common:location.openSettings')}
            onPress={() => openSystemSettings?.('denied')}
          />
        </Banner>
      )}
      <LinkRow glyph={Image} {...texts('photos')} onPress={readPhotos} />
      <LinkRow glyph={ArchiveRestore} {...texts('archive')} onPress={readFiles} />
      <TextField
        multiline
        scrollEnabled
        autoCorrect={false}
        style={PASTE_FIELD}
        label={t('import.paste.label')}
        placeholder={t('import.paste.example')}
        value={pasted}
        onChangeText={setPasted}
      />
      <PastImports />
    </WorkPage>
  );
}
