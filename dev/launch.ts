import concurrently from 'concurrently';

import { EXPO_OFFLINE } from './expoOffline';

const { commands, result } = concurrently(
  [
    { name: 'app', command: 'expo start dev --localhost --port 8081', env: EXPO_OFFLINE },
    { name: 'server', command: 'tsx dev/server/index.ts', env: { PORT: '8082' } },
  ],
  { killOthersOn: ['failure', 'success'] }
);

// A signal sent to npm alone ends only the shell above us, so its going is the sign to stop.
const shell = process.ppid;
const watch = setInterval(() => {
  if (process.ppid !== shell) commands.forEach((command) => command.kill());
}, 300);

void result.catch(() => (process.exitCode = 1)).finally(() => clearInterval(watch));
