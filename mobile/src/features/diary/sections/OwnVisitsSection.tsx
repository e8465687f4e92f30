import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Section';
import { VisitRow } from '../components/VisitRow';
import { useIsGuest } from '@/data/session/useIsGuest';
import { useOwnVisits } from '@/data/visits/diary/useOwnVisits';
import { openVisit } from '../services/openVisit';

/** The user's visits to a monument. It shows nothing before the first. */
export function OwnVisitsSection({ monumentId }: { monumentId: string }): ReactNode {
  const { t } = useTranslation('diary');
  const { count, latest, showMore } = useOwnVisits(monumentId);
  const isGuest = useIsGuest();
  if (latest.length === 0) return null;
  return (
    <Section title={t('ownVisits')}>
      {latest.map((visit) => (
        <VisitRow key={visit.id} visit={visit} isOnMonument isGuest={isGuest} onOpen={openVisit} />
      ))}
      {count > latest.length && (
        <Button kind="plain" label={t('showEarlier', { left: count - latest.length })} onPress={showMore} />
      )}
    </Section>
  );
}
