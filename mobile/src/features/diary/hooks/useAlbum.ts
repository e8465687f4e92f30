import { useIsFocused } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useCatalogue } from '@/data/catalogue/useCatalogue';
import { useCollectedPlaces } from '@/data/visits/diary/useCollection';
import { type AlbumLine, albumLinesOf } from '../services/diaryLines';

const PAGE_PADDING = 16;
const GAP = 12;
const SMALLEST_STAMP = 100;

interface Album {
  query: UseQueryResult;
  lines: AlbumLine[];
  stampSize: number;
}

/** The collected places, in as many columns as the screen and the size of its text allow. */
export function useAlbum(isShown: boolean): Album {
  const catalogue = useCatalogue();
  const query = useCollectedPlaces(useIsFocused() && isShown);
  const { width, fontScale } = useWindowDimensions();
  const room = width - 2 * PAGE_PADDING + GAP;
  const columns = Math.max(2, Math.floor(room / (SMALLEST_STAMP * fontScale + GAP)));
  const lines = useMemo(
    () => albumLinesOf(query.data ?? [], catalogue, columns),
    [query.data, catalogue, columns],
  );
  return { query, lines, stampSize: Math.floor(room / columns - GAP) };
}
