import type { Rig } from './rig.types';

export const holidayStandIns = (_rig: Rig) => ({});
