import { useState } from 'react';

import { TaskProblem } from '@/components/backup/TaskProblem';
import { RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { useServices } from '@/context/ServicesContext';
import { yearlyFinding } from '@/core/calendar-files/cards';
import type { Finding, Here } from '@/core/calendar-files/import.types';
import { planImport, readCalendarFile, type ImportPlan } from '@/core/calendar-files/importPlan';
import { toWall } from '@/core/dates/zones';
import { useAlmanac } from '@/hooks/useReminders';
import { useTask } from '@/hooks/useTask';
import { pickText } from '@/services/files/pickText';
import { remindersRecord } from '@/services/reminders/reminders.records';
import { t } from '@/utils/i18n';
import { Refusal } from '@/utils/refusal';

import { ImportSheet } from './ImportSheet';

export function Imports() {
  const { files, contacts, clock, vault, device } = useServices();
  const almanac = useAlmanac();
  const task = useTask();
  const [plan, setPlan] = useState<ImportPlan | null>(null);
  const [denied, setDenied] = useState(false);

  function preview(read: (here: Here) => Finding[]) {
    const zone = clock.zone();
    const findings = read({ now: toWall(clock.now(), zone), zone, almanac });
    setPlan(planImport(findings, vault.open(remindersRecord).get()));
  }

  async function fromFile() {
    const text = await pickText(files);
    if (text !== null) preview((here) => readCalendarFile(text, here));
  }

  async function fromContact() {
    const person = await contacts.pick();
    setDenied(person === 'denied');
    if (typeof person === 'string') return;
    const { name, birthday } = person;
    if (!birthday) throw new Refusal(t('calendarFiles.bringIn.noBirthday', { name }));
    preview(({ now }) => [yearlyFinding(name, 'birthday', birthday, now.date)]);
  }

  return (
    <Section
      title={t('calendarFiles.bringIn.heading')}
      footnote={t('calendarFiles.bringIn.footnote')}
    >
      <RowGroup>
        <ListRow
          icon="file-open"
          tint="accent"
          title={t('calendarFiles.bringIn.file')}
          detail={t('calendarFiles.bringIn.fileDetail')}
          disabled={task.busy}
          onPress={() => task.run('backup.file.unopened', fromFile)}
        />
        <ListRow
          icon="cake"
          tint="accent"
          title={t('calendarFiles.bringIn.contact')}
          detail={t('calendarFiles.bringIn.contactDetail')}
          disabled={task.busy}
          onPress={() => task.run('calendarFiles.bringIn.contactFailed', fromContact)}
        />
      </RowGroup>
      <TaskProblem task={task} />
      {denied && (
        <Notice
          text={t('calendarFiles.bringIn.denied')}
          action={{ label: t('common.openSettings'), onPress: device.openSettings }}
        />
      )}
      {plan && <ImportSheet plan={plan} onClose={() => setPlan(null)} />}
    </Section>
  );
}
