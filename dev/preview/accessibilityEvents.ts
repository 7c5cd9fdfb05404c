import {AccessibilityInfo} from 'react-native';

/** react-native-web lacks `sendAccessibilityEvent`. The app sends only `focus`, to a sheet's heading. */
export function installAccessibilityEvents() {
  Object.assign(AccessibilityInfo, {
    sendAccessibilityEvent(heading: HTMLElement) {
      // A browser has no separate screen-reader focus, so a field in the sheet keeps it.
      if (!heading.closest('[role="dialog"]:focus-within')) {
        heading.tabIndex = -1;
        heading.style.outline = 'none';
        heading.focus({preventScroll: true});
      }
    },
  });
}
