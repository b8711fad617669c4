import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { TaskProblem } from '@/components/backup/TaskProblem';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Segments } from '@/components/ui/Segments';
import { Sheet } from '@/components/ui/Sheet';
import { ignoreSecondTap } from '@/components/ui/TapShield';
import { Space } from '@/constants/theme/Metrics';
import { useServices } from '@/context/ServicesContext';
import type { Finding } from '@/core/calendar-files/import.types';
import type { ImportPlan } from '@/core/calendar-files/importPlan';
import { ALL_DAY_TIME } from '@/core/calendar-files/timing';
import { formatTime } from '@/core/dates/format';
import { useTask } from '@/hooks/useTask';
import { useUndoToast } from '@/hooks/useUndoToast';
import { addImported } from '@/services/files/calendars';
import { t } from '@/utils/i18n';

import { FindingRow } from './FindingRow';

const VIEWS = ['fresh', 'leftOut', 'present'] as const;

export function ImportSheet({ plan, onClose }: { plan: ImportPlan; onClose(): void }) {
  const services = useServices();
  const undoToast = useUndoToast();
  const task = useTask();
  const views = VIEWS.filter((name) => plan[name].length > 0);
  const [view, setView] = useState<keyof ImportPlan>(views[0] ?? 'fresh');
  const count = plan.fresh.length;
  const time = formatTime(ALL_DAY_TIME, services.device.uses24Hours);

  async function add() {
    const undo = await addImported(services, plan.fresh);
    ignoreSecondTap();
    onClose();
    undoToast(t('calendarFiles.preview.added', { count }), undo);
  }

  return (
    <Sheet
      title={t('calendarFiles.preview.title')}
      onClose={onClose}
      ownScrolling
      toolbar={
        <Segments<keyof ImportPlan>
          label={t('calendarFiles.preview.views')}
          options={views.map((value) => ({
            value,
            label: t(`calendarFiles.preview.${value}`, { count: plan[value].length }),
          }))}
          value={view}
          onChange={setView}
        />
      }
      footer={
        <>
          <TaskProblem task={task} />
          <Button
            label={t('calendarFiles.preview.add', { count })}
            disabled={count === 0 || task.busy}
            onPress={() => task.run('calendarFiles.preview.notStored', add)}
          />
        </>
      }
    >
      <BottomSheetFlatList<Finding>
        key={view}
        data={plan[view]}
        windowSize={5}
        tabIndex={0}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <AppText variant="meta" ink="muted" style={styles.note}>
            {t(`calendarFiles.preview.notes.${view}`, { time })}
          </AppText>
        }
        renderItem={({ item }: { item: Finding }) => <FindingRow finding={item} />}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: Space.xs },
  note: { paddingHorizontal: Space.md, paddingBottom: Space.xs },
});
