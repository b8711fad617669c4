import { createStandIns } from '@/dev/standIns';
import { rememberIn } from '@/dev/standIns/memory';
import { settingsRecord } from '@/services/settings/settings.records';

export function memoryStorage(entries = {}) {
  const texts = new Map(Object.entries(entries));
  return {
    texts,
    getAllKeys: async () => [...texts.keys()],
    multiGet: async (keys) => keys.map((key) => [key, texts.get(key) ?? null]),
    multiSet: async (pairs) => pairs.forEach(([key, text]) => texts.set(key, text)),
    multiRemove: async (keys) => keys.forEach((key) => texts.delete(key)),
  };
}

/** A pretend phone whose clock stands still. Each `launch` is a cold start on what it has stored. */
export function createPhone({
  now = '2027-01-07T08:00Z',
  zone = 'Africa/Lagos',
  settings = {},
  storage = memoryStorage(),
} = {}) {
  const memory = new Map();
  const remember = rememberIn({
    getItem: (key) => memory.get(key),
    setItem: (key, text) => memory.set(key, text),
  });
  const clock = { now: () => Date.parse(now), zone: () => zone, subscribe: () => () => {} };
  const device = {
    appVersion: '1.2.3',
    region: 'NG',
    firstWeekday: 1,
    uses24Hours: true,
    openSettings: jest.fn(async () => {}),
    openUrl: jest.fn(async () => {}),
  };
  let setUp = settings === null;

  return {
    storage,
    async launch() {
      const services = createStandIns({ storage, clock, device, remember, inBrowser: false });
      await services.vault.load();
      if (!setUp) {
        await services.vault
          .open(settingsRecord)
          .update((old) => ({ ...old, countries: [{ code: 'NG', region: null }], ...settings }));
      }
      setUp = true;
      return services;
    },
  };
}
