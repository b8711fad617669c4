import { addDays } from '@/core/dates/civil';
import { startOfDay } from '@/core/dates/zones';
import { staleFace } from '@/core/widgets/faces';
import type { WidgetName } from '@/core/widgets/sizes';
import type { WidgetFeed } from '@/services/widgets/ports';
import type { CivilDate } from '@/types/date.types';

export const DAYS_STORED = 30;

/**
 * The phone may have changed zone since the app ran, so FaceProvider.swift runs this in the
 * extension, whose JavaScriptCore knows the present one. Like the layout, it is built into text.
 */
function placeDay(props: { day: CivilDate; until: CivilDate | '' }) {
  'widget';
  const midnight = (day: CivilDate) => new Date(day + 'T00:00');
  return {
    start: midnight(props.day),
    isOver: props.until !== '' && midnight(props.until).getTime() <= Date.now(),
  };
}

/**
 * It starts yesterday, to which a flight west can return. iOS stays on the last entry, so that one
 * must not show a date.
 */
export const timelineOf = (name: WidgetName, { today, zone, faceOn }: WidgetFeed) =>
  Array.from({ length: DAYS_STORED + 1 }, (_, place) => {
    const day = addDays(today, place - 1);
    const isLast = place === DAYS_STORED;
    const face = isLast ? staleFace(name) : faceOn(name, day);
    return {
      date: new Date(startOfDay(day, zone)),
      props: { face, day, until: isLast ? '' : addDays(day, 1), placeDay },
    };
  });
