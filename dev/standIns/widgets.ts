import type { Rig } from './rig.types';

export const widgetStandIns = (_rig: Rig) => ({});
