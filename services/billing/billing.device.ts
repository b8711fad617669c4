import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { nativeStore } from '@/modules/store-billing';
import type { BaseServices } from '@/services/base.types';

import { billingOn } from './storeBilling';

export const deviceBillingServices = (_base: BaseServices) =>
  billingOn(nativeStore, { platform: Platform.OS, playKey: Constants.expoConfig?.extra?.playKey });
