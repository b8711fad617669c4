import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Layout';
import { IconSize, Space } from '@/constants/theme/Metrics';
import type { Heat } from '@/core/days-off/heat';
import { countryName } from '@/data/countries/names';
import { themedStyles } from '@/hooks/themedStyles';
import { useViewer } from '@/hooks/useSetting';
import { t } from '@/utils/i18n';

const ABROAD = ['one', 'few', 'many'] as const;

export function HeatLegend() {
  const styles = useHeatStyles();
  const { home, followed } = useViewer();
  const swatch = (level: Heat, label: string) => (
    <Row key={level} gap="xs">
      <View style={[styles.swatch, styles[level]]} />
      <AppText variant="badge" ink="muted" style={styles.label}>
        {label}
      </AppText>
    </Row>
  );
  return (
    <View aria-hidden testID="heat-legend" style={styles.legend}>
      {swatch('home', t('holidays.keptIn.public', { places: countryName(home ?? '') }))}
      {followed.length > 0 && (
        <Row wrap gap="xs">
          <AppText variant="badge" ink="muted">
            {t('calendar.heat.abroad')}
          </AppText>
          {ABROAD.map((level) => swatch(level, t(`calendar.heat.levels.${level}`)))}
        </Row>
      )}
    </View>
  );
}

export const useHeatStyles = themedStyles((palette) => {
  // The strongest shade on which each theme's own text still reads at 4.5:1.
  const backgroundColor = palette.dark ? palette.fill : palette.tints.accent.solid;
  return {
    one: { backgroundColor, opacity: palette.dark ? 0.28 : 0.18 },
    few: { backgroundColor, opacity: palette.dark ? 0.46 : 0.38 },
    many: { backgroundColor, opacity: 0.64 },
    home: { backgroundColor },
    legend: { flexGrow: 1, flexShrink: 1, flexBasis: 200, gap: Space.xs },
    swatch: { width: IconSize.xs, height: IconSize.xs, borderRadius: Space.xs },
    label: { flexShrink: 1 },
  };
});
