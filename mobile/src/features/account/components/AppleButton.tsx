import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
} from 'expo-apple-authentication';
import type { ReactElement } from 'react';
import { Platform, useWindowDimensions } from 'react-native';
import { ProviderButton, type ProviderButtonProps } from './ProviderButton';

const HEIGHT = 48;
/** The system sizes the title by the height, and a larger one would not fit the width. */
const LARGEST_SCALE = 1.4;

/** On iOS the system draws the button, which is how Apple's review expects to find it. */
export function AppleButton({ isDisabled, onPress }: Omit<ProviderButtonProps, 'provider'>): ReactElement {
  const { fontScale } = useWindowDimensions();
  if (Platform.OS !== 'ios')
    return <ProviderButton provider="apple" isDisabled={isDisabled} onPress={onPress} />;
  return (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={AppleAuthenticationButtonStyle.WHITE_OUTLINE}
      cornerRadius={8}
      style={{
        height: HEIGHT * Math.min(Math.max(fontScale, 1), LARGEST_SCALE),
        opacity: isDisabled ? 0.5 : 1,
      }}
      onPress={() => isDisabled || onPress()}
    />
  );
}
