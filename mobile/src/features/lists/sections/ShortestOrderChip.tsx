import { pathLengthM, shortestOrder } from '@castles/core/lists/shortestOrder';
import { LIST_LIMITS } from '@castles/core/models/list';
import Waypoints from 'lucide-react-native/icons/waypoints';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { CustomList } from '@/data/lists/useLists';
import { useFormats } from '@/hooks/useFormats';
import { usePosition } from '@/hooks/usePosition';
import { showToast } from '@/services/feedback/toasts';
import type { ListEditing } from '../hooks/useListEditing';
import { PremiumChip } from './PremiumChip';

export function ShortestOrderChip({
  list,
  apply,
}: {
  list: CustomList;
  apply: ListEditing['apply'];
}): ReactElement {
  const { id, monuments } = list;
  const { t } = useTranslation('lists');
  const formats = useFormats();
  const { fix } = usePosition();

  function shorten(): void {
    const max = LIST_LIMITS.placesOnRoute;
    if (monuments.length > max) return showToast(t('route.tooLong', { max }));
    const order = shortestOrder(monuments, fix);
    const savedM = pathLengthM(monuments) - pathLengthM(order);
    const placeIds = order.map((monument) => monument.id);
    apply(
      (lists) => lists.arrange(id, placeIds),
      () =>
        showToast(
          savedM < 1 ? t('route.alreadyShortest') : t('route.shortened', { saved: formats.distance(savedM) }),
        ),
    );
  }

  return (
    <PremiumChip intent={`shorten:${id}`} glyph={Waypoints} label={t('route.shorten')} onPress={shorten} />
  );
}
