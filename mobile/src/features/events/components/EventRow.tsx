import { distanceM, type Position } from '@castles/core/geo';
import type { MonumentEvent } from '@castles/core/models/event';
import type { Monument } from '@castles/core/models/monument';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { CreditLine } from '@/components/ui/CreditLine';
import { Words } from '@/components/ui/Words';
import { useFormats } from '@/hooks/useFormats';
import { describeEventTime } from '../services/eventTime';

interface EventRowProps {
  event: MonumentEvent;
  monument?: Monument;
  /** Where the user is. */
  origin?: Position;
  onOpen: (id: string) => void;
}

export function EventRow({ event, monument, origin, onOpen }: EventRowProps): ReactElement {
  const { id, title, author, source, licence } = event;
  const formats = useFormats();
  return (
    <Card onPress={() => onOpen(id)}>
      <Words kind="label" tone="deep">
        {describeEventTime(event, formats)}
      </Words>
      <Words kind="heading">{title}</Words>
      {monument && (
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <Words className="max-w-full">{monument.name}</Words>
          {origin && <Words tone="muted">{formats.distance(distanceM(origin, monument))}</Words>}
        </View>
      )}
      {/* Without its links, which a button may not hold. */}
      <CreditLine credit={{ author, source, licence }} />
    </Card>
  );
}
