import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ChoiceChips, ToggleChips } from '@/components/ui/Chip';
import { Dialog } from '@/components/ui/Dialog';
import type { IconName } from '@/components/ui/Icon';
import { noticesInWords } from '@/core/reminders/words';
import type { ReminderFormState } from '@/hooks/useReminderForm';
import { t } from '@/utils/i18n';
import { toggled } from '@/utils/lists';

import { amountOptions } from './amountOptions';
import { SummaryRow } from './SummaryRow';

const NOTICE_DAYS = [1, 2, 3, 4, 7, 14, 30];
const SNOOZE_MINUTES = [5, 10, 15, 20, 25, 30];

interface Props {
  icon: IconName;
  title: string;
  detail: string;
  children: ReactNode;
}

function DialogRow({ children, ...row }: Props) {
  return (
    <SummaryRow {...row}>
      {(close) => (
        <Dialog
          title={row.title}
          onClose={close}
          footer={<Button label={t('common.done')} onPress={close} />}
        >
          {children}
        </Dialog>
      )}
    </SummaryRow>
  );
}

export function NoticeChoice({ draft, setDraft }: ReminderFormState) {
  const title = t('reminders.notices.label');
  return (
    <DialogRow
      icon="notifications"
      title={title}
      detail={noticesInWords(draft.notices) ?? t('common.none')}
    >
      <AppText variant="note" ink="muted">
        {t('reminders.notices.hint')}
      </AppText>
      <ToggleChips
        label={title}
        options={amountOptions(NOTICE_DAYS, draft.notices, 'dates.days')}
        values={draft.notices}
        onToggle={(days) => setDraft({ ...draft, notices: toggled(draft.notices, days) })}
      />
    </DialogRow>
  );
}

export function SnoozeChoice({ draft, setDraft }: ReminderFormState) {
  const title = t('reminders.snooze.label');
  return (
    <DialogRow
      icon="snooze"
      title={title}
      detail={t('reminders.snooze.minutes', { count: draft.snoozeMin })}
    >
      <ChoiceChips
        label={title}
        options={amountOptions(SNOOZE_MINUTES, [draft.snoozeMin], 'reminders.snooze.minutes')}
        value={draft.snoozeMin}
        onChange={(snoozeMin) => setDraft({ ...draft, snoozeMin })}
      />
    </DialogRow>
  );
}
