import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { AppRoot } from '@/AppRoot';
import { deviceServices } from '@/services/services.device';

const services = deviceServices();

registerRootComponent(() => <AppRoot services={services} />);
