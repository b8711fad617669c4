import type { BaseServices } from '@/services/base.types';
import { todayOn, watchToday } from '@/services/clock/today';
import { settingsRecord } from '@/services/settings/settings.records';
import { allOf, derive } from '@/utils/cell';

import { watchFaces } from './faces';
import type { WidgetFeed, WidgetServices } from './ports';

type Needs = BaseServices & WidgetServices;

function watchFeed({ vault, clock }: BaseServices) {
  const settings = vault.open(settingsRecord);
  const faces = watchFaces(vault);
  return derive(
    [faces, settings, clock, watchToday(clock)],
    // The clock itself: the timer that turns the watched date sleeps while the app is behind.
    () => [faces.get(), settings.get().theme, todayOn(clock), clock.zone()],
    (faceOn, theme, today, zone): WidgetFeed => ({ faceOn, theme, today, zone })
  );
}

export async function readFeed(services: BaseServices): Promise<WidgetFeed> {
  await services.vault.load();
  return watchFeed(services).get();
}

/** For tasks that run with the app closed. */
export const redrawWidgets = async (services: Needs): Promise<void> =>
  services.homeScreen.show(await readFeed(services));

/** Redraws the widgets at launch, and when settings, holidays, the date or the zone change. */
export function startWidgets(services: Needs): () => void {
  const feed = watchFeed(services);
  let shown: WidgetFeed | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function show() {
    if (shown === feed.get()) return;
    shown = feed.get();
    // A failure is tried again on the next resume.
    services.homeScreen.show(shown).catch((error: unknown) => {
      shown = undefined;
      services.log('warn', 'widgets', 'They were not redrawn', error);
    });
  }

  // After the frame that shows the change, and once for several changes.
  function showSoon() {
    clearTimeout(timer);
    timer = setTimeout(show);
  }

  showSoon();
  return allOf([feed.subscribe(showSoon), () => clearTimeout(timer)]);
}
