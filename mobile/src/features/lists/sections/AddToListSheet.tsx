import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/feedback/Banner';
import { Loaded } from '@/components/feedback/Loaded';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Sheet } from '@/components/ui/Sheet';
import { useOwnLists } from '@/data/lists/useLists';
import { useListEditing } from '../hooks/useListEditing';
import { ListNameForm } from './ListNameForm';

export function AddToListSheet({
  monumentId,
  onClose,
}: {
  monumentId: string;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation(['lists', 'common']);
  const lists = useOwnLists();
  const { apply, problem } = useListEditing();
  const [isNaming, setNaming] = useState(false);
  // Lists that arrive later, as after signing in on a new phone, appear above the form and leave its text alone.
  if (lists.data?.custom.length === 0 && !isNaming) setNaming(true);
  return (
    <Sheet
      title={t('addToList')}
      onClose={onClose}
      footer={
        Boolean(lists.data?.custom.length) && (
          <Button kind={isNaming ? 'secondary' : 'primary'} label={t('common:done')} onPress={onClose} />
        )
      }
    >
      {problem && <Banner kind="error" message={problem} />}
      <Loaded place="section" query={lists}>
        {({ custom }) =>
          custom.map(({ id, name, monuments }) => {
            const isHeld = monuments.some((monument) => monument.id === monumentId);
            return (
              <Chip
                key={id}
                role="checkbox"
                glyph={isHeld ? Check : Plus}
                label={name}
                isOn={isHeld}
                onPress={() => apply((changes) => changes.setHolds(id, monumentId, !isHeld))}
              />
            );
          })
        }
      </Loaded>
      {isNaming ? (
        <ListNameForm firstMonumentId={monumentId} onDone={() => setNaming(false)} />
      ) : (
        <Button kind="plain" label={t('create')} onPress={() => setNaming(true)} />
      )}
    </Sheet>
  );
}
