import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import type { Speaker } from './ports';

export const deviceSpeaker: Speaker = {
  loopAlarm() {
    const player = createAudioPlayer(require('@/assets/sounds/emume_alarm.wav'));
    let stopped = false;
    const play = () => stopped || player.play();
    player.loop = true;
    // It plays even if the mode is refused, though Silent will then mute it.
    setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' }).then(play, play);
    return () => {
      stopped = true;
      player.pause();
      player.remove();
    };
  },
};
