import type { ReactElement } from 'react';
import { type GestureResponderEvent, Pressable, type PressableProps } from 'react-native';
import { isSecondTap, rememberTap } from './doubleTap';

interface TappableProps extends Omit<PressableProps, 'onPress'> {
  onPress: () => void;
  /** For a control that is meant to be tapped in a quick run, such as zoom or "next". */
  isRepeatable?: boolean;
}

/** The base of every control: a Pressable on which a double tap acts once. */
export function Tappable({ onPress, isRepeatable, ...pressable }: TappableProps): ReactElement {
  function press(event: GestureResponderEvent): void {
    if (isSecondTap(event)) return;
    if (!isRepeatable) rememberTap(event);
    onPress();
  }
  return <Pressable {...pressable} onPress={press} />;
}
