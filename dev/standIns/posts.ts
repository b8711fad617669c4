import type { Rig } from './rig.types';

export const postStandIns = (_rig: Rig) => ({});
