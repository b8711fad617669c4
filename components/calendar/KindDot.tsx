import { memo } from 'react';
import { View } from 'react-native';

import { Radius } from '@/constants/theme/Metrics';
import { themedStyles } from '@/hooks/themedStyles';
import { KINDS, type Kind } from '@/types/observance.types';

export const KindDot = memo(function KindDot({ kind }: { kind: Kind }) {
  return <View style={useStyles()[kind]} />;
});

const useStyles = themedStyles(({ tints }) =>
  Object.fromEntries(
    KINDS.map((kind) => [
      kind,
      { width: 6, height: 6, borderRadius: Radius.full, backgroundColor: tints[kind].solid },
    ])
  )
);
