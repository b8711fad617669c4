import Constants from 'expo-constants';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import type { BaseServices } from '@/services/base.types';
import { createCell } from '@/utils/cell';
import { lazy } from '@/utils/memoize';

import { httpApi } from './httpApi';
import type { HolidayServices } from './ports';

// Left alone, iOS would add the user's languages and the system's version.
const PLAIN_HEADERS = { 'User-Agent': 'Emume', 'Accept-Language': 'en' };

function setting(name: 'apiUrl' | 'supportEmail') {
  const value: unknown = Constants.expoConfig?.extra?.[name];
  return typeof value === 'string' && value ? value : null;
}

export function deviceHolidayServices({ clock }: BaseServices): HolidayServices {
  const online = createCell(true);
  const note = ({ isConnected }: NetworkState) => online.set(isConnected !== false);
  const read = () => void getNetworkStateAsync().then(note, () => online.set(true));
  const watch = lazy(() => {
    addNetworkStateListener(note);
    // A change while the app was suspended may never be reported.
    clock.subscribe(read);
    read();
  });
  const apiUrl = setting('apiUrl');

  return {
    api: apiUrl ? httpApi(apiUrl, PLAIN_HEADERS) : null,
    supportEmail: setting('supportEmail'),
    online: {
      get: online.get,
      subscribe(listener) {
        watch();
        return online.subscribe(listener);
      },
    },
  };
}
