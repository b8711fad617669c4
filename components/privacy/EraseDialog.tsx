import { TaskProblem } from '@/components/backup/TaskProblem';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/Dialog';
import { useServices } from '@/context/ServicesContext';
import { useTask } from '@/hooks/useTask';
import { shareBackup } from '@/services/backup/backUp';
import { eraseEverything } from '@/services/backup/erase';
import { t } from '@/utils/i18n';

/** Erasing leads to first run, which takes this dialog away. */
export function EraseDialog({ onClose }: { onClose(): void }) {
  const services = useServices();
  const task = useTask();
  return (
    <ConfirmDialog
      title={t('privacy.erase.title')}
      body={t('privacy.erase.body')}
      confirmLabel={t('privacy.erase.confirm')}
      busy={task.busy}
      onConfirm={() => task.run('privacy.erase.failed', () => eraseEverything(services))}
      onClose={onClose}
    >
      <Button
        look="outline"
        icon="backup"
        label={t('privacy.erase.backUp')}
        disabled={task.busy}
        onPress={() => task.run('backup.save.failed', () => shareBackup(services))}
      />
      <TaskProblem task={task} />
    </ConfirmDialog>
  );
}
