import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { nativeStore } from '@/modules/store-billing';

import { billingOn } from './storeBilling';

export const deviceBillingServices = () =>
  billingOn(nativeStore, { platform: Platform.OS, playKey: Constants.expoConfig?.extra?.playKey });
