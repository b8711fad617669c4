import { useEffect, useState } from 'react';
import { Animated, Platform, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Radius, Space } from '@/constants/theme/Metrics';
import { themedStyles } from '@/hooks/themedStyles';
import { useCalmMotion } from '@/hooks/useCalmMotion';

const RIPPLE_MS = 2000;

export function RingingBell() {
  const styles = useStyles();
  const calm = useCalmMotion();
  const [spread] = useState(() => new Animated.Value(0));

  useEffect(() => {
    if (calm) return;
    const useNativeDriver = Platform.OS !== 'web';
    const ripple = Animated.loop(
      Animated.timing(spread, { toValue: 1, duration: RIPPLE_MS, useNativeDriver })
    );
    ripple.start();
    return () => ripple.stop();
  }, [calm, spread]);

  const between = (from: number, to: number) =>
    spread.interpolate({ inputRange: [0, 1], outputRange: [from, to] });

  return (
    <View aria-hidden style={[styles.wash, styles.halo]}>
      <Animated.View
        style={[
          StyleSheet.absoluteFill,
          styles.wash,
          { opacity: between(1, 0), transform: [{ scale: between(1, 1.4) }] },
        ]}
      />
      <View style={styles.bell}>
        <Icon name="alarm" size="huge" ink="onFill" />
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  wash: { borderRadius: Radius.full, backgroundColor: palette.tints.accent.wash },
  halo: { alignSelf: 'center', padding: Space.lg },
  bell: {
    padding: Space.xl,
    borderRadius: Radius.full,
    backgroundColor: palette.fill,
    boxShadow: palette.glow,
  },
}));
