import type { Rig } from './rig.types';

export const billingStandIns = (_rig: Rig) => ({});
