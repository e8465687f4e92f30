import { create } from 'zustand';

export interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  /** Null leaves the second button out, for news that needs no choice. */
  cancelLabel?: string | null;
  isDestructive?: boolean;
}

export const useOpenQuestion = create<{ open: (Question & { answer(isYes: boolean): void }) | null }>(() => ({
  open: null,
}));

/** The app's one confirmation dialog. `Alert.alert` does nothing in a browser. */
export function askToConfirm(question: Question): Promise<boolean> {
  useOpenQuestion.getState().open?.answer(false);
  return new Promise((resolve) => {
    const answer = (isYes: boolean): void => {
      useOpenQuestion.setState({ open: null });
      resolve(isYes);
    };
    useOpenQuestion.setState({ open: { ...question, answer } });
  });
}
