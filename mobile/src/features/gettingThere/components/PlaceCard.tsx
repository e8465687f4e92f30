import type { Poi } from '@castles/core/models/poi';
import Copy from 'lucide-react-native/icons/copy';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FactRow } from '@/components/ui/FactRow';
import { IconButton } from '@/components/ui/IconButton';
import { PlaceSymbol } from '@/components/ui/PlaceSymbol';
import { Tappable } from '@/components/ui/Tappable';
import { Words } from '@/components/ui/Words';
import { OpeningHoursRows } from '@/features/openingHours/components/OpeningHoursRows';
import type { PlaceWords } from '../hooks/usePlaceWords';
import { symbolOf } from '../services/placeSymbol';
import { Credits } from './Credits';

export interface PlaceCardProps {
  poi: Poi;
  words: PlaceWords;
  /** Says why it leads the section. */
  caption?: string;
  isSelected: boolean;
  isOpen: boolean;
  /** Ends an open card. */
  children?: ReactNode;
  onSelect: () => void;
  onOpenInMaps: () => void;
  onCopy: () => void;
}

export function PlaceCard(props: PlaceCardProps): ReactElement {
  const { poi, words, caption, isSelected, isOpen, children, onSelect, onOpenInMaps, onCopy } = props;
  const { t } = useTranslation('gettingThere');
  const { name } = words;
  // The caption of a station already says all that its summary would.
  const hasSummary = !isOpen && !(caption && symbolOf(poi) === 'station' && poi.modes?.length === 1);
  return (
    <Card isSelected={isSelected}>
      <View className="flex-row items-center gap-1">
        <Tappable
          role="button"
          aria-expanded={isOpen}
          onPress={onSelect}
          className="min-h-11 flex-1 flex-row items-center gap-3 active:opacity-60"
        >
          <PlaceSymbol kind={symbolOf(poi)} isSelected={isSelected} />
          <View className="flex-1">
            {caption ? (
              <Words kind="label" tone="deep">
                {caption}
              </Words>
            ) : null}
            <Words kind="strong">{name}</Words>
            <Words kind="meta" tone="muted">
              {words.way}
            </Words>
            {hasSummary && words.summary ? <Words kind="meta">{words.summary}</Words> : null}
            {words.warning ? (
              <Words kind="label" tone="warning">
                {words.warning}
              </Words>
            ) : null}
            {words.fromUser ? (
              <Words kind="label" tone="success">
                {words.fromUser}
              </Words>
            ) : null}
          </View>
        </Tappable>
        {!isOpen && (
          <IconButton
            glyph={Navigation}
            color="primary"
            label={t('openPlaceInMaps', { name })}
            onPress={onOpenInMaps}
          />
        )}
      </View>
      {isOpen && (
        <>
          {words.facts.map((fact) => (
            <FactRow key={fact.label} {...fact} />
          ))}
          {poi.openingHours ? <OpeningHoursRows text={poi.openingHours} /> : null}
          <View className="flex-row items-center gap-2 pt-1">
            <Button
              kind="tinted"
              glyph={Navigation}
              label={t('openInMaps')}
              spokenLabel={t('openPlaceInMaps', { name })}
              onPress={onOpenInMaps}
              className="flex-1"
            />
            <IconButton isFramed glyph={Copy} label={t('copyCoordinates', { name })} onPress={onCopy} />
          </View>
          <Credits credits={poi.credits} />
          {children}
        </>
      )}
    </Card>
  );
}
