import { useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/Layout';
import { LABEL_MARK } from '@/constants/locales/en/guidePages/labelled';
import { Radius } from '@/constants/theme/Metrics';
import { Fonts, TextStyles } from '@/constants/theme/TextStyles';
import { themedStyles } from '@/hooks/themedStyles';

/** A sentence in which the screens' own labels stand out. */
export function GuideText({ text }: { text: string }) {
  const styles = useStyles();
  return (
    <AppText style={styles.sentence}>
      {text.split(LABEL_MARK).map((part, i) =>
        i % 2 === 0 ? (
          part
        ) : (
          <AppText key={i} style={styles.label}>
            {part}
          </AppText>
        )
      )}
    </AppText>
  );
}

/** `steps` has one to a line. */
export function Steps({ title, steps }: { title: string; steps: string }) {
  const styles = useStyles();
  const side = TextStyles.body.lineHeight * useWindowDimensions().fontScale;
  return (
    <Column gap="md">
      <AppText variant="heading" role="heading" aria-level={2}>
        {title}
      </AppText>
      <Column gap="md" role="list">
        {steps.split('\n').map((step, i) => (
          <Row key={step} accessible role="listitem" gap="md" style={styles.step}>
            <View style={[styles.number, { width: side, height: side }]}>
              <AppText variant="chip" ink="accent">
                {i + 1}
              </AppText>
            </View>
            <GuideText text={step} />
          </Row>
        ))}
      </Column>
    </Column>
  );
}

const useStyles = themedStyles((palette) => ({
  sentence: { flexShrink: 1 },
  label: { fontFamily: Fonts.bold },
  step: { alignItems: 'flex-start' },
  number: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: Radius.full,
    backgroundColor: palette.tints.accent.wash,
  },
}));
