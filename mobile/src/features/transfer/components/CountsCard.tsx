import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { FactRow } from '@/components/ui/FactRow';
import { Heading } from '@/components/ui/Words';
import { useFormats } from '@/hooks/useFormats';
import type { DiaryCounts } from '../services/diaryCounts';

const KINDS = ['visits', 'manualVisits', 'photos', 'favourites', 'lists'] as const;

interface CountsCardProps {
  title: string;
  counts: DiaryCounts;
  children?: ReactNode;
}

/** Shows the counts that are not zero, and nothing if all are. */
export function CountsCard({ title, counts, children }: CountsCardProps): ReactElement | null {
  const { t } = useTranslation('transfer');
  const formats = useFormats();
  const kinds = KINDS.filter((kind) => counts[kind]);
  if (kinds.length === 0) return null;
  return (
    <View role="group" aria-label={title}>
      <Card>
        <Heading>{title}</Heading>
        {kinds.map((kind) => (
          <FactRow key={kind} label={t(`counted.${kind}`)} value={formats.number(counts[kind] ?? 0)} />
        ))}
        {children}
      </Card>
    </View>
  );
}
