import { AfterFirstRun } from './AfterFirstRun';
import { PlainStack } from './PlainStack';

export function RootStack() {
  return (
    <PlainStack
      screenLayout={({ route, children }) => (
        <AfterFirstRun routeName={route.name}>{children}</AfterFirstRun>
      )}
    />
  );
}
