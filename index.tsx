import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { AppRoot } from '@/AppRoot';
import { deviceServices } from '@/services/services.device';
import { connectHomeScreen } from '@/widgets/homeScreen';

const phone = deviceServices();
const services = { ...phone, homeScreen: connectHomeScreen(phone) };

registerRootComponent(() => <AppRoot services={services} />);
