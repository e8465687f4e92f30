import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Card } from '@/components/ui/Card';

interface PinnedCardProps {
  children: ReactNode;
  action: ReactNode;
  isSelected?: boolean;
}

/** Where there is little room its content scrolls, and its action stays in view. */
export function PinnedCard({ children, action, isSelected }: PinnedCardProps): ReactElement {
  return (
    <Card isSelected={isSelected} className="shrink">
      <ScrollView
        tabIndex={0}
        alwaysBounceVertical={false}
        className="shrink grow-0"
        contentContainerClassName="gap-2"
      >
        {children}
      </ScrollView>
      {action}
    </Card>
  );
}
