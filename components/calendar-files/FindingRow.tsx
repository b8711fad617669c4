import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import { useServices } from '@/context/ServicesContext';
import type { Candidate, Finding } from '@/core/calendar-files/import.types';
import { formatTime } from '@/core/dates/format';
import { firstDateFrom, seriesOf } from '@/core/repeats/series';
import { repeatInWords } from '@/core/repeats/words';
import { marketCycle } from '@/data/marketCycle';
import { useDateLine } from '@/hooks/useMarketLabel';
import { useAlmanac } from '@/hooks/useReminders';
import { useToday } from '@/hooks/useToday';
import { dotted, t } from '@/utils/i18n';

function CandidateRow({ reminder, caveats }: Candidate) {
  const { uses24Hours } = useServices().device;
  const dateLine = useDateLine();
  const { date, time } = reminder.startAt;
  const next = firstDateFrom(seriesOf(date, reminder, useAlmanac()), useToday()) ?? date;
  return (
    <ListRow
      testID="finding"
      icon={reminder.kind === 'birthday' ? 'cake' : 'event'}
      tint="accent"
      title={reminder.title}
      detail={dotted(
        dateLine(next),
        formatTime(time, uses24Hours),
        reminder.repeat !== 'none' && repeatInWords(date, reminder, marketCycle)
      )}
    >
      {caveats.map((caveat) => (
        <AppText key={caveat} variant="meta" ink="warning">
          {t(`calendarFiles.caveats.${caveat}`)}
        </AppText>
      ))}
    </ListRow>
  );
}

export function FindingRow({ finding }: { finding: Finding }) {
  if ('reminder' in finding) return <CandidateRow {...finding} />;
  const isOver = finding.reason === 'past' || finding.reason === 'cancelled';
  return (
    <ListRow
      testID="finding"
      icon={isOver ? 'history' : 'event-busy'}
      tint={isOver ? 'neutral' : 'warning'}
      title={finding.title}
      detail={t(`calendarFiles.reasons.${finding.reason}`)}
    />
  );
}
