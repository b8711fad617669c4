import { Stack } from 'expo-router';

import { AfterFirstRun } from './AfterFirstRun';

export function RootStack() {
  return (
    <Stack
      screenOptions={{ headerShown: false }}
      screenLayout={({ route, children }) => (
        <AfterFirstRun routeName={route.name}>{children}</AfterFirstRun>
      )}
    />
  );
}
