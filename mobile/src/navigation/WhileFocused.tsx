import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

/** A browser keeps covered screens and other tabs in the page, where the keyboard could reach them. */
export function WhileFocused(props: Pick<ViewProps, 'role' | 'children'>): ReactElement {
  return <View {...props} className={`flex-1 ${useIsFocused() ? 'web:visible' : 'web:invisible'}`} />;
}
