import { Screen } from '@/components/ui/Screen';
import { t } from '@/utils/i18n';

import { ReminderExport, YearExports } from './Exports';
import { Imports } from './Imports';

export function CalendarFilesScreen() {
  return (
    <Screen title={t('calendarFiles.title')}>
      <Imports />
      <ReminderExport />
      <YearExports />
    </Screen>
  );
}
