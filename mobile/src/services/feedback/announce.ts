import { AccessibilityInfo } from 'react-native';

/** Has VoiceOver or TalkBack say this, after what it is saying now. */
export function announce(text: string): void {
  AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
}
