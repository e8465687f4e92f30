import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Loaded } from '@/components/feedback/Loaded';
import { Card } from '@/components/ui/Card';
import { Sheet } from '@/components/ui/Sheet';
import { Words } from '@/components/ui/Words';
import { useYearTallies } from '@/data/visits/diary/useCollection';

interface YearSheetProps {
  chosen: number | undefined;
  onChoose: (year: number) => void;
  onClose: () => void;
}

/** The years that have visits. */
export function YearSheet({ chosen, onChoose, onClose }: YearSheetProps): ReactElement {
  const { t } = useTranslation(['diary', 'common']);
  return (
    <Sheet title={t('year.jump')} onClose={onClose}>
      <Loaded query={useYearTallies()} place="section">
        {(years) => (
          <View className="flex-row flex-wrap gap-2">
            {years.map(({ year, visits }) => (
              <Card
                key={year}
                isSelected={year === chosen}
                spokenLabel={`${year}, ${t('common:visits', { count: visits })}`}
                onPress={() => onChoose(year)}
                className="min-w-[30%] max-w-full grow"
              >
                <View>
                  <Words kind="heading">{year}</Words>
                  <Words kind="meta" tone="muted">
                    {t('common:visits', { count: visits })}
                  </Words>
                </View>
              </Card>
            ))}
          </View>
        )}
      </Loaded>
    </Sheet>
  );
}
