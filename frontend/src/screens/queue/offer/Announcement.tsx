import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has a screen reader say `text`, and again whenever it changes. */
export function Announcement({ text }: { text: string }): ReactElement | null {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
  }, [text]);
  return null;
}
