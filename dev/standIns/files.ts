import type { Rig } from './rig.types';

export const fileStandIns = (_rig: Rig) => ({});
