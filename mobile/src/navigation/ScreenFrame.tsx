import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Overlays } from '../components/feedback/Overlays';
import { IsModalContext } from '../components/ui/Page';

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
      {/* A browser keeps other tabs' screens in the page, where the keyboard could reach them. */}
      <View role="main" className={`flex-1 ${isFocused ? 'web:visible' : 'web:invisible'}`}>
        {children}
        {isFocused && <Overlays />}
      </View>
    </IsModalContext>
  );
}
