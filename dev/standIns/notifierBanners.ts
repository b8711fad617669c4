import { SECOND_MS } from '@/constants/Durations';
import type { Clock } from '@/services/clock/ports';
import type { Watchable } from '@/utils/cell';

import type { PhoneState } from './notifierPhone';

const SHOWN_MS = 6 * SECOND_MS;
const LOOK =
  'position:fixed;top:8px;left:8px;right:8px;z-index:9999;padding:12px 16px;border:0;' +
  'border-radius:16px;background:#2b2b36;color:#fff;font:14px/20px system-ui;text-align:left;' +
  'white-space:pre-line;cursor:pointer';

/** Draws each notification over the page as it arrives, where a phone's system would. */
export function showBanners(
  phone: Watchable<PhoneState>,
  clock: Clock,
  open: (id: string) => void
) {
  let seen = phone.get().shown;
  phone.subscribe(() => {
    const { shown } = phone.get();
    const fresh = shown === seen ? [] : shown.filter((fire) => !seen.includes(fire));
    seen = shown;
    for (const { id, title, style, details, shownAt } of fresh) {
      if (style !== 'notification' || clock.now() - shownAt > SHOWN_MS) continue;
      const banner = document.body.appendChild(document.createElement('button'));
      banner.dataset.testid = 'system-notification';
      banner.style.cssText = LOOK;
      banner.textContent = `${title}\n${details.body}`;
      banner.onclick = () => {
        banner.remove();
        open(id);
      };
      setTimeout(() => banner.remove(), SHOWN_MS);
    }
  });
}
