import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { LongList } from '@/components/ui/LongList';
import { MonumentRow } from '@/components/ui/MonumentRow';
import { Heading } from '@/components/ui/Words';
import { useCatalogue } from '@/data/catalogue/useCatalogue';
import { useRecentPlaces } from '@/data/recentPlaces/useRecentPlaces';
import { useVisited } from '@/data/visits/diary/useVisited';

const NOTABLE_SHOWN = 10;

/** What an empty Search offers: the latest places, and the best-known ones that are still to be visited. */
export function Suggestions({ onOpen }: { onOpen: (id: string) => void }): ReactElement {
  const { t } = useTranslation('search');
  const { monuments } = useCatalogue();
  const recent = useRecentPlaces();
  const visited = useVisited();
  const lines = useMemo(() => {
    const notable = monuments
      .filter((monument) => monument.notable && !recent.includes(monument))
      .sort((a, b) => Number(visited.has(a.id)) - Number(visited.has(b.id)) || b.fame - a.fame)
      .slice(0, NOTABLE_SHOWN);
    return [...(recent.length > 0 ? [t('recent'), ...recent] : []), t('notable'), ...notable];
  }, [monuments, recent, visited, t]);

  return (
    <LongList
      data={lines}
      keyExtractor={(line) => (typeof line === 'string' ? line : line.id)}
      getItemType={(line) => typeof line}
      renderItem={({ item }) =>
        typeof item === 'string' ? (
          <Heading>{item}</Heading>
        ) : (
          <MonumentRow monument={item} isVisited={visited.has(item.id)} onPress={() => onOpen(item.id)} />
        )
      }
    />
  );
}
