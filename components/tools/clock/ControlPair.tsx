import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';

type Control = Pick<
  ComponentProps<typeof Button>,
  'label' | 'icon' | 'disabled' | 'onPress' | 'ref'
>;

/** The two buttons under a timer or stopwatch. */
export function ControlPair({ second, main }: { second: Control; main: Control }) {
  return (
    <Row wrap gap="md">
      <Button look="quiet" style={styles.half} {...second} />
      <Button style={styles.half} {...main} />
    </Row>
  );
}

const styles = StyleSheet.create({ half: { flexGrow: 1, minWidth: '47%' } });
