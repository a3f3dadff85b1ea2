import { AccessibilityInfo } from 'react-native';

/** Says something to a screen reader, without moving its focus. */
export function announce(message: string): void {
  AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
}
