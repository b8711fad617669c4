import { Dimensions } from 'react-native';

/** Text that never scrolls away grows only this far, to leave room for what does. */
export const PINNED_TEXT_SCALE = 1.5;

/** The screen's shorter side, in points of ordinary text. It is no hook, so a row pays nothing. */
function roomForText() {
  const { width, height, fontScale } = Dimensions.get('window');
  return Math.min(width, height) / fontScale;
}

/** On a small phone, or with larger text, fewer controls fit on a line. */
export const isNarrow = () => roomForText() < 350;

/** A long word needs the screen's whole width, so nothing can stand beside a title. */
export const hasLargeText = () => roomForText() < 270;
