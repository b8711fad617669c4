import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { hasLargeText } from '@/components/ui/largeText';
import { Size, Space } from '@/constants/theme/Metrics';
import { dayOf } from '@/core/dates/civil';
import { formatDate } from '@/core/dates/format';
import { useMarketLabel } from '@/hooks/useMarketLabel';
import type { CivilDate } from '@/types/date.types';

/** Weekday, day and market day, at the start of a row whose month is known. */
export function DateBlock({ date, highlighted }: { date: CivilDate; highlighted?: boolean }) {
  const market = useMarketLabel()(date);
  return (
    <View style={[styles.block, hasLargeText() && styles.line]}>
      <AppText variant="section" ink={highlighted ? 'accent' : 'muted'}>
        {formatDate(date, 'weekdayShort')}
      </AppText>
      <AppText variant="figure" ink={highlighted ? 'accent' : 'text'}>
        {dayOf(date)}
      </AppText>
      {market && (
        <AppText variant="badge" ink="muted">
          {market}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { alignItems: 'center', minWidth: Size.target },
  line: { flexDirection: 'row', gap: Space.sm, width: '100%' },
});
