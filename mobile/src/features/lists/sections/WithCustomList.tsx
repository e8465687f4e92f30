import List from 'lucide-react-native/icons/list';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded } from '@/components/feedback/Loaded';
import { Notice } from '@/components/feedback/Notice';
import { Button } from '@/components/ui/Button';
import { Page } from '@/components/ui/Page';
import { Route } from '@/constants/routes';
import { type CustomList, useOwnLists } from '@/data/lists/useLists';
import { goTo } from '@/services/navigation/goTo';

interface WithCustomListProps {
  id: string;
  children: (list: CustomList) => ReactElement;
}

/** A page about one custom list, or the page that says it is being read or is gone. */
export function WithCustomList({ id, children }: WithCustomListProps): ReactElement {
  const { t } = useTranslation('lists');
  const lists = useOwnLists();
  const list = lists.data?.custom.find((each) => each.id === id);
  if (list) return <Fragment key={id}>{children(list)}</Fragment>;
  return (
    <Page title={t('title')}>
      <Loaded query={lists}>
        {() => (
          <Notice glyph={List} title={t('gone')}>
            <Button kind="secondary" label={t('title')} onPress={() => goTo(Route.Lists)} />
          </Notice>
        )}
      </Loaded>
    </Page>
  );
}
