import { useIsFocused } from 'expo-router';
import { Platform } from 'react-native';

/**
 * False in a browser while the screen is covered, since it then has no size. A FlashList must not
 * be mounted then: it would measure every row as empty, and draw hundreds.
 */
export const useHasLayout = () => useIsFocused() || Platform.OS !== 'web';
