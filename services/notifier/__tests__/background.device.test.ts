import { registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { AppRegistry, Platform } from 'react-native';

import { registerBackgroundWork } from '../background.device';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(async () => {}),
}));

test('Android’s wake-up and the background task both run the work, and end if it fails', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const register = jest.spyOn(AppRegistry, 'registerHeadlessTask');
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  const work = jest.fn().mockResolvedValueOnce().mockRejectedValue(new Error('disk'));
  registerBackgroundWork(work);

  const [[name, task]] = defineTask.mock.calls;
  expect(registerTaskAsync.mock.calls[0][0]).toBe(name);
  expect([await task(), await task()]).toEqual([1, 2]);

  const [[key, provide]] = register.mock.calls;
  expect(key).toBe('EmumeWake');
  await expect(provide()()).resolves.toBeUndefined();
  expect([work.mock.calls.length, logged.mock.calls.length]).toEqual([3, 2]);
});
