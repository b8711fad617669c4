import { relativeDay } from '@/core/dates/format';
import { offsetAt, toWall } from '@/core/dates/zones';
import type { Instant } from '@/types/date.types';
import { dotted, t } from '@/utils/i18n';

import { lengthInWords } from './length';

/** How a zone stands to the zone `here`: "Tomorrow · 4 hr 30 min ahead". */
export function zoneGap(now: Instant, zone: string, here: string): string {
  const ahead = offsetAt(now, zone) - offsetAt(now, here);
  if (ahead === 0) return t('tools.world.sameTime');
  return dotted(
    relativeDay(toWall(now, zone).date, toWall(now, here).date),
    t(`tools.world.${ahead > 0 ? 'ahead' : 'behind'}`, { length: lengthInWords(Math.abs(ahead)) })
  );
}
