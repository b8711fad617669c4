import { useMemo, useState } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { ignoreSecondTap } from '@/components/ui/TapShield';
import { useServices } from '@/context/ServicesContext';
import { useToast } from '@/context/ToastContext';
import type { Tally } from '@/core/backup/merge';
import { useDateLine } from '@/hooks/useMarketLabel';
import { useSetting } from '@/hooks/useSetting';
import { useTask } from '@/hooks/useTask';
import type { PartLabel } from '@/services/backup/parts';
import { isNewPhone, previewRestore, restore, type Backup } from '@/services/backup/restore';
import { dotted, t } from '@/utils/i18n';

import { TaskProblem } from './TaskProblem';

const OUTCOMES = ['added', 'present', 'noRoom'] as const;

function PartRow({ label, ...tally }: Tally & { label: PartLabel }) {
  const counts = OUTCOMES.filter((outcome) => tally[outcome] > 0).map((outcome) =>
    t(`backup.restore.${outcome}`, { count: tally[outcome] })
  );
  return (
    <Row gap="md" accessible testID={`part-${label}`}>
      {tally.added > 0 ? <Icon name="add-circle" ink="success" /> : <Icon name="remove" />}
      <Column grow gap="xxs">
        <AppText variant="label">{t(`backup.parts.${label}`)}</AppText>
        <AppText variant="meta" ink={tally.noRoom > 0 ? 'warning' : 'muted'}>
          {dotted(...counts)}
        </AppText>
      </Column>
    </Row>
  );
}

export function RestoreSheet({ backup, onClose }: { backup: Backup; onClose(): void }) {
  const services = useServices();
  const toast = useToast();
  const dateLine = useDateLine();
  const task = useTask();
  const isFirstRun = useSetting('countries')[0].length === 0;
  const [withSettings, setWithSettings] = useState(() => isFirstRun || isNewPhone(services.vault));
  const rows = useMemo(
    () => previewRestore(services, backup, withSettings),
    [services, backup, withSettings]
  );

  async function confirm() {
    await restore(services, backup, withSettings);
    ignoreSecondTap();
    onClose();
    toast({ text: t('backup.restore.done') });
  }

  return (
    <Sheet
      title={t('backup.restore.title')}
      onClose={onClose}
      toolbar={
        <AppText variant="note" ink="muted">
          {t('backup.restore.madeOn', { date: dateLine(backup.madeOn, 'long') })}
        </AppText>
      }
      footer={
        <>
          <TaskProblem task={task} />
          <Button
            label={t('backup.restore.confirm')}
            disabled={task.busy}
            onPress={() => task.run('backup.notStored', confirm)}
          />
        </>
      }
    >
      {backup.unreadable > 0 && (
        <Notice text={t('backup.restore.unreadable', { count: backup.unreadable })} />
      )}
      <RowGroup>
        <SwitchRow
          title={t('backup.restore.settings')}
          detail={t('backup.restore.settingsDetail')}
          value={withSettings}
          disabled={task.busy}
          onChange={setWithSettings}
        />
      </RowGroup>
      <Column>
        {rows.map((row) => (
          <PartRow key={row.label} {...row} />
        ))}
      </Column>
    </Sheet>
  );
}
