import { placeIdOf } from '@castles/core/catalogue';
import { FAVOURITES_ID } from '@castles/core/models/list';
import { useMutation } from '@tanstack/react-query';
import { useCatalogue } from '@/data/catalogue/useCatalogue';
import { listChanges } from './changeLists.service';
import { useListMonuments } from './useLists';

interface Favourite {
  isFavourite: boolean;
  toggle: () => void;
  /** Why the last toggle was not saved. */
  error: Error | null;
}

export function useFavourite(monumentId: string): Favourite {
  const placeId = placeIdOf(useCatalogue(), monumentId);
  const isFavourite = useListMonuments(FAVOURITES_ID)?.some(({ id }) => id === placeId) ?? false;
  const { mutate, error } = useMutation({
    mutationFn: (isHeld: boolean) => listChanges.setHolds(FAVOURITES_ID, placeId, isHeld),
  });
  return { isFavourite, toggle: () => mutate(!isFavourite), error };
}
