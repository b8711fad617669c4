import { RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { useServices } from '@/context/ServicesContext';
import { useTask } from '@/hooks/useTask';
import { openBackup, type Backup } from '@/services/backup/restore';
import { pickText } from '@/services/files/pickText';
import { t } from '@/utils/i18n';

import { TaskProblem } from './TaskProblem';

export function BackupChooser({ onOpened }: { onOpened(backup: Backup): void }) {
  const { files } = useServices();
  const task = useTask();

  async function choose() {
    const text = await pickText(files);
    if (text !== null) onOpened(openBackup(text));
  }

  return (
    <>
      <TaskProblem task={task} />
      <RowGroup>
        <ListRow
          icon="settings-backup-restore"
          title={t('backup.restore.action')}
          detail={t('backup.restore.detail')}
          disabled={task.busy}
          onPress={() => task.run('backup.file.unopened', choose)}
        />
      </RowGroup>
    </>
  );
}
