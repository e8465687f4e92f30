import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/feedback/Notice';
import { Page } from '@/components/ui/Page';
import { PagedList } from '@/components/ui/PagedList';
import { Heading } from '@/components/ui/Words';
import type { ScreenProps } from '@/navigation/screenSpec';
import { PremiumOnly } from '@/features/billing/sections/PremiumOnly';
import { useCatalogue } from '@/data/catalogue/useCatalogue';
import { useBookPages } from '../hooks/useGuestbook';
import { EntryCard } from '../sections/EntryCard';

function WholeBook({ monumentId }: { monumentId: string }): ReactElement {
  const { t } = useTranslation('guestbook');
  const monument = useCatalogue().byId(monumentId);
  return (
    <PagedList
      pages={useBookPages(monumentId)}
      header={monument && <Heading kind="title">{monument.name}</Heading>}
      row={(entry) => <EntryCard entry={entry} />}
      moreLabel={t('showMore')}
      empty={<Notice glyph={BookOpen} title={t('empty')} message={t('emptyHint')} />}
    />
  );
}

export function GuestbookScreen({ route }: ScreenProps<'Guestbook'>): ReactElement {
  const { t } = useTranslation('guestbook');
  return (
    <Page isBare title={t('title')}>
      <PremiumOnly feature="fullGuestbook">
        <WholeBook monumentId={route.params.id} />
      </PremiumOnly>
    </Page>
  );
}
