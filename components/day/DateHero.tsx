import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Hero } from '@/components/ui/Card';
import { Emblem } from '@/components/ui/Emblem';
import { hasLargeText } from '@/components/ui/largeText';
import { Column, Row } from '@/components/ui/Layout';
import { IconSize, Size, Space } from '@/constants/theme/Metrics';
import { formatDate } from '@/core/dates/format';
import { marketCycle } from '@/data/marketCycle';
import { useMarketLabel } from '@/hooks/useMarketLabel';
import { useSecondDate } from '@/hooks/useSecondDate';
import { MARKET_DAYS, type CivilDate } from '@/types/date.types';
import { t } from '@/utils/i18n';

import { HomeHoliday } from './HomeHoliday';

/** A date with its market day and home holiday, at the head of a day's list. */
export function DateHero({ date, children }: { date: CivilDate; children?: ReactNode }) {
  const market = useMarketLabel()(date);
  const second = useSecondDate(date);
  const large = hasLargeText();
  return (
    <Hero testID="date-hero">
      <Row gap="md" wrap={large}>
        <Column grow gap="xxs" accessible>
          <AppText variant="section" ink="accent">
            {formatDate(date, 'weekday')}
          </AppText>
          <AppText variant="figure">{formatDate(date, 'long')}</AppText>
          {second && <AppText variant="meta">{second}</AppText>}
        </Column>
        {market && (
          <Column
            gap="sm"
            accessible
            role="img"
            aria-label={t('dates.marketDay', { name: market })}
            style={[styles.market, large && styles.beneath]}
          >
            <Emblem size={IconSize.tab} lit={MARKET_DAYS.indexOf(marketCycle.on(date))} />
            <AppText variant="row">{market}</AppText>
          </Column>
        )}
      </Row>
      <HomeHoliday date={date} />
      {children}
    </Hero>
  );
}

const styles = StyleSheet.create({
  market: { alignItems: 'center', minWidth: Size.button, paddingTop: Space.xs },
  beneath: { flexDirection: 'row', width: '100%', gap: Space.md },
});
