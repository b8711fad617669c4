import type { ReactNode } from 'react';

import { useIsPastFirstDraw } from '@/hooks/useIsPastFirstDraw';

/** Content that starts out of sight, drawn just after the rest of its screen has shown. */
export const BelowFold = ({ children }: { children: ReactNode }) =>
  useIsPastFirstDraw() ? children : null;
