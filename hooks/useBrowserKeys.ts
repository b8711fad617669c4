import { useEffect } from 'react';
import { Platform } from 'react-native';

// react-native-web presses these roles with one key fewer than phones and ARIA do.
const ROLES_PRESSED_BY: Record<string, string[]> = {
  ' ': ['switch', 'checkbox', 'radio', 'tab'],
  Enter: ['link'],
};

/** Tabs that are out of sight stay in the page, where the Tab key would walk through them. */
function passOverCoveredScreens() {
  for (const screen of document.querySelectorAll<HTMLElement>('[aria-hidden=true] main')) {
    screen.inert = true;
    setTimeout(() => (screen.inert = false));
  }
}

function onKeyDown(event: KeyboardEvent) {
  if (event.key === 'Tab') return passOverCoveredScreens();
  const control = event.target as HTMLElement;
  if (!ROLES_PRESSED_BY[event.key]?.includes(control.role ?? '')) return;
  event.preventDefault();
  if (!event.repeat) control.click();
}

/** Gives a browser what a phone's system gives its keyboard: a focus ring, and Space to press. */
export function useBrowserKeys(ringColor: string) {
  useEffect(() => {
    if (Platform.OS !== 'web') return;
    const ring = document.createElement('style');
    // Drawn inside the control, where no scrolling list can crop it.
    ring.textContent = `:where(:focus-visible) { outline: 3px solid ${ringColor}; outline-offset: -2px; }`;
    document.head.append(ring);
    document.addEventListener('keydown', onKeyDown, true);
    return () => {
      ring.remove();
      document.removeEventListener('keydown', onKeyDown, true);
    };
  }, [ringColor]);
}
