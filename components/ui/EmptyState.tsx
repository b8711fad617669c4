import { View } from 'react-native';

import { Space } from '@/constants/theme/Metrics';
import { themedStyles } from '@/hooks/themedStyles';

import { AppText } from './AppText';
import { Button } from './Button';
import { IconTile, type IconName } from './Icon';
import { hasLargeText } from './largeText';

interface Props {
  icon: IconName;
  title: string;
  body: string;
  action?: { label: string; onPress(): void };
}

/** For a list with nothing in it, or a failure: it says what to do next. */
export function EmptyState({ icon, title, body, action }: Props) {
  const styles = useStyles();
  return (
    <View style={[styles.frame, hasLargeText() && styles.tight]}>
      <IconTile name={icon} tint="accent" size="large" />
      <AppText variant="heading" center role="heading" aria-level={2}>
        {title}
      </AppText>
      <AppText variant="note" ink="muted" center>
        {body}
      </AppText>
      {action && (
        <Button label={action.label} onPress={() => action.onPress()} style={styles.action} />
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  frame: {
    alignItems: 'center',
    gap: Space.md,
    padding: Space.xl,
    borderRadius: Space.xl,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: palette.inputOutline,
  },
  tight: { paddingHorizontal: Space.sm },
  action: { alignSelf: 'stretch', marginTop: Space.sm },
}));
