import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { Flag } from '@/components/countries/Flag';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Space } from '@/constants/theme/Metrics';
import { useViewer } from '@/hooks/useSetting';
import { KINDS } from '@/types/observance.types';
import { t } from '@/utils/i18n';

import { KindDot } from './KindDot';

export const MonthLegend = memo(function MonthLegend({ ownDays }: { ownDays: boolean }) {
  const { home } = useViewer();
  return (
    <Row aria-hidden wrap style={styles.legend}>
      {KINDS.map((kind) => (
        <Row key={kind} gap="xs">
          <KindDot kind={kind} />
          <AppText variant="tiny" ink="muted">
            {t(`observances.kinds.${kind}`)}
          </AppText>
        </Row>
      ))}
      <Row gap="xs">
        {home && <Flag code={home} variant="tiny" />}
        <AppText variant="tiny" ink="muted">
          {t('holidays.types.public')}
        </AppText>
      </Row>
      {ownDays && (
        <Row gap="xs">
          <Icon name="weekend" size="xs" ink="accent" />
          <AppText variant="tiny" ink="muted">
            {t('holidays.reasons.ownDayOff')}
          </AppText>
        </Row>
      )}
    </Row>
  );
});

const styles = StyleSheet.create({ legend: { justifyContent: 'center', marginTop: Space.sm } });
