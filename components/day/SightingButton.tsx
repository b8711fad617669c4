import { router } from 'expo-router';
import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ChoiceChips } from '@/components/ui/Chip';
import { ConfirmDialog } from '@/components/ui/Dialog';
import { Links } from '@/constants/Links';
import { formatDate } from '@/core/dates/format';
import { useSighting } from '@/hooks/useSighting';
import type { CivilDate } from '@/types/date.types';
import type { Occurrence } from '@/types/observance.types';
import { t } from '@/utils/i18n';

export function SightingButton({ occurrence }: { occurrence: Occurrence }) {
  const { choices, moveTo } = useSighting(occurrence);
  const [choice, setChoice] = useState<CivilDate | null>(null);
  const { id, name } = occurrence.observance;

  function confirm(date: CivilDate) {
    setChoice(null);
    moveTo(date);
    router.setParams(Links.day(date, id).params);
  }

  return (
    <>
      <Button
        inline
        look="quiet"
        icon="edit-calendar"
        label={t('observances.detail.move')}
        onPress={() => setChoice(occurrence.date)}
      />
      {choice && (
        <ConfirmDialog
          title={t('observances.detail.moveTitle', { name })}
          body={t('observances.detail.moveBody')}
          confirmLabel={t('common.save')}
          onConfirm={() => confirm(choice)}
          onClose={() => setChoice(null)}
        >
          <ChoiceChips
            label={t('observances.detail.move')}
            options={choices.map((value) => ({ value, label: formatDate(value, 'short') }))}
            value={choice}
            onChange={setChoice}
          />
        </ConfirmDialog>
      )}
    </>
  );
}
