import type { BaseServices } from '@/services/base.types';

import type { Remember } from './memory';

/** What every stand-in may build on. */
export interface Rig extends BaseServices {
  remember: Remember;
  /** False under Jest, which has no page and no server. */
  inBrowser: boolean;
}
