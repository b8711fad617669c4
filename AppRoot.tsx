import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { ServicesContext } from '@/context/ServicesContext';
import type { Services } from '@/services/services.types';

void preventAutoHideAsync();

export function AppRoot({ services }: { services: Services }) {
  // Not at module scope: a widget or a wake-up starts the bundle too, and needs no routes.
  const routes = require.context('./app', true, /\.tsx$/);
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routes} />
    </ServicesContext>
  );
}
