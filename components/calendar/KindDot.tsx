import { View } from 'react-native';

import { Radius } from '@/constants/theme/Metrics';
import { themedStyles } from '@/hooks/themedStyles';
import { KINDS, type Kind } from '@/types/observance.types';

export const KindDot = ({ kind }: { kind: Kind }) => <View style={useStyles()[kind]} />;

const useStyles = themedStyles(({ tints }) =>
  Object.fromEntries(
    KINDS.map((kind) => [
      kind,
      { width: 6, height: 6, borderRadius: Radius.full, backgroundColor: tints[kind].solid },
    ])
  )
);
