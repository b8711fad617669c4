import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconSize, Space } from '@/constants/theme/Metrics';
import { useCalmMotion } from '@/hooks/useCalmMotion';
import { t } from '@/utils/i18n';

import { AppText } from './AppText';
import { Emblem } from './Emblem';

const STEP_MS = 225;

export function Loader({ label = t('common.loading') }: { label?: string }) {
  const [lit, setLit] = useState(0);
  const calm = useCalmMotion();
  useEffect(() => {
    if (calm) return;
    const timer = setInterval(() => setLit((petal) => (petal + 1) % 4), STEP_MS);
    return () => clearInterval(timer);
  }, [calm]);
  return (
    <View accessible role="progressbar" aria-label={label} style={styles.loader}>
      <Emblem size={IconSize.xl} lit={lit} />
      <AppText variant="meta" ink="muted" center>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  loader: { alignItems: 'center', gap: Space.lg, padding: Space.xxl },
});
