import { createURL } from 'expo-linking';
import { createWidget } from 'expo-widgets';

import { WIDGET_NAMES } from '@/core/widgets/sizes';
import type { HomeScreen } from '@/services/widgets/ports';

import { FaceLayout } from './ios/FaceLayout';
import { sharedProps } from './ios/faceProps';
import { timelineOf } from './ios/timeline';

export const connectHomeScreen = (): HomeScreen => ({
  async show(feed) {
    const shared = sharedProps(feed.theme, createURL('today'));
    for (const name of WIDGET_NAMES) {
      createWidget(name, FaceLayout).updateTimeline(
        timelineOf(name, feed).map(({ date, props }) => ({ date, props: { ...shared, ...props } }))
      );
    }
  },
});
