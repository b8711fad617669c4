import { StyleSheet, View } from 'react-native';

import { Radius, Space } from '@/constants/theme/Metrics';
import type { TintName } from '@/constants/theme/Palettes';
import { usePalette } from '@/context/PaletteContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { LIVE_REGION } from './speech';

interface Props {
  text: string;
  tint?: TintName;
  icon?: IconName;
  action?: { label: string; onPress(): void };
  testID?: string;
}

/** A tinted strip that says what is wrong or worth knowing. Screen readers speak it as it appears. */
export function Notice({ text, tint = 'warning', icon = 'info-outline', action, testID }: Props) {
  const { wash, outline } = usePalette().tints[tint];
  useAnnouncement(text);
  return (
    <View
      testID={testID}
      role="status"
      {...LIVE_REGION}
      style={[styles.strip, { backgroundColor: wash, borderColor: outline }]}
    >
      <Row style={styles.message}>
        <Icon name={icon} ink={tint} />
        <AppText variant="chip" ink={tint} style={styles.text}>
          {text}
        </AppText>
      </Row>
      {action && (
        <Button inline look="quiet" label={action.label} onPress={() => action.onPress()} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: Space.sm,
    padding: Space.md,
    borderRadius: Radius.row,
    borderWidth: 1,
  },
  message: { flexGrow: 1, flexShrink: 1, flexBasis: 200 },
  text: { flex: 1 },
});
