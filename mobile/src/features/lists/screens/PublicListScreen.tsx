import { monumentsOf } from '@castles/core/lists/monuments';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Loaded } from '@/components/feedback/Loaded';
import { Page } from '@/components/ui/Page';
import { Heading } from '@/components/ui/Words';
import type { ScreenProps } from '@/navigation/screenSpec';
import { goBack } from '@/services/navigation/goTo';
import { PremiumOnly } from '@/features/billing/sections/PremiumOnly';
import { useCatalogue } from '@/data/catalogue/useCatalogue';
import { ReportButton } from '@/features/moderation/sections/ReportButton';
import { usePublicList } from '../hooks/usePublicLists';
import { ListedMonuments } from '../sections/ListedMonuments';

function SharedList({ id }: { id: string }): ReactElement {
  const { t } = useTranslation('lists');
  const catalogue = useCatalogue();
  return (
    <Loaded place="bare" query={usePublicList(id)}>
      {({ name, ownerId, ownerName, monumentIds }) => (
        <ListedMonuments
          monuments={monumentsOf(monumentIds, catalogue)}
          caption={t('by', { name: ownerName })}
          heading={
            <View className="flex-row items-center">
              <Heading kind="title" className="flex-1">
                {name}
              </Heading>
              <ReportButton
                kind="list"
                id={id}
                author={{ id: ownerId, displayName: ownerName }}
                onGone={goBack}
              />
            </View>
          }
        />
      )}
    </Loaded>
  );
}

export function PublicListScreen({ route }: ScreenProps<'PublicList'>): ReactElement {
  const { t } = useTranslation('lists');
  return (
    <Page isBare title={t('sharedList')}>
      <PremiumOnly feature="publicLists">
        <SharedList id={route.params.id} />
      </PremiumOnly>
    </Page>
  );
}
