import MapIcon from 'lucide-react-native/icons/map';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/feedback/Banner';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { Page } from '@/components/ui/Page';
import { Route } from '@/constants/routes';
import type { ScreenProps } from '@/navigation/screenSpec';
import { goTo } from '@/services/navigation/goTo';
import { RecordVisitButton } from '@/features/checkIn/sections/RecordVisitButton';
import { useVisited } from '@/data/visits/diary/useVisited';
import { OwnVisitsSection } from '@/features/diary/sections/OwnVisitsSection';
import { GettingThereSection } from '@/features/gettingThere/sections/GettingThereSection';
import { GuestbookSection } from '@/features/guestbook/sections/GuestbookSection';
import { ListActions } from '@/features/lists/sections/ListActions';
import { DetailStatus } from '../sections/DetailStatus';
import { MonumentHeader } from '../components/MonumentHeader';
import { useMonumentDetail } from '@/data/details/useMonumentDetail';
import { AboutSection, PhotosSection, PracticalSection } from '../sections/DetailSections';
import { MissingMonument } from '../sections/MissingMonument';

export function MonumentScreen({ route }: ScreenProps<'Monument'>): ReactElement {
  const { t } = useTranslation('monument');
  const query = useMonumentDetail(route.params.id);
  const visited = useVisited();
  const { monument, data: detail } = query;
  if (!monument) return <MissingMonument query={query} />;
  const { id } = monument;
  return (
    // A link to another monument reuses this screen, and should start at its top.
    <Page key={id} title={monument.name} footer={<RecordVisitButton monumentId={id} />}>
      <MonumentHeader
        monument={monument}
        photo={detail ? detail.photos[0] : monument.cover}
        photoCount={detail?.available.photos ?? 1}
        isVisited={visited.has(id)}
        onOpenPhoto={() => goTo(Route.Gallery, { id })}
      />
      {detail?.monument.retired && <Banner kind="neutral" message={t('retired')} />}
      <ChipRow>
        <Chip glyph={MapIcon} label={t('showOnMap')} onPress={() => goTo(Route.Map, { show: id })} />
        <ListActions monumentId={id} />
      </ChipRow>
      <DetailStatus query={query} />
      {detail && (
        <>
          <GettingThereSection detail={detail} />
          <PracticalSection detail={detail} />
          <AboutSection detail={detail} />
          <PhotosSection detail={detail} />
        </>
      )}
      <OwnVisitsSection monumentId={id} />
      <GuestbookSection monumentId={id} />
    </Page>
  );
}
