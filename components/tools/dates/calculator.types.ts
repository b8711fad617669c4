import type { TypedOffset } from '@/core/calculator/offset';
import type { FollowedCountry } from '@/core/countries/following';
import type { DateRange, MarketDay } from '@/types/date.types';
import type { MarketNth } from '@/types/repeat.types';

/** What the user has entered. The modes share it, so moving between them loses nothing. */
export interface Entries extends DateRange, TypedOffset {
  place: FollowedCountry;
  countFirst: boolean;
  nth: MarketNth;
  marketDay: MarketDay;
  year: number;
  month: number;
}

export interface ModeProps {
  entries: Entries;
  change(part: Partial<Entries>): void;
}
