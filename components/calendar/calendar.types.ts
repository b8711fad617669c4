import type { CivilDate } from '@/types/date.types';

export interface SelectionProps {
  /** The selected date. */
  date: CivilDate;
  today: CivilDate;
  onSelect(date: CivilDate): void;
}
