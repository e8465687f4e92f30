import type { ReactElement } from 'react';
import type { ColorName } from '@/constants/theme';
import { type Glyph, Icon } from './Icon';
import { Tappable } from './Tappable';

interface IconButtonProps {
  glyph: Glyph;
  label: string;
  onPress: () => void;
  color?: ColorName;
  /** Makes it a checkbox, whose icon is filled while it is on. */
  isChecked?: boolean;
  /** With a ground and a border of its own, for use over a map or a photo. */
  isFramed?: boolean;
  isDisabled?: boolean;
  /** Every tap of a quick run counts. */
  isRepeatable?: boolean;
}

export function IconButton(props: IconButtonProps): ReactElement {
  const { label, onPress, isFramed, isDisabled, isRepeatable, isChecked, ...icon } = props;
  return (
    <Tappable
      role={isChecked === undefined ? 'button' : 'checkbox'}
      aria-checked={isChecked}
      aria-label={label}
      disabled={isDisabled}
      isRepeatable={isRepeatable}
      onPress={onPress}
      className={`h-11 w-11 items-center justify-center rounded-control active:bg-well ${isFramed ? 'border border-line bg-ground' : ''} ${isDisabled ? 'opacity-30' : ''}`}
    >
      <Icon size={22} isFilled={isChecked} {...icon} />
    </Tappable>
  );
}
