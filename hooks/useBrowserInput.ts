import { useEffect } from 'react';
import { Platform } from 'react-native';

// react-native-web presses these roles with one key fewer than phones and ARIA do.
const ROLES_PRESSED_BY: Record<string, string[]> = {
  ' ': ['switch', 'checkbox', 'radio', 'tab'],
  Enter: ['link'],
};

const COVERED_SCREEN = '[aria-hidden=true]:has(main)';

/** Screens behind the one in front stay in the page, where the Tab key would walk through them. */
function passOverCoveredScreens() {
  for (const screen of document.querySelectorAll<HTMLElement>(COVERED_SCREEN)) {
    screen.inert = true;
    setTimeout(() => (screen.inert = false));
  }
}

function onKeyDown(event: KeyboardEvent) {
  if (event.key === 'Tab') return passOverCoveredScreens();
  const control = event.target as HTMLElement;
  // The control that opened the screen in front keeps the focus, for the way back.
  if (control.closest(COVERED_SCREEN)) {
    event.stopPropagation();
    return control.blur();
  }
  if (!ROLES_PRESSED_BY[event.key]?.includes(control.role ?? '')) return;
  event.preventDefault();
  if (!event.repeat) control.click();
}

const DRAG_POINTS = 16;
let pressedAtX = 0;

/** A mouse ends a drag with a click on whatever it began on. A finger does not. */
function onClick(event: MouseEvent) {
  if (event.detail > 0 && Math.abs(event.x - pressedAtX) > DRAG_POINTS) event.stopPropagation();
}

/** Makes a browser's keyboard and mouse behave as a phone's keyboard and a finger do. */
export function useBrowserInput(ringColor: string) {
  useEffect(() => {
    if (Platform.OS !== 'web') return;
    const ring = document.createElement('style');
    // Drawn inside the control, where no scrolling list can crop it.
    ring.textContent = `:where(:focus-visible) { outline: 3px solid ${ringColor}; outline-offset: -2px; }`;
    document.head.append(ring);
    const listening = new AbortController();
    const options = { capture: true, signal: listening.signal };
    document.addEventListener('keydown', onKeyDown, options);
    document.addEventListener('pointerdown', ({ x }) => (pressedAtX = x), options);
    document.addEventListener('click', onClick, options);
    return () => {
      ring.remove();
      listening.abort();
    };
  }, [ringColor]);
}
