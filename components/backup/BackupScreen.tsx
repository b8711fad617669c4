import { useState } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Hero, RowGroup } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useServices } from '@/context/ServicesContext';
import { useTask } from '@/hooks/useTask';
import { shareBackup } from '@/services/backup/backUp';
import { openBackup, type Backup } from '@/services/backup/restore';
import { pickText } from '@/services/files/pickText';
import { t } from '@/utils/i18n';

import { RestoreSheet } from './RestoreSheet';
import { TaskProblem } from './TaskProblem';

export function BackupScreen() {
  const services = useServices();
  const saving = useTask();
  const opening = useTask();
  const [backup, setBackup] = useState<Backup | null>(null);

  async function choose() {
    const text = await pickText(services.files);
    if (text !== null) setBackup(openBackup(text));
  }

  return (
    <Screen title={t('backup.title')}>
      <Column>
        <Hero>
          <IconTile name="backup" tint="accent" />
          <AppText variant="heading" role="heading" aria-level={2}>
            {t('backup.save.heading')}
          </AppText>
          <AppText variant="note">{t('backup.save.body')}</AppText>
          <Button
            icon="ios-share"
            label={t('backup.save.action')}
            disabled={saving.busy}
            onPress={() => saving.run('backup.save.failed', () => shareBackup(services))}
          />
        </Hero>
        <TaskProblem task={saving} />
        <AppText variant="meta" ink="muted">
          {t('backup.save.advice')}
        </AppText>
      </Column>
      <Section title={t('backup.restore.heading')} footnote={t('backup.restore.footnote')}>
        <TaskProblem task={opening} />
        <RowGroup>
          <ListRow
            icon="settings-backup-restore"
            title={t('backup.restore.action')}
            detail={t('backup.restore.detail')}
            disabled={opening.busy}
            onPress={() => opening.run('backup.file.unopened', choose)}
          />
        </RowGroup>
      </Section>
      {backup && <RestoreSheet backup={backup} onClose={() => setBackup(null)} />}
    </Screen>
  );
}
