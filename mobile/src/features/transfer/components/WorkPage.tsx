import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { Page } from '@/components/ui/Page';
import type { LongWork } from '../hooks/useLongWork';
import { WorkProblem } from './WorkProblem';
import { WorkProgress } from './WorkProgress';

interface WorkPageProps {
  title: string;
  work: LongWork;
  /** What the work is doing: "Reading…". */
  workLabel: string;
  footer?: ReactNode;
  onStartOver?: () => void;
  isBare?: boolean;
  children: ReactNode;
}

/** A page whose footer shows the progress of its work, and afterwards why it failed. */
export function WorkPage({ work, workLabel, footer, onStartOver, ...page }: WorkPageProps): ReactElement {
  const { t } = useTranslation('transfer');
  if (work.share !== undefined)
    return (
      <Page {...page} footer={<WorkProgress label={workLabel} share={work.share} onCancel={work.cancel} />} />
    );
  return (
    <Page
      {...page}
      actions={onStartOver && <IconButton glyph={X} label={t('startOver')} onPress={onStartOver} />}
      footer={
        work.error ? (
          <>
            <WorkProblem error={work.error} />
            {footer}
          </>
        ) : (
          footer
        )
      }
    />
  );
}
