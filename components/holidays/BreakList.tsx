import { router } from 'expo-router';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { RowGroup } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { Links } from '@/constants/Links';
import { Radius, Size, Space } from '@/constants/theme/Metrics';
import { clampToCovered } from '@/core/dates/civil';
import type { Break } from '@/core/days-off/daysOff.types';
import { spellsOf } from '@/core/days-off/ownDays';
import { themedStyles } from '@/hooks/themedStyles';
import { useMarketLabel } from '@/hooks/useMarketLabel';
import { dotted, firstFew, spoken, t } from '@/utils/i18n';

import { spanText } from './describe';

const HOLIDAYS_NAMED = 2;

export function BreakList({ breaks }: { breaks: readonly Break[] }) {
  return (
    <RowGroup>
      {breaks.map((run) => (
        <BreakRow key={run.from} run={run} />
      ))}
    </RowGroup>
  );
}

function BreakRow({ run }: { run: Break }) {
  const styles = useStyles();
  const marketLabel = useMarketLabel();
  const { length, leave, names, missingYear } = run;
  const booked = spellsOf(leave.map((date) => ({ date, off: true, name: '' })));
  // "Eid al-Adha" stands for "Eid al-Adha Holiday" and "Eid al-Adha (observed)" too.
  const feasts = names.filter((name) => !names.some((other) => name.startsWith(`${other} `)));
  const badges = [
    run.midweek && t('holidays.breaks.midweek'),
    run.personal && t('holidays.breaks.personal'),
    run.estimated && t('holidays.breaks.estimated'),
    missingYear !== null && t('holidays.breaks.mayGrow', { year: missingYear }),
  ].filter((label) => label !== false);

  return (
    <ListRow
      testID="break"
      title={spanText(run)}
      detail={dotted(spanText(run, marketLabel), firstFew(feasts, HOLIDAYS_NAMED))}
      leading={
        <View style={styles.tile}>
          <AppText variant="figure" ink="accent">
            {length}
          </AppText>
          <AppText variant="badge" ink="accent">
            {t('holidays.breaks.days', { count: length })}
          </AppText>
        </View>
      }
      mark={null}
      onPress={() => router.navigate(Links.calendar(clampToCovered(run.from)))}
    >
      {leave.length > 0 && (
        <>
          <AppText variant="chip" ink="success">
            {t('holidays.breaks.deal', { count: leave.length, length })}
          </AppText>
          <AppText variant="meta">
            {t('holidays.breaks.book', { dates: spoken(...booked.map((days) => spanText(days))) })}
          </AppText>
        </>
      )}
      {badges.length > 0 && (
        <Row wrap gap="xs">
          {badges.map((label) => (
            <Badge key={label} label={label} />
          ))}
        </Row>
      )}
    </ListRow>
  );
}

const useStyles = themedStyles((palette) => ({
  tile: {
    alignItems: 'center',
    minWidth: Size.button,
    padding: Space.xs,
    borderRadius: Radius.tile,
    backgroundColor: palette.tints.accent.wash,
  },
}));
