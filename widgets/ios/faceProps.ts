import { messageFace, type WidgetFace } from '@/core/widgets/faces';
import type { WidgetName } from '@/core/widgets/sizes';
import type { WidgetFeed } from '@/services/widgets/ports';
import { t } from '@/utils/i18n';

import { inksFor } from '../inks';

/** What the layout needs besides a face. The bare inks are for where iOS takes the card away. */
export const sharedProps = (theme: WidgetFeed['theme'], link: string) => ({
  link,
  inks: { ...inksFor(theme), bare: inksFor('dark').dark },
});

export type FaceProps = ReturnType<typeof sharedProps> & { face: WidgetFace };

/** The extension knows nothing until the app has run. */
export const firstFace = (name: WidgetName) => messageFace(name, t('widgets.neverOpened'));
