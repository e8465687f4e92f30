import { FileProblem } from '@castles/core/transfer/fileProblem';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/feedback/Banner';
import { FailureBanner } from '@/components/feedback/Failure';

const MOST_QUOTED_CHARACTERS = 60;

/** Names the file, the row and the cause. */
export function WorkProblem({ error }: { error: unknown }): ReactElement {
  const { t } = useTranslation('transfer');
  if (!(error instanceof FileProblem)) return <FailureBanner error={error} />;
  const { file, row, limit, value } = error.details;
  const cause = t(`problem.${error.kind}`, { row, limit, value: value?.slice(0, MOST_QUOTED_CHARACTERS) });
  const message = [file && `${file}:`, cause, t('nothingChanged')].filter(Boolean).join(' ');
  return <Banner kind="error" glyph={CircleAlert} message={message} />;
}
