import type { MonumentDetail } from '@castles/core/api/monument';
import Globe from 'lucide-react-native/icons/globe';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { CreditLine } from '@/components/ui/CreditLine';
import { FactRow } from '@/components/ui/FactRow';
import { LinkRow } from '@/components/ui/LinkRow';
import { Words } from '@/components/ui/Words';
import { openWebLink } from '@/services/links/openLink';
import { OpeningHoursRows } from '@/features/openingHours/components/OpeningHoursRows';

const hostOf = (url: string): string => url.replace(/^https?:\/\/(www\.)?|\/$/gi, '');

export function PracticalFacts({ detail: { monument, credits } }: { detail: MonumentDetail }): ReactElement {
  const { t } = useTranslation('monument');
  const { openingHours, admission, website } = monument;
  return (
    <>
      {openingHours && credits.openingHours ? (
        <Card>
          <Words kind="strong">{t('practical.openingHours')}</Words>
          <OpeningHoursRows text={openingHours} />
          <CreditLine credit={credits.openingHours} />
        </Card>
      ) : null}
      {admission && credits.admission ? (
        <Card>
          <FactRow
            label={t('practical.admission')}
            value={admission === 'yes' || admission === 'no' ? t(`practical.fee.${admission}`) : admission}
          />
          <CreditLine credit={credits.admission} />
        </Card>
      ) : null}
      {website && credits.website ? (
        <>
          <LinkRow
            glyph={Globe}
            title={t('practical.website')}
            detail={hostOf(website)}
            onPress={() => openWebLink(website)}
          />
          <CreditLine credit={credits.website} />
        </>
      ) : null}
      {openingHours || admission ? (
        <Words kind="meta" tone="muted">
          {t('practical.mayChange')}
        </Words>
      ) : null}
    </>
  );
}
