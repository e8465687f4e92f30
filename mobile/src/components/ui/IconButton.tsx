import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import type { ColorName } from '@/constants/theme';
import { type Glyph, Icon } from './Icon';

interface IconButtonProps {
  glyph: Glyph;
  label: string;
  onPress: () => void;
  color?: ColorName;
  isFilled?: boolean;
  /** With a ground and a border of its own, for use over a map or a photo. */
  isFramed?: boolean;
  isDisabled?: boolean;
}

export function IconButton({ label, onPress, isFramed, isDisabled, ...icon }: IconButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`h-11 w-11 items-center justify-center rounded-control active:bg-well ${isFramed ? 'border border-line bg-ground' : ''} ${isDisabled ? 'opacity-30' : ''}`}
    >
      <Icon size={22} {...icon} />
    </Pressable>
  );
}
