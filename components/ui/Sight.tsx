import { use, type ReactNode } from 'react';

import { SightContext } from '@/context/SightContext';
import { useStable } from '@/hooks/useStable';

/** Marks a part of the app that can be out of sight while it stays mounted. */
export function Sight({ isShown, children }: { isShown(): boolean; children: ReactNode }) {
  const isAroundInSight = use(SightContext);
  const isInSight = useStable(() => isShown() && isAroundInSight());
  return <SightContext value={isInSight}>{children}</SightContext>;
}

/** A navigator's `screenLayout`. */
export const withSight = (screen: {
  navigation: { isFocused(): boolean };
  children: ReactNode;
}) => <Sight isShown={screen.navigation.isFocused}>{screen.children}</Sight>;
