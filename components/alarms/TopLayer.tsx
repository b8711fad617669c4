import type { ReactNode } from 'react';
import { Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

const stayOpen = () => {};

/** Covers every screen and dialog, and ignores Back. */
export function TopLayer({ label, children }: { label: string; children: ReactNode }) {
  // iOS refuses to present a modal from a screen that is already presenting one.
  if (Platform.OS === 'ios') return <FullWindowOverlay>{children}</FullWindowOverlay>;
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={stayOpen}
    >
      {children}
    </Modal>
  );
}
