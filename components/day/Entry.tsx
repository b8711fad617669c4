import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Layout';
import type { ListRowProps } from '@/components/ui/ListRow';
import { useReveal } from '@/components/ui/Screen';
import { Space } from '@/constants/theme/Metrics';
import { useChoiceFor } from '@/hooks/useChoiceFor';

interface Props {
  testID: string;
  /** The user came for this one, so it starts open and in view. */
  focused: boolean;
  renderRow(row: Pick<ListRowProps, 'aria-expanded' | 'mark' | 'onPress'>): ReactNode;
  children: ReactNode;
}

/** A row of Day detail that opens to facts and actions. */
export function Entry({ testID, focused, renderRow, children }: Props) {
  const [open, setOpen] = useChoiceFor(focused, focused);
  const entry = useRef<View>(null);
  const reveal = useReveal();
  useEffect(() => {
    if (focused && entry.current) reveal?.(entry.current);
  }, [focused, reveal]);

  return (
    <View ref={entry} collapsable={false} testID={testID}>
      {renderRow({
        'aria-expanded': open,
        mark: <Icon name={open ? 'expand-less' : 'expand-more'} />,
        onPress: () => setOpen(!open),
      })}
      {open && (
        <Column gap="md" style={styles.body}>
          {children}
        </Column>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  body: { paddingHorizontal: Space.md, paddingBottom: Space.lg },
});
