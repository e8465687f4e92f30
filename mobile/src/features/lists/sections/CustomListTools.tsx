import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Globe from 'lucide-react-native/icons/globe';
import Lock from 'lucide-react-native/icons/lock';
import MapIcon from 'lucide-react-native/icons/map';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/feedback/Banner';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { Sheet } from '@/components/ui/Sheet';
import { Route } from '@/constants/routes';
import type { CustomList } from '@/data/lists/useLists';
import { askToConfirm } from '@/services/feedback/dialogs';
import { goBack, goTo } from '@/services/navigation/goTo';
import { useListEditing } from '../hooks/useListEditing';
import { CommonTools } from './CommonTools';
import { ListNameForm } from './ListNameForm';
import { PremiumChip } from './PremiumChip';
import { ShortestOrderChip } from './ShortestOrderChip';

export function CustomListTools({ list, onEdit }: { list: CustomList; onEdit: () => void }): ReactElement {
  const { id, name, isPublic, monuments } = list;
  const { t } = useTranslation(['lists', 'common']);
  const { apply, problem } = useListEditing();
  const [wantsMore, setWantsMore] = useState(false);
  const [isRenaming, setRenaming] = useState(false);
  const stopRenaming = (): void => setRenaming(false);
  const isEmpty = monuments.length === 0;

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
      message: list.isPublicOnServer ? `${t('deleteHint')} ${t('deletePublicHint')}` : t('deleteHint'),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    }).then((isYes) => isYes && apply((lists) => lists.delete(id).then(goBack)));
  }

  return (
    <>
      {!isEmpty && (
        <ChipRow>
          <PremiumChip
            intent={`route:${id}`}
            glyph={MapIcon}
            label={t('route.open')}
            onPress={() => goTo(Route.ListMap, { id })}
          />
          {monuments.length > 2 && <ShortestOrderChip list={list} apply={apply} />}
          <Chip
            glyph={wantsMore ? ChevronUp : ChevronDown}
            label={t('more')}
            isOn={wantsMore}
            onPress={() => setWantsMore(!wantsMore)}
          />
        </ChipRow>
      )}
      {(wantsMore || isEmpty) && (
        <ChipRow>
          {!isEmpty && (
            <PremiumChip intent={`edit:${id}`} glyph={ArrowUpDown} label={t('edit')} onPress={onEdit} />
          )}
          <CommonTools {...list} />
          <PremiumChip
            intent={`rename:${id}`}
            glyph={Pencil}
            label={t('rename')}
            onPress={() => setRenaming(true)}
          />
          {isPublic ? (
            <Chip
              glyph={Lock}
              label={t('makePrivate')}
              onPress={() => apply((lists) => lists.withdraw(id))}
            />
          ) : (
            <PremiumChip
              intent={`publish:${id}`}
              glyph={Globe}
              label={t('makePublic')}
              onPress={askToPublish}
            />
          )}
          <Chip glyph={Trash} label={t('delete')} onPress={askToDelete} />
        </ChipRow>
      )}
      {problem && <Banner kind="error" message={problem} />}
      {isRenaming && (
        <Sheet title={t('rename')} onClose={stopRenaming}>
          <ListNameForm list={list} onDone={stopRenaming} />
        </Sheet>
      )}
    </>
  );
}
