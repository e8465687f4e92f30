import { distanceM, type Position } from '@castles/core/geo';
import type { Monument } from '@castles/core/models/monument';
import type { ReactElement } from 'react';
import { Route } from '@/constants/routes';
import { useFavourite } from '@/data/lists/useFavourite';
import { useLastVisit } from '@/data/visits/diary/useOwnVisits';
import { useFormats } from '@/hooks/useFormats';
import { goTo } from '@/services/navigation/goTo';
import { MonumentCard } from '../components/MonumentCard';

interface SelectedCardProps {
  monument: Monument;
  user: Position | undefined;
  onClose: () => void;
}

export function SelectedCard({ monument, user, onClose }: SelectedCardProps): ReactElement {
  const formats = useFormats();
  const lastVisit = useLastVisit(monument.id);
  return (
    <MonumentCard
      monument={monument}
      distanceM={user && distanceM(user, monument)}
      lastVisitDate={lastVisit && formats.visitDay(lastVisit)}
      favourite={useFavourite(monument.id)}
      onOpen={() => goTo(Route.Monument, { id: monument.id })}
      onClose={onClose}
    />
  );
}
