import { useState } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Hero } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useServices } from '@/context/ServicesContext';
import { useTask } from '@/hooks/useTask';
import { shareBackup } from '@/services/backup/backUp';
import type { Backup } from '@/services/backup/restore';
import { t } from '@/utils/i18n';

import { BackupChooser } from './BackupChooser';
import { RestoreSheet } from './RestoreSheet';
import { TaskProblem } from './TaskProblem';

export function BackupScreen() {
  const services = useServices();
  const saving = useTask();
  const [backup, setBackup] = useState<Backup | null>(null);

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
        <BackupChooser onOpened={setBackup} />
      </Section>
      {backup && <RestoreSheet backup={backup} onClose={() => setBackup(null)} />}
    </Screen>
  );
}
