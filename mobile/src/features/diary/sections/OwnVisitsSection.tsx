import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Section';
import { useCatalogue } from '@/data/catalogue/useCatalogue';
import { useOwnVisits } from '@/data/visits/diary/useOwnVisits';
import { VisitRow } from './VisitRow';

interface OwnVisitsSectionProps {
  monumentId: string;
  /** The visit on whose page it stands. */
  besidesId?: string;
}

/** The user's visits to a monument. It shows nothing before the first. */
export function OwnVisitsSection({ monumentId, besidesId }: OwnVisitsSectionProps): ReactNode {
  const { t } = useTranslation('diary');
  const monument = useCatalogue().byId(monumentId);
  const { count, latest, showMore } = useOwnVisits(monumentId);
  const shown = latest.filter(({ id }) => id !== besidesId);
  if (shown.length === 0) return null;
  return (
    <Section title={t(besidesId ? 'otherVisits' : 'ownVisits')}>
      <View>
        {shown.map((visit, index) => (
          <VisitRow
            key={visit.id}
            visit={visit}
            monument={monument}
            isTitledByDate
            isFirst={index === 0}
            isLast={index === shown.length - 1}
          />
        ))}
      </View>
      {count > latest.length && (
        <Button kind="plain" label={t('showEarlier', { left: count - latest.length })} onPress={showMore} />
      )}
    </Section>
  );
}
