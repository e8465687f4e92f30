import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Globe from 'lucide-react-native/icons/globe';
import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/feedback/Banner';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { Sheet } from '@/components/ui/Sheet';
import { askToConfirm } from '@/services/feedback/dialogs';
import { useAccess } from '@/data/plan/useAccess';
import { ArrangeRow } from '../components/ArrangeRow';
import { type CustomList } from '@/data/lists/useLists';
import { useListEditing } from '../hooks/useListEditing';
import { ListedMonuments } from './ListedMonuments';
import { ListNameForm } from './ListNameForm';

export function CustomListView({
  list,
  onDeleted,
}: {
  list: CustomList;
  onDeleted: () => void;
}): ReactElement {
  const { id, name, isPublic, monuments } = list;
  const { t } = useTranslation(['lists', 'common']);
  const { may, unlock } = useAccess();
  const { apply, problem } = useListEditing();
  const [mode, setMode] = useState<'reading' | 'arranging' | 'renaming'>('reading');
  const read = (): void => setMode('reading');
  const isArranging = mode === 'arranging' && may('customLists');

  function askToPublish(): void {
    const question = {
      title: t('makePublicQuestion'),
      message: t('makePublicHint'),
      confirmLabel: t('makePublic'),
    };
    void askToConfirm(question).then((isYes) => isYes && apply((lists) => lists.publish(id)));
  }

  function askToDelete(): void {
    void askToConfirm({
      title: t('deleteQuestion', { name }),
      message: t('deleteHint'),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    }).then((isYes) => isYes && apply((lists) => lists.delete(id).then(onDeleted)));
  }

  return (
    <>
      <ListedMonuments
        monuments={monuments}
        caption={t(isPublic ? 'public' : 'private')}
        emptyHint={t('emptyHint')}
        row={
          isArranging
            ? (monument, index) => (
                <ArrangeRow
                  name={monument.name}
                  index={index}
                  count={monuments.length}
                  onMove={(step) => apply((lists) => lists.moveMonument(id, monument.id, step))}
                  onRemove={() => apply((lists) => lists.setHolds(id, monument.id, false))}
                />
              )
            : undefined
        }
      >
        <ChipRow>
          {monuments.length > 0 && (
            <Chip
              glyph={ArrowUpDown}
              isLocked={!may('customLists')}
              label={t(isArranging ? 'common:done' : 'edit')}
              isOn={isArranging}
              onPress={isArranging ? read : () => unlock('customLists', () => setMode('arranging'))}
            />
          )}
          <Chip
            glyph={Pencil}
            isLocked={!may('customLists')}
            label={t('rename')}
            onPress={() => unlock('customLists', () => setMode('renaming'))}
          />
          {isPublic ? (
            <Chip
              glyph={Lock}
              label={t('makePrivate')}
              onPress={() => apply((lists) => lists.withdraw(id))}
            />
          ) : (
            <Chip
              glyph={Globe}
              isLocked={!may('customLists')}
              label={t('makePublic')}
              onPress={() => unlock('customLists', askToPublish)}
            />
          )}
          <Chip glyph={Trash} label={t('delete')} onPress={askToDelete} />
        </ChipRow>
        {problem && <Banner kind="error" message={problem} />}
      </ListedMonuments>
      {mode === 'renaming' && (
        <Sheet title={t('rename')} onClose={read}>
          <ListNameForm list={list} onDone={read} />
        </Sheet>
      )}
    </>
  );
}
