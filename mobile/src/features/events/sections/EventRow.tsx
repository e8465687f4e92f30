import type { MonumentEvent } from '@castles/core/models/event';
import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { CreditLine } from '@/components/ui/CreditLine';
import { Words } from '@/components/ui/Words';
import { Route } from '@/constants/routes';
import { useFormats } from '@/hooks/useFormats';
import { goTo } from '@/services/navigation/goTo';
import { useAccess } from '@/data/plan/useAccess';
import { useCatalogue } from '@/data/catalogue/useCatalogue';
import { describeEventTime } from '../services/eventTime';

export function EventRow({ event }: { event: MonumentEvent }): ReactElement {
  const { id, title, monumentId, author, source, licence } = event;
  const { unlock } = useAccess();
  const monument = useCatalogue().byId(monumentId);
  return (
    <Card onPress={() => unlock('eventCalendar', () => goTo(Route.Event, { id }))}>
      <Words kind="label" tone="deep">
        {describeEventTime(event, useFormats())}
      </Words>
      <Words kind="heading">{title}</Words>
      {monument && <Words>{monument.name}</Words>}
      {/* Without its links, which a button may not hold. */}
      <CreditLine credit={{ author, source, licence }} />
    </Card>
  );
}
