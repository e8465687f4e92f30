import { distanceM } from '@castles/core/geo';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded } from '@/components/feedback/Loaded';
import { Card } from '@/components/ui/Card';
import { CreditLine } from '@/components/ui/CreditLine';
import { FactRow } from '@/components/ui/FactRow';
import { MonumentRow } from '@/components/ui/MonumentRow';
import { Page } from '@/components/ui/Page';
import { Heading, Words } from '@/components/ui/Words';
import { Route } from '@/constants/routes';
import { useFormats } from '@/hooks/useFormats';
import type { ScreenProps } from '@/navigation/screenSpec';
import { goTo } from '@/services/navigation/goTo';
import { PremiumOnly } from '@/features/billing/sections/PremiumOnly';
import { useSteadyPosition } from '@/features/catalogue/hooks/useSteadyPosition';
import { useCatalogue } from '@/data/catalogue/useCatalogue';
import { useVisited } from '@/data/visits/diary/useVisited';
import { useEvent } from '../hooks/useEvents';
import { describeEventTime } from '../services/eventTime';

function EventFacts({ id }: { id: string }): ReactElement {
  const { t } = useTranslation('events');
  const formats = useFormats();
  const visited = useVisited();
  const { origin } = useSteadyPosition();
  const query = useEvent(id);
  const monument = useCatalogue().byId(query.data?.monumentId ?? '');
  return (
    <Loaded query={query}>
      {(event) => (
        <>
          <Heading kind="title">{event.title}</Heading>
          <Card>
            <FactRow label={t('when')} value={describeEventTime(event, formats)} />
            {monument && origin && (
              <FactRow label={t('distance')} value={formats.distance(distanceM(origin, monument))} />
            )}
          </Card>
          {monument && (
            <MonumentRow
              monument={monument}
              isVisited={visited.has(monument.id)}
              onPress={() => goTo(Route.Monument, { id: monument.id })}
            />
          )}
          {event.description ? <Words selectable>{event.description}</Words> : null}
          <CreditLine credit={event} />
        </>
      )}
    </Loaded>
  );
}

export function EventScreen({ route }: ScreenProps<'Event'>): ReactElement {
  const { t } = useTranslation('events');
  return (
    <Page title={t('event')}>
      <PremiumOnly feature="eventCalendar">
        <EventFacts id={route.params.id} />
      </PremiumOnly>
    </Page>
  );
}
