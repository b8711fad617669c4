import { useState } from 'react';
import * as v from 'valibot';

import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/Dialog';
import { ignoreSecondTap } from '@/components/ui/TapShield';
import { TextField } from '@/components/ui/TextField';
import { useWorldClocks } from '@/hooks/useWorldClocks';
import { clockLabelSchema, type WorldClock } from '@/services/tools/worldClocks.records';
import { t } from '@/utils/i18n';

/** Labels a clock or removes it. */
export function ClockDialog({ clock, onClose }: { clock: WorldClock; onClose(): void }) {
  const { rename, remove } = useWorldClocks();
  const [text, setText] = useState(clock.label);
  const [tried, setTried] = useState(false);
  const read = v.safeParse(clockLabelSchema, text);

  function finish() {
    ignoreSecondTap();
    onClose();
  }

  function save() {
    if (!read.success) return setTried(true);
    rename(clock.id, read.output);
    finish();
  }

  return (
    <ConfirmDialog
      title={clock.city}
      confirmLabel={t('common.save')}
      onConfirm={save}
      onClose={onClose}
    >
      <TextField
        label={t('tools.world.label')}
        value={text}
        onChange={setText}
        onSubmitEditing={save}
        error={tried ? read.issues?.[0].message : null}
        selectTextOnFocus
      />
      <Button
        look="danger"
        icon="delete-outline"
        label={t('tools.world.remove')}
        onPress={() => {
          remove(clock);
          finish();
        }}
      />
    </ConfirmDialog>
  );
}
