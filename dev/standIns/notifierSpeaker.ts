import type { Speaker } from '@/services/notifier/ports';

function loopInBrowser(): () => void {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Jest cannot load expo-audio.
  const speaker: Speaker = require('@/services/notifier/speaker.device').deviceSpeaker;
  if (navigator.userActivation.hasBeenActive) return speaker.loopAlarm();

  // A browser plays nothing on a page that has never been touched.
  let stop = () => removeEventListener('click', start, true);
  const start = () => void (stop = speaker.loopAlarm());
  addEventListener('click', start, { once: true, capture: true });
  return () => stop();
}

/** Says whether it is playing. In a browser, the real speaker does play. */
export function watchedSpeaker(inBrowser: boolean) {
  const speaker: Speaker & { playing: boolean } = {
    playing: false,
    loopAlarm() {
      const stop = inBrowser ? loopInBrowser() : undefined;
      speaker.playing = true;
      return () => {
        speaker.playing = false;
        stop?.();
      };
    },
  };
  return speaker;
}
