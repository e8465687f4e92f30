import Castle from 'lucide-react-native/icons/castle';
import Flag from 'lucide-react-native/icons/flag';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Section } from '@/components/ui/Section';
import { Heading } from '@/components/ui/Words';
import { Badge } from '@/features/diary/components/MeaningBadges';
import { TallyCard, TallyRow } from '../components/TallyRow';
import { milestonesOf, unvisitedRegions } from '../services/milestones';
import { showPlacesLeft } from '../services/showPlacesLeft';
import type { Statistics } from '../types';

const GLYPHS = { places: Castle, notable: Star, regions: Flag };

interface MilestonesProps {
  statistics: Statistics;
  placeCount: number;
}

export function Milestones({ statistics, placeCount }: MilestonesProps): ReactElement {
  const { t } = useTranslation('statistics');
  const tracks = milestonesOf(statistics, placeCount);
  const kinds = {
    places: {},
    notable: { isNotable: true },
    regions: { regions: unvisitedRegions(statistics) },
  };
  const badges = tracks.flatMap(({ name, reached }) =>
    reached.map((count) => (
      <Badge key={name + count} glyph={GLYPHS[name]} text={t(`milestone.${name}`, { count })} />
    )),
  );
  return (
    <Section title={t('milestone.title')}>
      <TallyCard>
        {tracks.map(({ name, count, next }) => (
          <TallyRow
            key={name}
            name={t(`milestone.${name}`, { count: next ?? count })}
            figure={next ? t('milestone.left', { count: next - count }) : t('milestone.complete')}
            share={next ? count / next : 1}
            picture={
              <View className="h-10 w-10 items-center justify-center rounded-full bg-tint">
                <Icon glyph={GLYPHS[name]} color="deep" />
              </View>
            }
            onPress={next ? () => showPlacesLeft(kinds[name]) : undefined}
          />
        ))}
      </TallyCard>
      {badges.length > 0 && (
        <>
          <Heading aria-level={3} kind="label" tone="muted" className="pt-1">
            {t('milestone.reached')}
          </Heading>
          <View className="flex-row flex-wrap gap-2">{badges}</View>
        </>
      )}
    </Section>
  );
}
