import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';

/** Announces `message` to screen readers on mount and on change. iOS has no live regions. */
export function useAnnouncement(message: string | undefined) {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}
