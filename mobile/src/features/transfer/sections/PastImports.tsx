import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Words } from '@/components/ui/Words';
import { usePastImports } from '@/data/imports/usePastImports';
import { useFormats } from '@/hooks/useFormats';
import { UndoButton } from './UndoButton';

export function PastImports(): ReactElement | null {
  const { t } = useTranslation(['transfer', 'common']);
  const formats = useFormats();
  const imports = usePastImports();
  if (imports.length === 0) return null;
  return (
    <Section title={t('undo.title')}>
      {imports.map(({ id, source, madeAt, visitCount, photoCount }) => (
        <Card key={id}>
          <View>
            <Words kind="strong">{source}</Words>
            <Words kind="meta" tone="muted">
              {[
                visitCount && t('common:visits', { count: visitCount }),
                photoCount && t('photos', { count: photoCount }),
                formats.dateTime(madeAt),
              ]
                .filter(Boolean)
                .join(' · ')}
            </Words>
          </View>
          <UndoButton importId={id} source={source} />
        </Card>
      ))}
    </Section>
  );
}
