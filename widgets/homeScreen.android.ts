import { createURL } from 'expo-linking';
import { PixelRatio } from 'react-native';
import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  type WidgetInfo,
} from 'react-native-android-widget';

import { WIDGET_NAMES, type WidgetName } from '@/core/widgets/sizes';
import type { BaseServices } from '@/services/base.types';
import { readFeed } from '@/services/widgets/feed';
import type { HomeScreen, WidgetFeed } from '@/services/widgets/ports';

import { drawWidget } from './android/drawWidget';

const draw = (feed: WidgetFeed | null, info: WidgetInfo) =>
  drawWidget(feed, {
    name: info.widgetName as WidgetName,
    size: info,
    fontScale: PixelRatio.getFontScale(),
    link: createURL('today'),
  });

export function connectHomeScreen(services: BaseServices): HomeScreen {
  registerWidgetTaskHandler(async ({ widgetAction, widgetInfo, renderWidget }) => {
    if (widgetAction === 'WIDGET_DELETED') return;
    renderWidget(draw(await readFeed(services).catch(() => null), widgetInfo));
  });

  return {
    async show(feed) {
      for (const widgetName of WIDGET_NAMES) {
        await requestWidgetUpdate({ widgetName, renderWidget: (info) => draw(feed, info) });
      }
    },
  };
}
