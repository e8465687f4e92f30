import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useOpenQuestion } from '@/services/feedback/dialogs';
import { useToast } from '@/services/feedback/toasts';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Words } from '@/components/ui/Words';

function QuestionSheet(): ReactElement | null {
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
      <Button kind="plain" label={question.cancelLabel ?? t('cancel')} onPress={decline} />
    </Sheet>
  );
}

/** Back and Close stay in sight. */
const BELOW_TITLE_BAR = 64;

function Toast(): ReactElement | null {
  const message = useToast((state) => state.message);
  const { top } = useSafeAreaInsets();
  if (!message) return null;
  return (
    <View
      pointerEvents="none"
      className="absolute inset-x-4 rounded-card bg-ink p-3"
      style={{ top: top + BELOW_TITLE_BAR }}
    >
      <Words role="status" tone="ground">
        {message}
      </Words>
    </View>
  );
}

/** The open question and toast. iOS shows a dialog only from the screen on top, so that screen renders this. */
export function Overlays(): ReactElement {
  return (
    <>
      <Toast />
      <QuestionSheet />
    </>
  );
}
