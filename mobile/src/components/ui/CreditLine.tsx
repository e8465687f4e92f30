import type { Credit } from '@castles/core/models/credit';
import type { ReactElement } from 'react';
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

/** Author, source and licence, linked where the credit has addresses. */
export function CreditLine({ credit }: { credit: Credit }): ReactElement {
  return (
    <Words kind="meta" tone="muted">
      {credit.author + DOT}
      <CreditPart text={credit.source} url={credit.sourceUrl} />
      {DOT}
      <CreditPart text={credit.licence} url={credit.licenceUrl} />
    </Words>
  );
}
