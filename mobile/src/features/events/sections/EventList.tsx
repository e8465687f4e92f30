import type { MonumentEvent } from '@castles/core/models/event';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList } from '@/components/ui/PagedList';
import { useCatalogue } from '@/data/catalogue/useCatalogue';
import { useSteadyPosition } from '@/features/catalogue/hooks/useSteadyPosition';
import { EventRow } from '../components/EventRow';
import { useEventOpening } from '../hooks/useEventOpening';

type EventListProps = Omit<ComponentProps<typeof PagedList<MonumentEvent>>, 'row' | 'moreLabel'>;

/** Events with their monuments, and the distances where location is allowed already. */
export function EventList(props: EventListProps): ReactElement {
  const { t } = useTranslation('events');
  const catalogue = useCatalogue();
  const { origin } = useSteadyPosition();
  const open = useEventOpening();
  return (
    <PagedList
      {...props}
      moreLabel={t('showMore')}
      row={(event) => (
        <EventRow event={event} monument={catalogue.byId(event.monumentId)} origin={origin} onOpen={open} />
      )}
    />
  );
}
