import { LIST_LIMITS } from '@castles/core/models/list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/feedback/Banner';
import { OneFieldForm } from '@/components/ui/OneFieldForm';
import { type CustomList } from '@/data/lists/useLists';
import { useListEditing } from '../hooks/useListEditing';

interface ListNameFormProps {
  /** Without one, the form makes a new list. */
  list?: CustomList;
  firstMonumentId?: string;
  onDone: (listId: string) => void;
}

export function ListNameForm({ list, firstMonumentId, onDone }: ListNameFormProps): ReactElement {
  const { t } = useTranslation(['lists', 'common']);
  const { apply, isBusy, problem } = useListEditing();
  return (
    <>
      {problem && <Banner kind="error" message={problem} />}
      <OneFieldForm
        label={t('name')}
        initial={list?.name}
        maxCharacters={LIST_LIMITS.nameCharacters}
        blankError={t('blankName')}
        submitLabel={list ? t('common:save') : t('createAction')}
        isBusy={isBusy}
        onSubmit={(name) =>
          apply((lists) =>
            list
              ? lists.rename(list.id, name).then(() => onDone(list.id))
              : lists.create(name, firstMonumentId).then(onDone),
          )
        }
      />
    </>
  );
}
