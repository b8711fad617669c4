import { Radius, Size, Space } from '@/constants/theme/Metrics';
import { themedStyles } from '@/hooks/themedStyles';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';

const INKS = {
  filled: 'onFill',
  outline: 'accent',
  quiet: 'text',
  plain: 'accent',
  danger: 'danger',
} as const;

interface Props extends Omit<TappableProps, 'children'> {
  label: string;
  look?: keyof typeof INKS;
  icon?: IconName;
}

/** A capsule. `inline` is the smaller one that sits among other content. */
export function Button({
  label,
  look = 'filled',
  icon,
  inline,
  style,
  ...rest
}: Props & { inline?: boolean }) {
  const styles = useStyles();
  return (
    <Tappable
      style={[styles.capsule, inline ? styles.inline : styles.block, styles[look], style]}
      {...rest}
    >
      {icon && <Icon name={icon} size={inline ? 'sm' : 'md'} ink={INKS[look]} />}
      <AppText variant={inline ? 'chip' : 'button'} ink={INKS[look]} center style={styles.label}>
        {label}
      </AppText>
    </Tappable>
  );
}

/** A circle with an icon. Its label is spoken, not shown. */
export function RoundButton({
  label,
  look = 'quiet',
  icon,
  style,
  ...rest
}: Props & { icon: IconName }) {
  const styles = useStyles();
  return (
    <Tappable aria-label={label} style={[styles.capsule, styles[look], style]} {...rest}>
      <Icon name={icon} size="lg" ink={look === 'plain' ? 'icon' : INKS[look]} />
    </Tappable>
  );
}

const useStyles = themedStyles((palette) => ({
  capsule: { flexDirection: 'row', alignItems: 'center', borderRadius: Radius.full },
  block: {
    minHeight: Size.button,
    gap: Space.sm,
    paddingHorizontal: Space.lg,
    paddingVertical: Space.sm,
  },
  inline: {
    gap: Space.xs,
    paddingHorizontal: Space.md,
    paddingVertical: Space.xs,
    maxWidth: '100%',
  },
  label: { flexShrink: 1 },
  filled: { backgroundColor: palette.fill, boxShadow: palette.glow },
  outline: { borderWidth: 1, borderColor: palette.tints.accent.outline },
  quiet: { borderWidth: 1, borderColor: palette.outline, backgroundColor: palette.card },
  danger: { borderWidth: 1, borderColor: palette.tints.danger.outline },
  plain: {},
}));
