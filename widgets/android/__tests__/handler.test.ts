import { main } from '@/package.json';
import { DEFAULT_SETTINGS, settingsRecord } from '@/services/settings/settings.records';

// The libraries' native halves, where jest-expo has no answer or not the one that a test needs.
const mockIdle = () =>
  new Proxy({ __esModule: true }, { get: (calls, name) => (calls[name] ??= jest.fn()) });
jest.mock('expo-audio', () => mockIdle());
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: {},
  registerTaskAsync: async () => {},
}));
jest.mock('expo-contacts', () => mockIdle());
jest.mock('expo-contacts/legacy', () => mockIdle());
jest.mock('expo-image-manipulator', () => mockIdle());
jest.mock('expo-notifications', () => mockIdle());
jest.mock('expo-task-manager', () => mockIdle());
jest.mock('@expo/metro-runtime', () => ({}));
jest.mock('expo-linking', () => ({ createURL: (path) => `emume://${path}` }));
jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getCalendars: () => [{ timeZone: 'Africa/Lagos' }],
  getLocales: () => [{ regionCode: 'NG' }],
}));

const textsOf = ({ props, children }) => [props.text ?? [], ...children.map(textsOf)].flat();

beforeEach(() => {
  jest.resetModules();
  jest.useFakeTimers({ now: Date.parse('2027-01-07T23:59+01:00') });
});
afterEach(() => jest.useRealTimers());

/** Starts the bundle as Android does for a widget: the entry runs, and no screen is mounted. */
async function startHeadless(settings) {
  const { AppRegistry, NativeModules, Platform } = jest.requireActual('react-native');
  Platform.constants.Manufacturer = 'TECNO';
  const storage = jest.requireMock('@react-native-async-storage/async-storage');
  if (settings) {
    const [[key, text]] = settingsRecord.encode({
      ...DEFAULT_SETTINGS,
      countries: [{ code: 'NG', region: null }],
      ...settings,
    });
    await storage.setItem(`emume/${key}`, text);
  }
  const native = { drawWidgetById: jest.fn(), getWidgetInfo: jest.fn(async () => []) };
  NativeModules.AndroidWidget = native;
  const register = jest.spyOn(AppRegistry, 'registerHeadlessTask');

  jest.requireActual(`@/${main}`);

  const tasks = Object.fromEntries(register.mock.calls);
  async function send(
    widgetAction,
    widgetName = 'TodayWidget',
    size = { width: 330, height: 170 }
  ) {
    native.drawWidgetById.mockClear();
    await tasks.RNWidgetBackgroundTask()({ widgetAction, widgetName, widgetId: 7, ...size });
    return native.drawWidgetById.mock.lastCall?.[0];
  }
  return { send, storage, native, tasks };
}

test('the entry alone answers added, update and resized, also before first run', async () => {
  const { send } = await startHeadless();
  for (const action of ['WIDGET_ADDED', 'WIDGET_UPDATE', 'WIDGET_RESIZED']) {
    const [today, holiday] = [await send(action), await send(action, 'HolidayWidget')];
    expect(textsOf(today.light).slice(0, 3)).toEqual(['THURSDAY', '7 January', 'Eke']);
    expect(textsOf(holiday.light)).toContain('Open Emume to choose your country');
  }
  const unmeasured = await send('WIDGET_ADDED', 'TodayWidget', { width: 0, height: 0 });
  expect(textsOf(unmeasured.light)).toContain('7 Jan');
  expect(await send('WIDGET_DELETED')).toBeUndefined();
});

test('date, market day and observances turn over at midnight with the app closed', async () => {
  const { send } = await startHeadless({});
  const before = textsOf((await send('WIDGET_UPDATE')).light);
  jest.setSystemTime(Date.parse('2027-01-08T00:01+01:00'));
  const { light, dark } = await send('WIDGET_UPDATE');
  const after = textsOf(light);

  expect(before.slice(0, 3)).toEqual(['THURSDAY', '7 January', 'Eke']);
  expect(after.slice(0, 3)).toEqual(['FRIDAY', '8 January', 'Orie']);
  const names = after.slice(3).filter((text) => text !== '±1 day');
  expect(names).toHaveLength(3);
  for (const name of names) {
    expect(before).not.toContain(name);
    expect(light.props.accessibilityLabel).toContain(name);
  }
  expect(light.props).toMatchObject({
    clickAction: 'OPEN_URI',
    clickActionData: { uri: 'emume://today' },
    accessibilityLabel: expect.stringMatching(/^Friday 8 January 2027, Orie market day, /),
  });
  expect([light.props.backgroundColor, dark.props.backgroundColor]).toEqual(['#FFFFFF', '#1E1E2D']);
});

test('unreadable storage asks for the app, and stored settings apply once it reads', async () => {
  const { send, storage } = await startHeadless({ theme: 'dark', showMarketDays: false });
  storage.getAllKeys.mockRejectedValueOnce(new Error('database is locked'));
  expect(textsOf((await send('WIDGET_UPDATE')).light)).toEqual(['TODAY', 'Open Emume to refresh']);

  const { light } = await send('WIDGET_UPDATE');
  expect(light.props.backgroundColor).toBe('#1E1E2D');
  expect(textsOf(light)).toContain('7 January');
  expect(JSON.stringify(light)).not.toContain('Eke');
});

test('the midnight wake-up redraws each placed widget, even when replanning fails', async () => {
  const { native, tasks } = await startHeadless({});
  jest
    .requireMock('expo-notifications')
    .getPermissionsAsync.mockRejectedValue(new Error('No answer'));
  jest.spyOn(console, 'error').mockImplementation(() => {});
  native.getWidgetInfo.mockImplementation(async (widgetName) =>
    widgetName === 'TodayWidget'
      ? [1, 2].map((widgetId) => ({ widgetName, widgetId, width: 330, height: 170 }))
      : []
  );

  jest.setSystemTime(Date.parse('2027-01-08T00:00+01:00'));
  await Promise.all([tasks.EmumeWake()(), jest.advanceTimersByTimeAsync(1000)]);

  const drawn = native.drawWidgetById.mock.calls.map(([{ light }, , id]) => [
    id,
    ...textsOf(light).slice(1, 3),
  ]);
  expect(drawn).toEqual([
    [1, '8 January', 'Orie'],
    [2, '8 January', 'Orie'],
  ]);
});
