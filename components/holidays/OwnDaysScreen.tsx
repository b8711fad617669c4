import { router } from 'expo-router';

import { Button, RoundButton } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { ignoreSecondTap } from '@/components/ui/TapShield';
import { formatDate } from '@/core/dates/format';
import { spellsOf, withoutSpell, withSpell, type OwnSpell } from '@/core/days-off/ownDays';
import { useMarketLabel } from '@/hooks/useMarketLabel';
import { useStored } from '@/hooks/useStored';
import { useToday } from '@/hooks/useToday';
import { useUndoToast } from '@/hooks/useUndoToast';
import { ownDaysOffRecord } from '@/services/holidays/holidays.records';
import { dotted, spoken, t } from '@/utils/i18n';

import { spanText } from './describe';
import { OwnWeekend } from './OwnWeekend';

export function OwnDaysScreen() {
  const [own, update] = useStored(ownDaysOffRecord);
  const marketLabel = useMarketLabel();
  const today = useToday();
  const offerUndo = useUndoToast();
  const spells = spellsOf(own.days);
  const comingFirst = [
    ...spells.filter(({ to }) => to >= today),
    ...spells.filter(({ to }) => to < today).reverse(),
  ];

  function row(spell: OwnSpell) {
    const kind = t(spell.off ? 'holidays.own.off' : 'holidays.own.working');
    const name = spell.name || kind;
    const dates = spanText(spell, (date) => formatDate(date, 'medium'));

    function remove() {
      void update((all) => withoutSpell(all, spell));
      ignoreSecondTap();
      offerUndo(t('holidays.own.removed', { name }), () => update((all) => withSpell(all, spell)));
    }

    return (
      <ListRow
        key={spell.from}
        testID="own-day"
        icon={spell.off ? 'beach-access' : 'work-outline'}
        tint={spell.off ? 'success' : 'neutral'}
        title={name}
        detail={dotted(!!spell.name && kind, dates, spanText(spell, marketLabel))}
        actions={
          <RoundButton
            look="plain"
            icon="delete-outline"
            label={t('holidays.own.remove', { name: spoken(name, dates) })}
            onPress={remove}
          />
        }
      />
    );
  }

  return (
    <Screen title={t('holidays.own.title')}>
      <OwnWeekend />
      <Section title={t('holidays.own.changes')} footnote={t('holidays.own.note')}>
        {/* In the footer, a double tap's second half would land on the form's Save. */}
        <Button
          icon="add"
          label={t('holidays.own.add')}
          onPress={() => router.navigate('/own-day')}
        />
        {spells.length > 0 ? (
          <RowGroup>{comingFirst.map(row)}</RowGroup>
        ) : (
          <EmptyState
            icon="edit-calendar"
            title={t('holidays.own.none')}
            body={t('holidays.own.noneBody')}
          />
        )}
      </Section>
    </Screen>
  );
}
