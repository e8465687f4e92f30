import { useIsFocused } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import { memo, type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FailureBanner } from '@/components/feedback/Failure';
import { Loaded } from '@/components/feedback/Loaded';
import { Notice } from '@/components/feedback/Notice';
import { useCatalogue } from '@/data/catalogue/useCatalogue';
import { type DiaryScope, useDiaryPages } from '@/data/visits/diary/useDiaryPages';
import { useFormats } from '@/hooks/useFormats';
import { GroupHeading } from '../components/GroupHeading';
import type { DiaryView } from '../components/ViewSwitch';
import { useAlbum } from '../hooks/useAlbum';
import { type AlbumLine, type VisitLine, visitLinesOf } from '../services/diaryLines';
import { AlbumRow } from './AlbumRow';
import { DiaryList } from './DiaryList';
import { NoVisits } from './NoVisits';
import { VisitRow } from './VisitRow';

type Line = VisitLine | AlbumLine;

const keyOf = (line: Line): string => ('visit' in line ? line.visit.id : line.places[0]!.monument.id);
const kindOf = (line: Line): string => ('visit' in line ? 'visit' : 'album');

const DatedVisit = memo(function DatedVisit(line: VisitLine): ReactElement {
  const { t } = useTranslation('diary');
  const formats = useFormats();
  const { visit, isFirst } = line;
  const when = isFirst && formats.visitDayInWords(visit);
  return (
    <>
      {when && (
        <GroupHeading title={visit.datePrecision === 'year' ? t('sometimeIn', { year: when }) : when} />
      )}
      <VisitRow {...line} monument={useCatalogue().byId(visit.monumentId)} />
    </>
  );
});

interface DiaryContentProps extends DiaryScope {
  view: DiaryView;
  header: ReactElement | null;
}

/** The visits or the album. They share one list, so that switching leaves the header in place. */
export function DiaryContent({ view, header, year, query }: DiaryContentProps): ReactElement {
  const { t } = useTranslation('diary');
  const { pages, loadMore } = useDiaryPages({ year, query });
  const visitLines = useMemo(() => visitLinesOf(pages.data ?? []), [pages.data]);
  const album = useAlbum(view === 'album');
  const shown = view === 'album' ? album : { query: pages, lines: visitLines };

  // A covered Diary reads nothing, so its shimmer would run for ever.
  const isAsleep = !useIsFocused() && shown.query.data === undefined;
  const nothing = query?.trim() ? (
    <Notice glyph={SearchX} title={t('search.none')} message={t('search.hint')} />
  ) : (
    <NoVisits />
  );
  return (
    <DiaryList<Line>
      subject={`${year} ${query}`}
      data={shown.lines}
      keyExtractor={keyOf}
      getItemType={kindOf}
      renderItem={({ item }) =>
        'visit' in item ? <DatedVisit {...item} /> : <AlbumRow line={item} size={album.stampSize} />
      }
      ListHeaderComponent={header}
      ListEmptyComponent={
        <View className="pt-3">{!isAsleep && <Loaded query={shown.query}>{() => nothing}</Loaded>}</View>
      }
      ListFooterComponent={
        shown.lines.length > 0 ? (
          <FailureBanner error={shown.query.error} onRetry={() => void shown.query.refetch()} />
        ) : null
      }
      onEndReached={view === 'album' ? undefined : loadMore}
      onEndReachedThreshold={1}
    />
  );
}
