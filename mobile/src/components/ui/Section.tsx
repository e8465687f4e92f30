import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Heading } from './Words';

export function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View className="gap-2 pt-2">
      <Heading>{title}</Heading>
      {children}
    </View>
  );
}
