import {useEffect, useRef} from 'react';
import {AccessibilityInfo} from 'react-native';

/** Announces `message` to screen readers on mount and on change. iOS has no live regions. */
export function useAnnouncement(message: string | undefined) {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}

/** Replaces `aria-live`, which only Android implements: announces `message` on change, not on mount. */
export function useChangeAnnouncement(message: string) {
  const previousMessage = useRef(message);
  useEffect(() => {
    if (message !== previousMessage.current) {
      previousMessage.current = message;
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}
