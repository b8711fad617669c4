import { useLocalSearchParams } from 'expo-router';

import { ReminderForm } from '@/components/reminders/form/ReminderForm';
import { DeadEnd } from '@/components/shell/DeadEnd';
import { isCovered, parseCivil } from '@/core/dates/civil';
import { useAsOpened } from '@/hooks/useAsOpened';
import { remindersRecord } from '@/services/reminders/reminders.records';
import { t } from '@/utils/i18n';

export default function ReminderRoute() {
  const params = useLocalSearchParams();
  // A parameter that a link repeats arrives as a list.
  const param = (name: string) => [params[name]].flat()[0] ?? '';
  const id = param('id');
  const saved = useAsOpened(remindersRecord, id);
  if (!saved && id !== 'new') {
    return <DeadEnd title={t('reminders.form.gone.title')} body={t('reminders.form.gone.body')} />;
  }

  const date = parseCivil(param('date'));
  const prefill = {
    date: date && isCovered(date) ? date : undefined,
    title: param('title'),
    observanceId: param('observanceId'),
  };
  return <ReminderForm key={id} saved={saved} prefill={prefill} />;
}
