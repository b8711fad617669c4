import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { ServicesContext } from '@/context/ServicesContext';
import type { Services } from '@/services/services.types';

const routes = require.context('./app', true, /\.tsx$/);

void preventAutoHideAsync();

export function AppRoot({ services }: { services: Services }) {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routes} />
    </ServicesContext>
  );
}
