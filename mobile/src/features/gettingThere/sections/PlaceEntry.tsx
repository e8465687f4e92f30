import type { ReactElement } from 'react';
import { ReportMistake } from '@/features/mistakes/sections/ReportMistake';
import { PlaceCard, type PlaceCardProps } from '../components/PlaceCard';

/** A place's card, with the way to report what is wrong with it. */
export function PlaceEntry(card: PlaceCardProps): ReactElement {
  return (
    <PlaceCard {...card}>
      <ReportMistake monumentId={card.poi.monumentId} poi={card.poi} />
    </PlaceCard>
  );
}
