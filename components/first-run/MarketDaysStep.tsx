import { StyleSheet } from 'react-native';

import { MarketDaysSwitch } from '@/components/settings/MarketDaysSwitch';
import { AppText } from '@/components/ui/AppText';
import { Card, Hero } from '@/components/ui/Card';
import { Emblem } from '@/components/ui/Emblem';
import { Column, Row } from '@/components/ui/Layout';
import { IconSize, Space } from '@/constants/theme/Metrics';
import { addDays } from '@/core/dates/civil';
import { formatDate } from '@/core/dates/format';
import { datesIn } from '@/core/dates/ranges';
import { marketCycle, marketDayName } from '@/data/marketCycle';
import { useToday } from '@/hooks/useToday';
import { MARKET_DAYS } from '@/types/date.types';

export function MarketDaysStep() {
  const today = useToday();
  return (
    <>
      <Hero>
        <Row wrap>
          {datesIn({ from: today, to: addDays(today, 3) }).map((date) => (
            <Column key={date} gap="sm" accessible style={styles.day}>
              <Emblem size={IconSize.tab} lit={MARKET_DAYS.indexOf(marketCycle.on(date))} />
              <AppText variant="row">{marketDayName(date)}</AppText>
              <AppText variant="meta">{formatDate(date, 'dayMonthShort')}</AppText>
            </Column>
          ))}
        </Row>
      </Hero>
      <Card bare>
        <MarketDaysSwitch />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  day: { flexGrow: 1, alignItems: 'center', paddingTop: Space.sm },
});
