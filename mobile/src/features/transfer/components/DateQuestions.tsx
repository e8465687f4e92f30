import { type Finding, hasDateProblem, isBadDate } from '@castles/core/transfer/finding';
import { type DayOrder, readWrittenDate } from '@castles/core/transfer/writtenDate';
import Calendar from 'lucide-react-native/icons/calendar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/feedback/Banner';
import { Button } from '@/components/ui/Button';
import { useFormats } from '@/hooks/useFormats';

const ORDERS: readonly DayOrder[] = ['dayFirst', 'monthFirst'];
const FILES_ASKED_AT_ONCE = 3;

interface DateQuestionsProps {
  findings: readonly Finding[];
  onChooseOrder: (order: DayOrder) => void;
  onDateFile: (file: string) => void;
}

/** What one answer settles for many rows: the order of day and month, and the date of a file that has none. */
export function DateQuestions({ findings, onChooseOrder, onDateFile }: DateQuestionsProps): ReactElement {
  const { t } = useTranslation('transfer');
  const formats = useFormats();
  const unclear = findings
    .map(({ date }) => date)
    .filter(isBadDate)
    .find(({ problem }) => problem === 'ambiguous')?.written;
  const undated = findings.filter((finding) => hasDateProblem(finding, 'missing'));
  const files = [...new Set(undated.map(({ file }) => file))].slice(0, FILES_ASKED_AT_ONCE);

  function labelOf(written: string, order: DayOrder): string {
    const date = readWrittenDate(written, new Date(), order);
    return typeof date === 'string' ? t(`date.${order}`) : `${t(`date.${order}`)}: ${formats.visitDay(date)}`;
  }

  return (
    <>
      {unclear && (
        <Banner kind="warning" glyph={Calendar} message={t('date.whichOrder', { written: unclear })}>
          {ORDERS.map((order) => (
            <Button
              key={order}
              kind="secondary"
              label={labelOf(unclear, order)}
              onPress={() => onChooseOrder(order)}
            />
          ))}
        </Banner>
      )}
      {files.map((file) => {
        const own = undated.filter((finding) => finding.file === file);
        const isTrack = file !== '' && own[0]?.row === undefined;
        if (!isTrack && own.length === 1) return null;
        const message = isTrack
          ? t('date.trackHasNone', { file })
          : t('date.rowsHaveNone', { rows: own.length });
        return (
          <Banner key={file} kind="warning" glyph={Calendar} message={message}>
            <Button
              kind="secondary"
              label={t(isTrack ? 'date.setDay' : 'date.setAll')}
              onPress={() => onDateFile(file)}
            />
          </Banner>
        );
      })}
    </>
  );
}
