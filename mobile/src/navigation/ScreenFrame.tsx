import { useIsFocused, useRoute } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FaultBoundary, FaultNotice } from '@/components/feedback/FaultBoundary';
import { QuestionSheet } from '@/components/feedback/QuestionSheet';
import { IsModalContext, Page } from '@/components/ui/Page';
import { WhileFocused } from './WhileFocused';

export function ScreenFrame({
  isModal = false,
  children,
}: {
  isModal?: boolean;
  children: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const { name } = useRoute();
  const isFocused = useIsFocused();
  return (
    <IsModalContext value={isModal}>
      <WhileFocused role="main">
        <FaultBoundary
          where={`${name} screen`}
          fallback={(retry) => (
            <Page title={t('appName')}>
              <FaultNotice onRetry={retry} />
            </Page>
          )}
        >
          {children}
        </FaultBoundary>
        {isFocused && <QuestionSheet />}
      </WhileFocused>
    </IsModalContext>
  );
}
