import { useState } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button, RoundButton } from '@/components/ui/Button';
import { Hero, RowGroup } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Column, Row } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { Sections } from '@/components/ui/Screen';
import { SectionLabel } from '@/components/ui/Section';
import { useDateLine } from '@/hooks/useMarketLabel';
import { useToday } from '@/hooks/useToday';
import { useWorldClocks } from '@/hooks/useWorldClocks';
import type { WorldClock } from '@/services/tools/worldClocks.records';
import { t } from '@/utils/i18n';

import { CityRow } from './CityRow';
import { CitySheet } from './CitySheet';
import { ClockDialog } from './ClockDialog';
import { ZoneTime } from './ZoneTime';

export function WorldView() {
  const { clocks, move } = useWorldClocks();
  const dateLine = useDateLine();
  const today = useToday();
  const [adding, setAdding] = useState(false);
  const [ordering, setOrdering] = useState(false);
  const [opened, setOpened] = useState<WorldClock | null>(null);

  const add = {
    label: t('tools.world.add'),
    onPress() {
      setOrdering(false);
      setAdding(true);
    },
  };

  const orderRow = (city: WorldClock, i: number) => (
    <ListRow
      key={city.id}
      title={city.label}
      onPress={() => setOpened(city)}
      actions={
        <>
          <RoundButton
            look="plain"
            icon="arrow-upward"
            label={t('common.moveUp', { name: city.label })}
            disabled={i === 0}
            onPress={() => move(i, i - 1)}
          />
          <RoundButton
            look="plain"
            icon="arrow-downward"
            label={t('common.moveDown', { name: city.label })}
            disabled={i === clocks.length - 1}
            onPress={() => move(i, i + 1)}
          />
        </>
      }
    />
  );

  return (
    <Sections>
      <Hero>
        <Column gap="xxs" accessible>
          <AppText variant="section" ink="accent">
            {t('tools.world.here')}
          </AppText>
          <ZoneTime />
          <AppText variant="row">{dateLine(today, 'weekdayDayMonth')}</AppText>
        </Column>
      </Hero>
      {clocks.length === 0 ? (
        <EmptyState
          icon="public"
          title={t('tools.world.emptyTitle')}
          body={t('tools.world.emptyBody')}
          action={add}
        />
      ) : (
        <Column>
          <Row>
            <Column grow>
              <SectionLabel title={t('tools.world.cities')} />
            </Column>
            {(ordering || clocks.length > 1) && (
              <Button
                inline
                look="plain"
                label={t(ordering ? 'common.done' : 'tools.world.reorder')}
                onPress={() => setOrdering(!ordering)}
              />
            )}
          </Row>
          <RowGroup>
            {clocks.map((city, i) =>
              ordering ? (
                orderRow(city, i)
              ) : (
                <CityRow key={city.id} city={city} onPress={() => setOpened(city)} />
              )
            )}
          </RowGroup>
          <Button look="outline" icon="add" {...add} />
          <AppText variant="meta" ink="muted">
            {t('tools.world.footnote')}
          </AppText>
        </Column>
      )}
      {adding && <CitySheet onClose={() => setAdding(false)} />}
      {opened && <ClockDialog clock={opened} onClose={() => setOpened(null)} />}
    </Sections>
  );
}
