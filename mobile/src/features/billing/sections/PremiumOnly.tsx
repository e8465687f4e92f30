import { type PremiumCapability } from '@castles/core/access';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/feedback/Notice';
import { Button } from '@/components/ui/Button';
import { PITCH_GLYPHS } from '../components/pitches';
import { useAccess } from '@/data/plan/useAccess';
import { usePlan } from '../hooks/usePlan';
import { PlanProblemView } from './PlanProblemView';

function Teaser({ feature }: { feature: PremiumCapability }): ReactElement {
  const { t } = useTranslation('billing');
  const { unlock } = useAccess();
  const { problem } = usePlan();
  if (problem) return <PlanProblemView fillsPage problem={problem} />;
  return (
    <Notice
      glyph={PITCH_GLYPHS[feature]}
      title={t(`pitch.${feature}.title`)}
      message={t(`pitch.${feature}.line`)}
    >
      <Button label={t('seePremium')} onPress={() => unlock(feature)} />
    </Notice>
  );
}

/** Its children for a subscriber; for anyone else, what the feature is and the way to the Paywall. */
export function PremiumOnly({
  feature,
  children,
}: {
  feature: PremiumCapability;
  children: ReactNode;
}): ReactNode {
  return useAccess().may(feature) ? children : <Teaser feature={feature} />;
}
