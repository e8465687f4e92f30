import { FAVOURITES_ID, NOTABLE_ID } from '@castles/core/models/list';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded } from '@/components/feedback/Loaded';
import { Notice } from '@/components/feedback/Notice';
import { Button } from '@/components/ui/Button';
import { ChipRow } from '@/components/ui/Chip';
import { Page } from '@/components/ui/Page';
import { Route } from '@/constants/routes';
import { useOwnLists } from '@/data/lists/useLists';
import { UnconfirmedPremium } from '@/features/billing/sections/UnconfirmedPremium';
import type { ScreenProps } from '@/navigation/screenSpec';
import { goTo } from '@/services/navigation/goTo';
import { CommonTools } from '../sections/CommonTools';
import { CustomListPage } from '../sections/CustomListPage';
import { ListedMonuments } from '../sections/ListedMonuments';
import { OfflineCard } from '../sections/OfflineCard';
import { WithCustomList } from '../sections/WithCustomList';

function BuiltInListPage({ id }: { id: typeof FAVOURITES_ID | typeof NOTABLE_ID }): ReactElement {
  const { t } = useTranslation('lists');
  const empty = (
    <Notice glyph={Heart} title={t('empty')} message={t('emptyFavouritesHint')}>
      <Button kind="secondary" label={t('browse')} onPress={() => goTo(Route.List)} />
    </Notice>
  );
  return (
    <Page isBare title={t(id)}>
      <Loaded place="bare" query={useOwnLists()}>
        {({ [id]: monuments }) => (
          <ListedMonuments listId={id} monuments={monuments} empty={empty}>
            <UnconfirmedPremium />
            <ChipRow>
              <CommonTools id={id} name={t(id)} monuments={monuments} />
            </ChipRow>
            <OfflineCard id={id} monuments={monuments} />
          </ListedMonuments>
        )}
      </Loaded>
    </Page>
  );
}

export function MonumentListScreen({ route }: ScreenProps<'MonumentList'>): ReactElement {
  const { id } = route.params;
  if (id === FAVOURITES_ID || id === NOTABLE_ID) return <BuiltInListPage key={id} id={id} />;
  return <WithCustomList id={id}>{(list) => <CustomListPage list={list} />}</WithCustomList>;
}
