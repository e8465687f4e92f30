import type { MonumentDetail } from '@castles/core/api/monument';
import { LANGUAGES } from '@castles/core/models/primitives';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { FactRow } from '@/components/ui/FactRow';
import { LinkRow } from '@/components/ui/LinkRow';
import { Credits } from '@/features/gettingThere/components/Credits';
import { useFormats } from '@/hooks/useFormats';
import { openWebLink } from '@/services/links/openLink';

export function BackgroundFacts({ detail }: { detail: MonumentDetail }): ReactElement {
  const { t } = useTranslation('monument');
  const formats = useFormats();
  const { founded, firstMention, visitors, articles } = detail.background;
  const { access } = detail.monument;
  const rows = [
    founded && {
      label: t('about.founded'),
      value: t(`about.foundedIn.${founded.precision}`, {
        value: founded.value,
        decadeEnd: founded.value + 9,
      }),
    },
    firstMention && { label: t('about.firstMention'), value: String(firstMention) },
    visitors && {
      label: t('about.visitors', { year: visitors.year }),
      value: formats.number(visitors.count),
    },
    access && { label: t('practical.access'), value: t(`practical.accessKind.${access}`) },
  ].flatMap((row) => row || []);
  const language = [formats.language, ...LANGUAGES].find((each) => articles?.[each]);
  const article = language && articles?.[language];
  return (
    <>
      {rows.length > 0 && (
        <Card>
          {rows.map((row) => (
            <FactRow key={row.label} {...row} />
          ))}
        </Card>
      )}
      {article ? (
        <LinkRow
          glyph={BookOpen}
          title={t('about.article')}
          detail={language === formats.language ? undefined : t(`about.articleIn.${language}`)}
          onPress={() => openWebLink(article)}
        />
      ) : null}
      <Credits credits={detail.backgroundCredits} />
    </>
  );
}
