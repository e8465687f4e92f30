import type { Credit } from '@castles/core/models/credit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { openWebLink } from '@/services/links/openLink';
import { Words } from './Words';

const DOT = ' · ';

function CreditPart({ text, url }: { text: string; url?: string | null }): ReactElement {
  const link = url ? { role: 'link' as const, className: 'underline', onPress: () => openWebLink(url) } : {};
  return (
    <Words kind="meta" tone="muted" {...link}>
      {text}
    </Words>
  );
}

/** Author, source and licence, linked where the credit has addresses. Bare facts have no licence. */
export function CreditLine({ credit }: { credit: Credit }): ReactElement {
  const { t } = useTranslation();
  const { author, licence } = credit;
  return (
    <Words kind="meta" tone="muted">
      {(licence ? author : t('factsFrom', { author })) + DOT}
      <CreditPart text={credit.source} url={credit.sourceUrl} />
      {licence ? (
        <>
          {DOT}
          <CreditPart text={licence} url={credit.licenceUrl} />
        </>
      ) : null}
    </Words>
  );
}
