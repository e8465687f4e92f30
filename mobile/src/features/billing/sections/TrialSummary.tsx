import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { FactRow } from '@/components/ui/FactRow';
import { Words } from '@/components/ui/Words';
import { usePremiumRecords } from '@/data/plan/usePremiumRecords';
import { useFormats } from '@/hooks/useFormats';
import { IconList } from '../components/IconList';

const KINDS = ['manualVisits', 'photos', 'lists'] as const;
const WOULD_LOCK = ['editing', 'planning', 'browsing'] as const;

/** What the user has made during the trial, and what would lock without Premium. */
export function TrialSummary(): ReactElement {
  const { t } = useTranslation('billing');
  const formats = useFormats();
  const records = usePremiumRecords();
  const made = KINDS.filter((kind) => records?.[kind]);
  return (
    <Card>
      {records && made.length > 0 && (
        <View className="gap-2 border-b border-line pb-3">
          <Words kind="strong">{t('trialSummary.made')}</Words>
          {made.map((kind) => (
            <FactRow key={kind} label={t(`trialSummary.${kind}`)} value={formats.number(records[kind])} />
          ))}
          <Words kind="meta" tone="muted">
            {t('trialSummary.kept')}
          </Words>
        </View>
      )}
      <Words kind="strong">{t('trialSummary.wouldLock')}</Words>
      <IconList
        label={t('trialSummary.wouldLock')}
        glyph={Lock}
        color="muted"
        items={WOULD_LOCK.map((part) => ({ title: t(`trialSummary.${part}`) }))}
      />
    </Card>
  );
}
