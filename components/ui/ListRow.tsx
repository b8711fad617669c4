import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Size, Space } from '@/constants/theme/Metrics';
import type { TintName } from '@/constants/theme/Palettes';

import { AppText } from './AppText';
import { Icon, IconTile, type IconName } from './Icon';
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

/** One row of a list, for a `RowGroup` or a bare `Card`. */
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
  const content = (
    <>
      {icon ? <IconTile name={icon} tint={tint} size="small" /> : leading}
      <View style={styles.texts}>
        <AppText variant="row">{title}</AppText>
        {!!detail && (
          <AppText variant="meta" ink="muted">
            {detail}
          </AppText>
        )}
        {children}
      </View>
      {mark === undefined && press.onPress && !actions ? <Icon name="chevron-right" /> : mark}
    </>
  );
  const style = [styles.row, !!actions && styles.besideActions];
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
    <View style={styles.withActions}>
      {body}
      {actions}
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
  besideActions: { flex: 1, paddingRight: Space.sm },
  texts: { flex: 1, gap: Space.xxs },
  withActions: { flexDirection: 'row', alignItems: 'center', paddingRight: Space.md },
});
