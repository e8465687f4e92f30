import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenQuestion } from '@/services/feedback/dialogs';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Words } from '@/components/ui/Words';

/** The open question. iOS shows a dialog only from the screen on top, so that screen renders this. */
export function QuestionSheet(): ReactElement | null {
  const { t } = useTranslation();
  const question = useOpenQuestion((state) => state.open);
  if (!question) return null;
  const decline = (): void => question.answer(false);
  return (
    <Sheet title={question.title} onClose={decline}>
      {question.message ? <Words tone="muted">{question.message}</Words> : null}
      <Button
        kind={question.isDestructive ? 'danger' : 'primary'}
        label={question.confirmLabel}
        onPress={() => question.answer(true)}
      />
      {question.cancelLabel !== null && (
        <Button kind="plain" label={question.cancelLabel ?? t('cancel')} onPress={decline} />
      )}
    </Sheet>
  );
}
