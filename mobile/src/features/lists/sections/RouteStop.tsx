import type { Monument } from '@castles/core/models/monument';
import { ARRIVALS, bestArrivals } from '@castles/core/wayfinding';
import Bus from 'lucide-react-native/icons/bus-front';
import Castle from 'lucide-react-native/icons/castle';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Parking from 'lucide-react-native/icons/square-parking';
import Train from 'lucide-react-native/icons/train-front';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { MonumentSymbol } from '@/components/ui/MonumentSymbol';
import { Tappable } from '@/components/ui/Tappable';
import { Words } from '@/components/ui/Words';
import { Route } from '@/constants/routes';
import { useMonumentDetail } from '@/data/details/useMonumentDetail';
import { usePlaceActions } from '@/features/gettingThere/hooks/usePlaceActions';
import { useToday } from '@/data/visits/diary/useToday';
import { useMonumentWords } from '@/hooks/useMonumentWords';
import { goTo } from '@/services/navigation/goTo';

const GLYPHS = { parking: Parking, stop: Bus, station: Train, monument: Castle };

interface RouteStopProps {
  monument: Monument;
  number: number;
  isVisited: boolean;
  isSelected: boolean;
}

/** One place of a route, which the maps app can open at its car park, its stop, its station or its gate. */
export const RouteStop = memo(function RouteStop({
  monument,
  number,
  isVisited,
  isSelected,
}: RouteStopProps) {
  const { id, name } = monument;
  const { t } = useTranslation('lists');
  const words = useMonumentWords();
  const { openInMaps } = usePlaceActions();
  const targets = { ...bestArrivals(useMonumentDetail(id).data?.pois ?? [], useToday()), monument };
  const title = `${number}. ${name}`;
  return (
    <Card isSelected={isSelected}>
      <Tappable
        role="button"
        aria-label={`${number}. ${words.introduction(monument)}, ${words.symbol(monument, isVisited)}`}
        onPress={() => goTo(Route.Monument, { id })}
        className="min-h-11 flex-row items-center gap-3 active:opacity-60"
      >
        <MonumentSymbol monument={monument} isVisited={isVisited} />
        <View className="flex-1">
          <Words kind="heading">{title}</Words>
          <Words kind="meta" tone="muted">
            {words.summary(monument)}
          </Words>
        </View>
        <Icon glyph={ChevronRight} size={18} color="muted" />
      </Tappable>
      <ChipRow>
        {([...ARRIVALS, 'monument'] as const).map((kind) => {
          const [target, place] = [targets[kind], t(`route.${kind}`)];
          return (
            target && (
              <Chip
                key={kind}
                glyph={GLYPHS[kind]}
                label={place}
                spokenLabel={t('route.openAt', { place, name })}
                onPress={() => openInMaps(target, target.name || `${place}: ${name}`)}
              />
            )
          );
        })}
      </ChipRow>
    </Card>
  );
});
