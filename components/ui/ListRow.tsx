import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Size, Space } from '@/constants/theme/Metrics';
import type { TintName } from '@/constants/theme/Palettes';

import { AppText } from './AppText';
import { Icon, IconTile, type IconName } from './Icon';
import { hasLargeText } from './largeText';
import { Tappable, type TappableProps } from './Tappable';

export interface ListRowProps extends Omit<TappableProps, 'children' | 'style'> {
  title: string;
  detail?: string | null;
  /** Shown in a small tile. For anything else, use `leading`. */
  icon?: IconName;
  tint?: TintName;
  leading?: ReactNode;
  /** Under the detail: badges, for one. */
  children?: ReactNode;
  /** Inside the pressed area, at its end. A row with `onPress` has a chevron unless told. */
  mark?: ReactNode;
  /** Controls of their own, beside the pressed area. */
  actions?: ReactNode;
}

/**
 * One row of a list, for a `RowGroup` or a bare `Card`. In large text it drops its tile and
 * chevron, and whatever does not fit beside the words goes above or below them.
 */
export function ListRow({
  title,
  detail,
  icon,
  tint,
  leading,
  children,
  mark,
  actions,
  ...press
}: ListRowProps) {
  const large = hasLargeText();
  const chevron = !large && press.onPress && !actions && <Icon name="chevron-right" />;
  const end = mark === undefined ? chevron : mark;
  const content = (
    <>
      {icon ? !large && <IconTile name={icon} tint={tint} size="small" /> : leading}
      <View style={[styles.texts, large ? styles.ownWidth : styles.rest]}>
        <AppText variant="row">{title}</AppText>
        {!!detail && (
          <AppText variant="meta" ink="muted">
            {detail}
          </AppText>
        )}
        {children}
      </View>
      {large && end ? <View style={styles.end}>{end}</View> : end}
    </>
  );
  const style = [
    styles.row,
    large && styles.wrap,
    !!actions && [styles.besideActions, large ? styles.ownWidth : styles.rest],
  ];
  const body = press.onPress ? (
    <Tappable style={style} {...press}>
      {content}
    </Tappable>
  ) : (
    <View style={style} testID={press.testID}>
      {content}
    </View>
  );
  if (!actions) return body;
  return (
    <View style={[styles.withActions, large && styles.wrap]}>
      {body}
      {large ? <View style={styles.end}>{actions}</View> : actions}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: Space.md,
    minHeight: Size.input,
    padding: Space.md,
  },
  besideActions: { paddingRight: Space.sm },
  texts: { gap: Space.xxs },
  rest: { flex: 1 },
  wrap: { flexWrap: 'wrap', justifyContent: 'flex-start', rowGap: Space.xxs },
  ownWidth: { flexGrow: 1, maxWidth: '100%' },
  end: { flexDirection: 'row', maxWidth: '100%', marginLeft: 'auto' },
  withActions: { flexDirection: 'row', alignItems: 'center', paddingRight: Space.md },
});
