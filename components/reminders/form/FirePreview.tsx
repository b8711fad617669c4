import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { useServices } from '@/context/ServicesContext';
import { formatDate, formatTime } from '@/core/dates/format';
import { ageInWords, noticesInWords } from '@/core/reminders/words';
import { useDateLine } from '@/hooks/useMarketLabel';
import type { ReminderFormState } from '@/hooks/useReminderForm';
import type { CivilDate } from '@/types/date.types';
import { dotted, t } from '@/utils/i18n';
import { compareText, toggled } from '@/utils/lists';

/** The next fires, where any one date of a repeat can be skipped and brought back. */
export function FirePreview({ draft, setDraft, reminder, fires, now }: ReminderFormState) {
  const dateLine = useDateLine();
  const time = formatTime(draft.startAt.time, useServices().device.uses24Hours);
  const skipped = reminder.skipped.filter((date) => date >= now.date);

  const toggle = (action: 'skip' | 'restore', date: CivilDate) => (
    <Button
      inline
      look="plain"
      label={t(`reminders.preview.${action}`)}
      aria-label={t(`reminders.preview.${action}Date`, { date: formatDate(date, 'long') })}
      onPress={() => setDraft({ ...draft, skipped: toggled(draft.skipped, date) })}
    />
  );

  const rung = fires.map(({ at, date, daysBefore, age }) => (
    <ListRow
      key={at.date}
      testID="fire"
      title={dateLine(at.date)}
      detail={dotted(time, daysBefore > 0 ? noticesInWords([daysBefore]) : ageInWords(age))}
      actions={draft.repeat !== 'none' && daysBefore === 0 && toggle('skip', date)}
    />
  ));
  const leftOut = skipped.map((date) => (
    <ListRow key={`${date}/skipped`} title={dateLine(date)} actions={toggle('restore', date)}>
      <Badge icon="notifications-off" tint="warning" label={t('reminders.preview.skipped')} />
    </ListRow>
  ));
  // A skipped date keeps its place, so that a double tap cannot skip the next one too.
  const rows = [...rung, ...leftOut].sort((a, b) => compareText(a.key ?? '', b.key ?? ''));

  return (
    <Section title={t('reminders.preview.title')}>
      {fires.length === 0 && <Notice text={t('reminders.preview.nothing')} />}
      {rows.length > 0 && <RowGroup>{rows}</RowGroup>}
    </Section>
  );
}
