import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { QuestionSheet } from '@/components/feedback/QuestionSheet';
import { IsModalContext } from '@/components/ui/Page';
import { WhileFocused } from './WhileFocused';

export function ScreenFrame({
  isModal = false,
  children,
}: {
  isModal?: boolean;
  children: ReactNode;
}): ReactElement {
  const isFocused = useIsFocused();
  return (
    <IsModalContext value={isModal}>
      <WhileFocused role="main">
        {children}
        {isFocused && <QuestionSheet />}
      </WhileFocused>
    </IsModalContext>
  );
}
