import concurrently from 'concurrently';

import { EXPO_OFFLINE } from './expoOffline';

concurrently(
  [
    { name: 'app', command: 'expo start dev --localhost --port 8081', env: EXPO_OFFLINE },
    { name: 'server', command: 'tsx dev/server/index.ts', env: { PORT: '8082' } },
  ],
  { killOthersOn: ['failure', 'success'] }
).result.catch(() => {
  process.exitCode = 1;
});
