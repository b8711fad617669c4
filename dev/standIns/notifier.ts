import type { Rig } from './rig.types';

export const notifierStandIns = (_rig: Rig) => ({});
