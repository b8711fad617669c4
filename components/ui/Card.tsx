import { LinearGradient } from 'expo-linear-gradient';
import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { Radius, Space } from '@/constants/theme/Metrics';
import { usePalette } from '@/context/PaletteContext';
import { themedStyles } from '@/hooks/themedStyles';

/** A flat, outlined surface. `bare` leaves the padding to its content. */
export function Card({ bare, style, ...rest }: ViewProps & { bare?: boolean }) {
  const styles = useStyles();
  return <View style={[styles.card, !bare && styles.padded, style]} {...rest} />;
}

/** A card of rows with a hairline between them. */
export function RowGroup({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <Card bare>
      {Children.toArray(children).map((row, i) => (
        <Fragment key={isValidElement(row) ? row.key : i}>
          {i > 0 && <View style={styles.hairline} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

/** The card with an accent gradient that leads a screen. */
export function Hero({ style, ...rest }: ViewProps) {
  const styles = useStyles();
  return (
    <LinearGradient
      colors={usePalette().hero}
      start={[0, 0]}
      end={[1, 1]}
      style={[styles.hero, styles.padded, style]}
      {...rest}
    />
  );
}

const useStyles = themedStyles((palette) => ({
  card: {
    borderRadius: Radius.card,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.card,
  },
  hero: { borderRadius: Radius.sheet, borderWidth: 1, borderColor: palette.tints.accent.outline },
  padded: { padding: Space.lg, gap: Space.md },
  hairline: { height: StyleSheet.hairlineWidth, backgroundColor: palette.hairline },
}));
