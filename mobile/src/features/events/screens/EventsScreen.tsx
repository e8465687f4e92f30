import { FREE_CAPS } from '@castles/core/access';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Search from 'lucide-react-native/icons/search';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Notice } from '@/components/feedback/Notice';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { LinkRow } from '@/components/ui/LinkRow';
import { Page } from '@/components/ui/Page';
import { SearchField } from '@/components/ui/SearchField';
import { Route } from '@/constants/routes';
import { goTo } from '@/services/navigation/goTo';
import { useAccess, useWithPremium } from '@/data/plan/useAccess';
import { useEventPages, useSettledQuery } from '../hooks/useEvents';
import { EventList } from '../sections/EventList';

export function EventsScreen(): ReactElement {
  const { t } = useTranslation('events');
  const { may, unlock } = useAccess();
  const isFull = may('eventCalendar');
  const [typed, setTyped] = useState('');
  const q = useSettledQuery(isFull ? typed : '');
  const pages = useEventPages({ q });
  const openCalendar = useWithPremium('calendar', 'eventCalendar', () => goTo(Route.Calendar));
  const offerPremium = (): void => unlock('eventCalendar');

  return (
    <Page isBare title={t('title')}>
      <View className="gap-2 px-4">
        {isFull && <SearchField label={t('search')} value={typed} onChange={setTyped} />}
        <ChipRow>
          <Chip
            glyph={CalendarDays}
            label={t('calendar')}
            isLocked={!isFull}
            onPress={() => openCalendar()}
          />
          {!isFull && <Chip isLocked glyph={Search} label={t('search')} onPress={offerPremium} />}
        </ChipRow>
      </View>
      <EventList
        key={q}
        pages={
          isFull ? pages : { ...pages, data: pages.data?.slice(0, FREE_CAPS.events), loadMore: undefined }
        }
        empty={
          q ? (
            <Notice glyph={Search} title={t('noMatch')} message={t('noMatchHint')} />
          ) : (
            <Notice glyph={CalendarDays} title={t('none')} message={t('noneHint')} />
          )
        }
        footer={
          !isFull &&
          Boolean(pages.data?.length) && (
            <LinkRow isLocked title={t('more')} detail={t('moreHint')} onPress={offerPremium} />
          )
        }
      />
    </Page>
  );
}
