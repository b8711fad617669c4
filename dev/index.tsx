import '@expo/metro-runtime';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';

import { AppRoot } from '@/AppRoot';
import { deviceClock } from '@/services/clock/clock.device';

import { createStandIns } from './standIns';
import { browserDevice } from './standIns/browserDevice';
import { rememberIn } from './standIns/memory';
import { WidgetGallery } from './widgets/WidgetGallery';

const services = createStandIns({
  storage: AsyncStorage,
  clock: deviceClock(),
  device: browserDevice(),
  remember: rememberIn(localStorage),
  inBrowser: true,
});

// For the browser's console and the browser tests: emume.clock.set('2027-10-01T08:00Z').
Object.assign(globalThis, { emume: services });

const Root = location.pathname === '/dev/widgets' ? WidgetGallery : AppRoot;

registerRootComponent(() => <Root services={services} />);
