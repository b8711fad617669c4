import { Platform } from 'react-native';

const APPLE = {
  name: 'support.stores.apple',
  subscriptions: 'https://apps.apple.com/account/subscriptions',
  terms: 'https://www.apple.com/legal/internet-services/itunes/dev/stdeula/',
} as const;

const GOOGLE = {
  name: 'support.stores.google',
  subscriptions: 'https://play.google.com/store/account/subscriptions',
  terms: 'https://play.google.com/about/play-terms/',
} as const;

export const STOREFRONT = Platform.OS === 'ios' ? APPLE : GOOGLE;
