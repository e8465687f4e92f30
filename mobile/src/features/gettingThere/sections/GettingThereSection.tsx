import type { MonumentDetail } from '@castles/core/api/monument';
import { POI_KINDS } from '@castles/core/models/poi';
import { bestOf } from '@castles/core/wayfinding';
import Maximize from 'lucide-react-native/icons/maximize-2';
import Navigation from 'lucide-react-native/icons/navigation';
import Signpost from 'lucide-react-native/icons/signpost';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { LinkRow } from '@/components/ui/LinkRow';
import { Section } from '@/components/ui/Section';
import { Heading, Words } from '@/components/ui/Words';
import { Route } from '@/constants/routes';
import { goTo } from '@/services/navigation/goTo';
import { useAccess } from '@/data/plan/useAccess';
import { PinMap } from '@/features/map/components/PinMap';
import { NothingFound } from './NothingFound';
import { PlaceCard } from '../components/PlaceCard';
import { PlaceCredits } from '../components/PlaceCredits';
import { usePlaceActions } from '../hooks/usePlaceActions';
import { usePlaces } from '../hooks/usePlaces';

interface SectionProps {
  detail: MonumentDetail;
}

const LEADING_KINDS = ['parking', 'stop'] as const;

function Teaser({ detail, onPress }: SectionProps & { onPress: () => void }): ReactElement | null {
  const { t } = useTranslation('gettingThere');
  const counts = detail.available.pois;
  const [first, second] = POI_KINDS.filter((kind) => counts[kind] > 0).map((kind) =>
    t(`teaser.${kind}`, { count: counts[kind] }),
  );
  if (!first) return null;
  const title = second ? t('teaser.two', { first, second }) : t('teaser.one', { first });
  return (
    <Section title={t('title')}>
      <LinkRow isLocked glyph={Signpost} title={title} detail={t('teaser.detail')} onPress={onPress} />
    </Section>
  );
}

function Places({ detail }: SectionProps): ReactElement {
  const { t } = useTranslation('gettingThere');
  const { monument, pois, surveyed } = detail;
  const { selectedId, mapProps, cardProps } = usePlaces(detail);
  const { openInMaps } = usePlaceActions();
  const leaders = LEADING_KINDS.map((kind) => ({ kind, poi: bestOf(pois, kind) }));
  // This map cannot be moved, so a pin outside its frame would at best peep in at the edge.
  const framedPins = mapProps.pins.filter((pin) => mapProps.fitTo.some(({ id }) => id === pin.id));
  const others = pois.filter((poi) => !leaders.some((leader) => leader.poi === poi));

  return (
    <Section title={t('title')}>
      {leaders.map(({ kind, poi }) =>
        poi ? (
          <PlaceCard key={kind} {...cardProps(poi)} caption={t(`best.${kind}`)} />
        ) : (
          <NothingFound key={kind} kind={kind} surveyed={surveyed} />
        ),
      )}
      {pois.length > 0 && (
        <View className="h-56 overflow-hidden rounded-card border border-line">
          <PinMap {...mapProps} pins={framedPins} isInteractive={false} />
          <View className="absolute right-2 top-2">
            <IconButton
              isFramed
              glyph={Maximize}
              label={t('fullScreen')}
              onPress={() =>
                goTo(Route.Surroundings, { id: monument.id, ...(selectedId && { place: selectedId }) })
              }
            />
          </View>
        </View>
      )}
      {others.flatMap((poi, at) => [
        poi.kind !== others[at - 1]?.kind && (
          <Heading key={poi.kind} aria-level={3} kind="label" tone="muted" className="pt-1">
            {t(`other.${poi.kind}`)}
          </Heading>
        ),
        <PlaceCard key={poi.id} {...cardProps(poi)} />,
      ])}
      {!pois.some(({ kind }) => kind === 'parking') && (
        <Button
          kind="secondary"
          glyph={Navigation}
          label={t('openMonumentInMaps')}
          onPress={() => openInMaps(monument, monument.name)}
        />
      )}
      {pois.length > 0 && (
        <Words kind="meta" tone="muted">
          {t('straightLine')}
        </Words>
      )}
      {others.length > 0 && <PlaceCredits pois={others} />}
    </Section>
  );
}

/** Where to leave the car or get off the bus; without Premium, how many such places we know. */
export function GettingThereSection({ detail }: SectionProps): ReactElement | null {
  const { may, unlock } = useAccess();
  if (!may('gettingThere')) return <Teaser detail={detail} onPress={() => unlock('gettingThere')} />;
  return detail.isComplete ? <Places detail={detail} /> : null;
}
