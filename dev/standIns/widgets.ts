import type { WidgetFeed } from '@/services/widgets/ports';
import { createCell } from '@/utils/cell';

/** A home screen that keeps what it was last told to show. /dev/widgets draws it. */
export function widgetStandIns() {
  const shown = createCell<WidgetFeed | null>(null);
  // The iOS layout's module cannot load in a browser, so a script hands in its text.
  const iosLayout = createCell('');
  return { homeScreen: { shown, iosLayout, show: async (feed: WidgetFeed) => shown.set(feed) } };
}
