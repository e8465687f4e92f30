import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Tappable } from './Tappable';

interface CardProps {
  children: ReactNode;
  /** Makes the whole card one button, so it must then hold no other. */
  onPress?: () => void;
  spokenLabel?: string;
  isSelected?: boolean;
  /** Makes the button a checkbox. */
  isChecked?: boolean;
  className?: string;
}

export function Card({
  children,
  onPress,
  spokenLabel,
  isSelected,
  isChecked,
  className = '',
}: CardProps): ReactElement {
  const box = `gap-2 rounded-card border bg-ground p-3 ${isSelected ? 'border-primary' : 'border-line'} ${className}`;
  if (!onPress) return <View className={box}>{children}</View>;
  return (
    <Tappable
      role={isChecked === undefined ? 'button' : 'checkbox'}
      aria-checked={isChecked}
      aria-label={spokenLabel}
      onPress={onPress}
      className={`${box} active:bg-well`}
    >
      {children}
    </Tappable>
  );
}
