import type { WidgetFace } from '@/core/widgets/faces';
import type { WidgetName } from '@/core/widgets/sizes';
import type { Settings } from '@/services/settings/settings.records';
import type { CivilDate } from '@/types/date.types';

/** What the widgets may show, as things stand. A face is worked out only when it is asked for. */
export interface WidgetFeed {
  today: CivilDate;
  zone: string;
  theme: Settings['theme'];
  faceOn(name: WidgetName, date: CivilDate): WidgetFace;
}

export interface HomeScreen {
  show(feed: WidgetFeed): Promise<void>;
}

export interface WidgetServices {
  homeScreen: HomeScreen;
}
