import { writeFileSync } from 'node:fs';

import { ALARM_SOUND_FILE } from '@/constants/AlarmSound';

// A two-toned iron bell, after the Igbo town crier's ogene, pitched where small speakers are loud.
const [LOW_HZ, HIGH_HZ] = [784, 1047];
const STRIKES: [beat: number, hz: number][] = [
  [0, HIGH_HZ],
  [2, LOW_HZ],
  [3, HIGH_HZ],
  [5, HIGH_HZ],
  [6, LOW_HZ],
  [8, HIGH_HZ],
];
const PARTIALS = [
  { ratio: 1, gain: 1, decay: 5 },
  { ratio: 2.01, gain: 0.5, decay: 7 },
  { ratio: 2.76, gain: 0.4, decay: 10 },
  { ratio: 4.1, gain: 0.15, decay: 18 },
];
const BEAT_SECONDS = 0.14;
const BAR_SECONDS = 2;
const ATTACK_SECONDS = 0.003;
const FADE_SECONDS = 0.05;
/** Players loop it. A notification plays it once, and iOS takes only sounds under 30 seconds. */
const BARS = 5;
const RATE = 16_000;
const PEAK = 0.95 * 0x7fff;

function bell(hz: number, age: number): number {
  if (age < 0) return 0;
  const tone = PARTIALS.reduce(
    (sum, { ratio, gain, decay }) =>
      sum + gain * Math.exp(-decay * age) * Math.sin(2 * Math.PI * hz * ratio * age),
    0
  );
  return tone * Math.min(1, age / ATTACK_SECONDS);
}

function sample(index: number): number {
  const time = (index / RATE) % BAR_SECONDS;
  const mix = STRIKES.reduce((sum, [beat, hz]) => sum + bell(hz, time - beat * BEAT_SECONDS), 0);
  return PEAK * Math.tanh(mix) * Math.min(1, (BAR_SECONDS - time) / FADE_SECONDS);
}

const count = BARS * BAR_SECONDS * RATE;
const wav = Buffer.alloc(44 + 2 * count);
wav.write('RIFF', 0);
wav.writeUInt32LE(wav.length - 8, 4);
wav.write('WAVEfmt ', 8);
wav.writeUInt32LE(16, 16);
// Linear PCM, one channel, 16 bits.
wav.writeUInt16LE(1, 20);
wav.writeUInt16LE(1, 22);
wav.writeUInt32LE(RATE, 24);
wav.writeUInt32LE(2 * RATE, 28);
wav.writeUInt16LE(2, 32);
wav.writeUInt16LE(16, 34);
wav.write('data', 36);
wav.writeUInt32LE(2 * count, 40);
for (let i = 0; i < count; i++) wav.writeInt16LE(Math.round(sample(i)), 44 + 2 * i);

writeFileSync(`assets/sounds/${ALARM_SOUND_FILE}`, wav);
