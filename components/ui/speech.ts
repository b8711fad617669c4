import { AccessibilityInfo, Platform, type View } from 'react-native';

/** Props for a view whose changes are spoken. Android would flatten it away, and say nothing. */
export const LIVE_REGION = { 'aria-live': 'polite', collapsable: false } as const;

/** iOS has no trait for a tab, so VoiceOver would read one as plain text. */
export const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

/** Gives focus a place to go when the control that holds it is about to disappear. */
export function moveFocusTo(view: View | null) {
  if (!view) return;
  if (Platform.OS === 'web') view.focus();
  else AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
}
