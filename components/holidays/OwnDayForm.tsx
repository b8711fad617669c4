import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ChoiceChips } from '@/components/ui/Chip';
import { DiscardGuard } from '@/components/ui/DiscardGuard';
import { Field } from '@/components/ui/Field';
import { FormScreen } from '@/components/ui/FormScreen';
import { DateField } from '@/components/ui/MomentFields';
import { TextField } from '@/components/ui/TextField';
import { addDays, clampToCovered, daysBetween } from '@/core/dates/civil';
import { OWN_LIMITS, spellProblem, withSpell, type OwnSpell } from '@/core/days-off/ownDays';
import { useStored } from '@/hooks/useStored';
import { useToday } from '@/hooks/useToday';
import { ownDaysOffRecord } from '@/services/holidays/holidays.records';
import { t } from '@/utils/i18n';

export function OwnDayForm() {
  const today = clampToCovered(useToday());
  const [own, update] = useStored(ownDaysOffRecord);
  const [edited, setEdited] = useState<OwnSpell | null>(null);
  const [saved, setSaved] = useState(false);
  const spell = edited ?? { from: today, to: today, off: true, name: '' };
  const edit = (part: Partial<OwnSpell>) => setEdited({ ...spell, ...part });
  const problem = spellProblem(own, spell);
  const error = problem && t(`holidays.own.problems.${problem}`, OWN_LIMITS);
  const extraDays = Math.max(0, daysBetween(spell.from, spell.to));

  function save() {
    void update((all) => withSpell(all, spell));
    setSaved(true);
  }

  return (
    <FormScreen
      kind="modal"
      title={t('holidays.own.add')}
      footer={<Button label={t('common.save')} disabled={!!problem} onPress={save} />}
    >
      <Field label={t('holidays.own.kind')}>
        <ChoiceChips
          label={t('holidays.own.kind')}
          options={[
            { value: true, label: t('holidays.own.off') },
            { value: false, label: t('holidays.own.working') },
          ]}
          value={spell.off}
          onChange={(off) => edit({ off })}
        />
      </Field>
      <DateField
        label={t('holidays.own.from')}
        value={spell.from}
        onChange={(from) => edit({ from, to: clampToCovered(addDays(from, extraDays)) })}
      />
      <DateField
        label={t('holidays.own.to')}
        value={spell.to}
        error={problem === 'nameLength' ? null : error}
        onChange={(to) => edit({ to })}
      />
      <TextField
        label={t('holidays.own.name')}
        value={spell.name}
        error={problem === 'nameLength' ? error : null}
        onChange={(name) => edit({ name })}
      />
      <DiscardGuard edited={edited !== null} finished={saved} />
    </FormScreen>
  );
}
