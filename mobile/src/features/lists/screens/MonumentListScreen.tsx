import { FAVOURITES_ID, NOTABLE_ID } from '@castles/core/models/list';
import List from 'lucide-react-native/icons/list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded } from '@/components/feedback/Loaded';
import { Notice } from '@/components/feedback/Notice';
import { Button } from '@/components/ui/Button';
import { Page } from '@/components/ui/Page';
import { Route } from '@/constants/routes';
import type { ScreenProps } from '@/navigation/screenSpec';
import { goBack, goTo } from '@/services/navigation/goTo';
import { useCatalogue } from '@/data/catalogue/useCatalogue';
import { useOwnLists } from '@/data/lists/useLists';
import { CustomListView } from '../sections/CustomListView';
import { ListedMonuments } from '../sections/ListedMonuments';

export function MonumentListScreen({ route }: ScreenProps<'MonumentList'>): ReactElement {
  const { id } = route.params;
  const { t } = useTranslation('lists');
  const { monuments } = useCatalogue();
  const lists = useOwnLists();
  const custom = lists.data?.custom.find((list) => list.id === id);
  const isBuiltIn = id === FAVOURITES_ID || id === NOTABLE_ID;

  function contentFor({ favourites }: NonNullable<typeof lists.data>): ReactElement {
    if (custom) return <CustomListView key={id} list={custom} onDeleted={goBack} />;
    if (id === NOTABLE_ID) return <ListedMonuments monuments={monuments.filter(({ notable }) => notable)} />;
    if (id === FAVOURITES_ID)
      return <ListedMonuments monuments={favourites} emptyHint={t('emptyFavouritesHint')} />;
    return (
      <Notice glyph={List} title={t('gone')}>
        <Button kind="secondary" label={t('title')} onPress={() => goTo(Route.Lists)} />
      </Notice>
    );
  }

  return (
    <Page isBare title={custom?.name ?? t(isBuiltIn ? id : 'title')}>
      <Loaded place="bare" query={lists}>
        {contentFor}
      </Loaded>
    </Page>
  );
}
