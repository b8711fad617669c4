import type { WidgetFeed } from '@/services/widgets/ports';
import { createCell } from '@/utils/cell';

/** A home screen that keeps what it was last told to show. /dev/widgets draws it. */
export function widgetStandIns() {
  const shown = createCell<WidgetFeed | null>(null);
  return { homeScreen: { shown, show: async (feed: WidgetFeed) => shown.set(feed) } };
}
