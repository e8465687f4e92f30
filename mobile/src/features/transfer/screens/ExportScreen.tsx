import Archive from 'lucide-react-native/icons/archive';
import BookOpen from 'lucide-react-native/icons/book-open';
import MapPin from 'lucide-react-native/icons/map-pin';
import Table from 'lucide-react-native/icons/table';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded } from '@/components/feedback/Loaded';
import { Notice } from '@/components/feedback/Notice';
import { Button } from '@/components/ui/Button';
import { LinkRow } from '@/components/ui/LinkRow';
import { Section } from '@/components/ui/Section';
import { Words } from '@/components/ui/Words';
import { Route } from '@/constants/routes';
import { useDiarySize } from '@/data/imports/useWholeDiary';
import { goTo } from '@/services/navigation/goTo';
import { CountsCard } from '../components/CountsCard';
import { WorkPage } from '../components/WorkPage';
import { useLongWork } from '../hooks/useLongWork';
import { countLists, countsAnything } from '../services/diaryCounts';
import { exporting } from '../services/onDemand';

const KINDS = [
  { kind: 'zip', glyph: Archive },
  { kind: 'csv', glyph: Table },
  { kind: 'gpx', glyph: MapPin },
] as const;

export function ExportScreen(): ReactElement {
  const { t } = useTranslation('transfer');
  const diary = useDiarySize();
  const work = useLongWork();
  return (
    <WorkPage title={t('export.title')} work={work} workLabel={t('export.working')}>
      <Loaded query={diary}>
        {({ visits, photos, lists }) => {
          const counts = { visits, photos, ...countLists(lists) };
          if (!countsAnything(counts))
            return (
              <Notice glyph={BookOpen} title={t('export.empty.title')} message={t('export.empty.message')}>
                <Button kind="secondary" label={t('import.title')} onPress={() => goTo(Route.Import)} />
              </Notice>
            );
          return (
            <>
              <Words tone="muted">{t('export.intro')}</Words>
              <CountsCard title={t('export.contents')} counts={counts} />
              <Section title={t('export.choose')}>
                {KINDS.map(({ kind, glyph }) => (
                  <LinkRow
                    key={kind}
                    glyph={glyph}
                    title={t(`export.${kind}.title`)}
                    detail={t(`export.${kind}.detail`)}
                    onPress={() => work.run((progress) => exporting().exportDiary(kind, progress))}
                  />
                ))}
              </Section>
            </>
          );
        }}
      </Loaded>
    </WorkPage>
  );
}
