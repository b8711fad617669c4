import type { FeedbackMessage } from '@/core/feedback/message';
import type { Watchable } from '@/utils/cell';

/** What came back, not yet checked: a captive portal answers too. */
export interface HolidayReply {
  body: unknown;
  coverage: unknown;
}

/** Emume's own server. Both calls reject on a failure or a refusal. */
export interface Api {
  holidays(country: string, year: number, signal: AbortSignal): Promise<HolidayReply>;
  sendFeedback(message: FeedbackMessage, signal: AbortSignal): Promise<void>;
}

export interface HolidayServices {
  /** Null in a build that was given no server address. */
  api: Api | null;
  /** Whether the phone has a connection. It says nothing of whether the server answers. */
  online: Watchable<boolean>;
  supportEmail: string | null;
}
