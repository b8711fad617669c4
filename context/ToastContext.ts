import { createContext, use } from 'react';

export interface ToastMessage {
  text: string;
  action?: { label: string; onPress(): void };
}

export const ToastContext = createContext<((toast: ToastMessage) => void) | null>(null);

export function useToast() {
  const show = use(ToastContext);
  if (!show) throw new Error('A toast needs ToastHost above it');
  return show;
}
