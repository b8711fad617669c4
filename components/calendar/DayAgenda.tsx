import { DayObservances } from '@/components/observances/DayObservances';
import type { CivilDate } from '@/types/date.types';

export function DayAgenda({ date }: { date: CivilDate }) {
  return <DayObservances date={date} />;
}
