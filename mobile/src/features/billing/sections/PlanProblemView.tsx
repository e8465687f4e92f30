import CirclePause from 'lucide-react-native/icons/circle-pause';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Hourglass from 'lucide-react-native/icons/hourglass';
import LogIn from 'lucide-react-native/icons/log-in';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/feedback/Banner';
import { Notice } from '@/components/feedback/Notice';
import { Button } from '@/components/ui/Button';
import type { Glyph } from '@/components/ui/Icon';
import { usePlan } from '../hooks/usePlan';
import { stopAwaitingApproval, useRemedy } from '../hooks/usePurchases';
import type { PlanProblem } from '../types';

const GLYPHS: Record<PlanProblem, Glyph> = {
  unconfirmed: CloudOff,
  signedOut: LogIn,
  unsent: ShieldCheck,
  pending: Hourglass,
  grace: CreditCard,
  onHold: CreditCard,
  paused: CirclePause,
};

/** A problem and its remedy, filling a page or beside other content. It never asks for a purchase. */
export function PlanProblemView({
  problem,
  fillsPage,
}: {
  problem: PlanProblem;
  fillsPage?: boolean;
}): ReactElement {
  const { t } = useTranslation('billing');
  const { run, isBusy, feedback } = useRemedy(problem);
  const isUnknownToServer = usePlan().subscription?.state !== problem;
  const shown = { glyph: GLYPHS[problem], message: t(`problem.${problem}.line`) };
  const remedy = (
    <>
      <Button
        kind={fillsPage ? 'primary' : 'secondary'}
        label={t(`problem.${problem}.action`)}
        isBusy={isBusy}
        onPress={run}
      />
      {problem === 'pending' && isUnknownToServer && (
        <Button kind="plain" label={t('problem.pending.giveUp')} onPress={stopAwaitingApproval} />
      )}
      {feedback && <Banner {...feedback} />}
    </>
  );
  return fillsPage ? (
    <Notice title={t(`problem.${problem}.title`)} {...shown}>
      {remedy}
    </Notice>
  ) : (
    <Banner kind="warning" {...shown}>
      {remedy}
    </Banner>
  );
}
