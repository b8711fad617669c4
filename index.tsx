import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { AppRoot } from '@/AppRoot';
import { registerBackgroundWork } from '@/services/notifier/background.device';
import { replan } from '@/services/schedule/scheduler';
import { deviceServices } from '@/services/services.device';
import { redrawWidgets } from '@/services/widgets/feed';
import { connectHomeScreen } from '@/widgets/homeScreen';

const phone = deviceServices();
const services = { ...phone, homeScreen: connectHomeScreen(phone) };

registerBackgroundWork(() => replan(services).finally(() => redrawWidgets(services)));
registerRootComponent(() => <AppRoot services={services} />);
