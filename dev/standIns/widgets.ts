import type { WidgetFeed } from '@/services/widgets/ports';
import { createCell } from '@/utils/cell';

import type { Rig } from './rig.types';

/** A home screen that keeps what it was last told to show. /dev/widgets draws it. */
export function widgetStandIns(_rig: Rig) {
  const shown = createCell<WidgetFeed | null>(null);
  return { homeScreen: { shown, show: async (feed: WidgetFeed) => shown.set(feed) } };
}
