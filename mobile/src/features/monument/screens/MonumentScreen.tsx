import type { Monument } from '@castles/core/models/monument';
import { memo, type ReactElement, useDeferredValue, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Banner } from '@/components/feedback/Banner';
import { Page } from '@/components/ui/Page';
import { type DetailQuery, useMonumentDetail } from '@/data/details/useMonumentDetail';
import { RecordVisitButton } from '@/features/checkIn/sections/RecordVisitButton';
import { OwnVisitsSection } from '@/features/diary/sections/OwnVisitsSection';
import { MonumentEvents } from '@/features/events/sections/MonumentEvents';
import { GuestbookSection } from '@/features/guestbook/sections/GuestbookSection';
import { ReportMistake } from '@/features/mistakes/sections/ReportMistake';
import type { ScreenProps } from '@/navigation/screenSpec';
import { useLockedParts } from '../hooks/useLockedParts';
import { DetailStatus } from '../sections/DetailStatus';
import { MissingMonument } from '../sections/MissingMonument';
import { MonumentHeader } from '../sections/MonumentHeader';
import { Neighbours } from '../sections/Neighbours';
import { OpeningFact } from '../sections/OpeningFact';
import { PhotosSection } from '../sections/PhotosSection';
import { AboutSection, GettingThereSection, PracticalSection } from '../sections/PremiumSections';

/** The name has scrolled away once the page is this far past the photo. */
const NAME_HEIGHT_PX = 40;

interface LowerSectionsProps {
  monument: Monument;
  /** The notice above already says so, and the visitors' book would only repeat it. */
  isServerOutOfReach: boolean;
}

const LowerSections = memo(function LowerSections({ monument, isServerOutOfReach }: LowerSectionsProps) {
  const monumentId = monument.id;
  return (
    <>
      <MonumentEvents monumentId={monumentId} />
      <OwnVisitsSection monumentId={monumentId} />
      {!isServerOutOfReach && <GuestbookSection monumentId={monumentId} />}
      <Neighbours monument={monument} />
      <ReportMistake monumentId={monumentId} />
    </>
  );
});

function MonumentPage({ monument, query }: { monument: Monument; query: DetailQuery }): ReactElement {
  const { t } = useTranslation('monument');
  const detail = query.data;
  const { scrollRef, contentRef, part } = useLockedParts(monument.id, detail?.isComplete ?? false);
  const nameY = useRef(0);
  const [isNameInView, setNameInView] = useState(true);
  // The first screenful is drawn first.
  const isWhole = useDeferredValue(true, false);
  return (
    <Page
      isBare
      title={monument.name}
      isTitleHidden={isNameInView}
      footer={<RecordVisitButton monumentId={monument.id} />}
    >
      <ScrollView
        ref={scrollRef}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) =>
          setNameInView(nativeEvent.contentOffset.y < nameY.current + NAME_HEIGHT_PX)
        }
      >
        <View ref={contentRef} collapsable={false}>
          <MonumentHeader
            monument={monument}
            photo={detail ? detail.photos[0] : monument.cover}
            photoCount={detail?.available.photos ?? 1}
            onNameLayout={(y) => (nameY.current = y)}
          >
            {detail && <OpeningFact detail={detail} part={part('practical')} />}
          </MonumentHeader>
          <View className="gap-3 px-4 pb-4 pt-2">
            {detail?.monument.retired && <Banner kind="neutral" message={t('retired')} />}
            <DetailStatus query={query} />
            {detail && (
              <>
                <AboutSection
                  detail={detail}
                  part={part('about')}
                  isOfOtherLanguage={query.isOfOtherLanguage}
                />
                <GettingThereSection detail={detail} part={part('gettingThere')} />
                <PracticalSection detail={detail} part={part('practical')} />
                <PhotosSection detail={detail} />
              </>
            )}
            {isWhole && <LowerSections monument={monument} isServerOutOfReach={Boolean(query.error)} />}
          </View>
        </View>
      </ScrollView>
    </Page>
  );
}

export function MonumentScreen({ route }: ScreenProps<'Monument'>): ReactElement {
  const query = useMonumentDetail(route.params.id);
  if (!query.monument) return <MissingMonument query={query} />;
  // A link to another monument reuses this screen, and should start at its top.
  return <MonumentPage key={query.monument.id} monument={query.monument} query={query} />;
}
