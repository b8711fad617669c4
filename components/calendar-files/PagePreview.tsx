import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Radius, Size, Space } from '@/constants/theme/Metrics';
import { dayOf } from '@/core/dates/civil';
import { formatDate, weekdayName } from '@/core/dates/format';
import { weekdaysFrom } from '@/core/dates/ranges';
import type { MonthPage, PrintedDay } from '@/core/print/monthPage';
import { themedStyles } from '@/hooks/themedStyles';
import { t } from '@/utils/i18n';

function Cell({ day }: { day: PrintedDay | null }) {
  const styles = useStyles();
  if (!day) return <View style={styles.cell} />;
  const off = day.entries[0]?.kind === 'holiday';
  return (
    <View style={[styles.cell, off && styles.off]}>
      <AppText variant="badge" ink={off ? 'accent' : 'text'} allowFontScaling={false}>
        {dayOf(day.date)}
      </AppText>
      {!!day.market && (
        <AppText variant="tiny" ink="muted" allowFontScaling={false} numberOfLines={1}>
          {day.market}
        </AppText>
      )}
      {day.entries.map(({ kind }, i) => (
        <View key={i} style={[styles.line, styles[kind]]} />
      ))}
    </View>
  );
}

/** The page in small, with a line for each entry. */
export const PagePreview = memo(function PagePreview({
  month,
  weekStart,
  weeks,
}: Pick<MonthPage, 'month' | 'weekStart' | 'weeks'>) {
  const styles = useStyles();
  const label = t('calendarFiles.print.preview', { month: formatDate(month, 'monthYear') });
  return (
    <Card bare accessible role="img" aria-label={label} style={styles.page}>
      <View style={styles.week}>
        {weekdaysFrom(weekStart).map((day) => (
          <AppText key={day} variant="tiny" center allowFontScaling={false} style={styles.name}>
            {weekdayName(day, 'weekdayShort')}
          </AppText>
        ))}
      </View>
      {weeks.map((week, row) => (
        <View key={row} style={styles.week}>
          {week.map((day, column) => (
            <Cell key={column} day={day} />
          ))}
        </View>
      ))}
    </Card>
  );
});

const useStyles = themedStyles((palette) => ({
  page: { paddingHorizontal: Space.sm, paddingBottom: Space.sm },
  week: { flexDirection: 'row' },
  name: { flex: 1, paddingVertical: Space.sm },
  cell: {
    flex: 1,
    minHeight: Size.target,
    padding: Space.xs,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: palette.hairline,
  },
  off: { backgroundColor: palette.tints.accent.wash },
  line: {
    height: Space.xxs,
    marginTop: Space.xxs,
    borderRadius: Radius.full,
  },
  observance: { backgroundColor: palette.tints.neutral.outline },
  meeting: { backgroundColor: palette.text },
  holiday: { backgroundColor: palette.tints.accent.solid },
}));
