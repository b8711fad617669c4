import { useRef } from 'react';

import { AlarmStyleNotice } from '@/components/alarms/AlarmStyleNotice';
import { ItemForm } from '@/components/reminders/ItemForm';
import { RowGroup } from '@/components/ui/Card';
import { ChoiceChips } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { Column } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { TextField } from '@/components/ui/TextField';
import { useServices } from '@/context/ServicesContext';
import { withKind } from '@/core/reminders/draft';
import { REMINDER_KINDS, REMINDER_STYLES, type Reminder } from '@/core/reminders/reminder';
import { useReminderForm, type Prefill } from '@/hooks/useReminderForm';
import { reminderBook } from '@/services/reminders/reminderBook';
import { t } from '@/utils/i18n';

import { FirePreview } from './FirePreview';
import { LinkedObservance } from './LinkedObservance';
import { RepeatChoice } from './RepeatChoice';
import { NoticeChoice, SnoozeChoice } from './RingChoices';
import { WhenFields } from './WhenFields';

interface Props {
  saved: Reminder | undefined;
  prefill: Prefill;
}

export function ReminderForm({ saved, prefill }: Props) {
  const form = useReminderForm(saved, prefill);
  const { draft, setDraft } = form;
  const titleHeight = useRef(0);

  function save() {
    const problems = form.save();
    if (!problems) return null;
    return problems.title || form.noRoom ? 0 : titleHeight.current;
  }

  return (
    <ItemForm
      subject="reminders"
      saved={saved}
      edited={form.edited}
      onSave={save}
      remove={reminderBook(useServices()).remove}
    >
      {!!form.noRoom && <Notice text={form.noRoom} />}
      <Column
        gap="sm"
        onLayout={({ nativeEvent }) => (titleHeight.current = nativeEvent.layout.height)}
      >
        <TextField
          label={t('reminders.form.title')}
          placeholder={t(`reminders.form.examples.${draft.kind}`)}
          value={draft.title}
          error={form.problems.title}
          enterKeyHint="done"
          onChange={(title: string) => setDraft({ ...draft, title })}
        />
        <ChoiceChips
          label={t('reminders.form.kind')}
          options={REMINDER_KINDS.map((value) => ({ value, label: t(`reminders.kinds.${value}`) }))}
          value={draft.kind}
          onChange={(kind) => setDraft(withKind(draft, kind, form.now))}
        />
      </Column>
      <WhenFields {...form} />
      <Field
        label={t('reminders.style.label')}
        hint={draft.style === 'alarm' ? t('reminders.style.alarmHint') : null}
      >
        <ChoiceChips
          label={t('reminders.style.label')}
          options={REMINDER_STYLES.map((value) => ({
            value,
            label: t(`reminders.style.${value}`),
          }))}
          value={draft.style}
          onChange={(style) => setDraft({ ...draft, style })}
        />
      </Field>
      {draft.style === 'alarm' && <AlarmStyleNotice />}
      <RowGroup>
        <RepeatChoice {...form} />
        <NoticeChoice {...form} />
        <SnoozeChoice {...form} />
        <LinkedObservance {...form} />
      </RowGroup>
      <FirePreview {...form} />
    </ItemForm>
  );
}
