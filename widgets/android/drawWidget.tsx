import { staleFace } from '@/core/widgets/faces';
import { WIDGET_SIZES, type WidgetName, type WidgetSize } from '@/core/widgets/sizes';
import type { WidgetFeed } from '@/services/widgets/ports';

import { inksFor } from '../inks';
import { FaceCard } from './FaceCard';
import { fitFace } from './fit';

export interface Placement {
  name: WidgetName;
  size: WidgetSize;
  fontScale: number;
  /** What a tap opens. */
  link: string;
}

/** Android keeps both drawings and picks by the phone's mode. Without a feed they ask for the app. */
export function drawWidget(feed: WidgetFeed | null, { name, size, fontScale, link }: Placement) {
  const face = feed ? feed.faceOn(name, feed.today) : staleFace(name);
  const fit = fitFace(face, size, WIDGET_SIZES[name].smallest, fontScale);
  const { light, dark } = inksFor(feed?.theme ?? 'system');
  return {
    light: <FaceCard face={face} fit={fit} link={link} inks={light} />,
    dark: <FaceCard face={face} fit={fit} link={link} inks={dark} />,
  };
}
