import { createURL } from 'expo-linking';
import { createWidget } from 'expo-widgets';

import { WIDGET_NAMES } from '@/core/widgets/sizes';
import type { HomeScreen } from '@/services/widgets/ports';

import { inksFor } from './inks';
import { FaceLayout } from './ios/FaceLayout';
import { timelineOf } from './ios/timeline';

export const connectHomeScreen = (): HomeScreen => ({
  async show(feed) {
    const shared = { inks: inksFor(feed.theme), link: createURL('today') };
    for (const name of WIDGET_NAMES) {
      createWidget(name, FaceLayout).updateTimeline(
        timelineOf(name, feed).map(({ from, face }) => ({
          date: new Date(from),
          props: { ...shared, face },
        }))
      );
    }
  },
});
