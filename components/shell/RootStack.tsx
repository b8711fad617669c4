import { withSight } from '@/components/ui/Sight';

import { AfterFirstRun } from './AfterFirstRun';
import { PlainStack } from './PlainStack';

export function RootStack() {
  return (
    <PlainStack
      screenLayout={(screen) => (
        <AfterFirstRun routeName={screen.route.name}>{withSight(screen)}</AfterFirstRun>
      )}
    />
  );
}
