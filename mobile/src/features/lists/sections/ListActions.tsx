import { FAVOURITES_ID } from '@castles/core/models/list';
import type { Monument } from '@castles/core/models/monument';
import Check from 'lucide-react-native/icons/check';
import Heart from 'lucide-react-native/icons/heart';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '@/components/feedback/Banner';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Sheet } from '@/components/ui/Sheet';
import { useAccess } from '@/data/plan/useAccess';
import { useCatalogue } from '@/data/catalogue/useCatalogue';
import { useOwnLists } from '@/data/lists/useLists';
import { useListEditing } from '../hooks/useListEditing';
import { ListNameForm } from './ListNameForm';

const holds = (monuments: Monument[], monumentId: string): boolean =>
  monuments.some(({ id }) => id === monumentId);

function AddToListSheet({ monumentId, onClose }: { monumentId: string; onClose: () => void }): ReactElement {
  const { t } = useTranslation(['lists', 'common']);
  const custom = useOwnLists().data?.custom ?? [];
  const { apply, problem } = useListEditing();
  const [isNaming, setNaming] = useState(custom.length === 0);
  return (
    <Sheet
      title={t(isNaming ? 'create' : 'addToList')}
      onClose={onClose}
      footer={!isNaming && <Button label={t('common:done')} onPress={onClose} />}
    >
      {isNaming ? (
        <ListNameForm firstMonumentId={monumentId} onDone={() => setNaming(false)} />
      ) : (
        <>
          {problem && <Banner kind="error" message={problem} />}
          {custom.map(({ id, name, monuments }) => {
            const isHeld = holds(monuments, monumentId);
            return (
              <Chip
                key={id}
                role="checkbox"
                glyph={isHeld ? Check : Plus}
                label={name}
                isOn={isHeld}
                onPress={() => apply((lists) => lists.setHolds(id, monumentId, !isHeld))}
              />
            );
          })}
          <Button kind="plain" label={t('create')} onPress={() => setNaming(true)} />
        </>
      )}
    </Sheet>
  );
}

/** Chips for a ChipRow. */
export function ListActions(props: { monumentId: string }): ReactElement {
  const { t } = useTranslation('lists');
  const { may, unlock } = useAccess();
  const monumentId = useCatalogue().byId(props.monumentId)?.id ?? props.monumentId;
  const isFavourite = holds(useOwnLists().data?.favourites ?? [], monumentId);
  const { apply, problem } = useListEditing();
  const [isChoosing, setChoosing] = useState(false);
  return (
    <>
      <Chip
        role="checkbox"
        glyph={Heart}
        label={t('favourite')}
        isOn={isFavourite}
        onPress={() => apply((lists) => lists.setHolds(FAVOURITES_ID, monumentId, !isFavourite))}
      />
      <Chip
        glyph={ListPlus}
        isLocked={!may('customLists')}
        label={t('addToList')}
        onPress={() => unlock('customLists', () => setChoosing(true))}
      />
      {problem && (
        <View className="w-full">
          <Banner kind="error" message={problem} />
        </View>
      )}
      {isChoosing && <AddToListSheet monumentId={monumentId} onClose={() => setChoosing(false)} />}
    </>
  );
}
