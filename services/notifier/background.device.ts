import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { AppRegistry, Platform } from 'react-native';

import { WAKE_TASK } from '@/modules/alarm';

const TOP_UP_TASK = 'top-up';
const TOP_UP_EVERY_MIN = 6 * 60;

/**
 * Runs `work` with the app closed: on Android at midnight, at boot and when the clock or zone
 * changes, and on both systems whenever they grant a background task. Call it at module scope,
 * since a headless start mounts nothing.
 */
export function registerBackgroundWork(work: () => Promise<unknown>) {
  // React Native never reports a rejected headless task as finished.
  const attempt = () =>
    work().then(
      () => BackgroundTaskResult.Success,
      (error: unknown) => {
        console.error('Background work failed', error);
        return BackgroundTaskResult.Failed;
      }
    );

  if (Platform.OS === 'android') {
    AppRegistry.registerHeadlessTask(WAKE_TASK, () => async () => void (await attempt()));
  }
  defineTask(TOP_UP_TASK, attempt);
  registerTaskAsync(TOP_UP_TASK, { minimumInterval: TOP_UP_EVERY_MIN }).catch((error: unknown) =>
    console.error('The background task was not registered', error)
  );
}
