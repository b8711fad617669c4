import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ObservanceRow } from '@/components/observances/ObservanceRow';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { useReveal } from '@/components/ui/Screen';
import { Space } from '@/constants/theme/Metrics';
import type { Occurrence } from '@/types/observance.types';

import { ObservanceFacts } from './ObservanceFacts';
import { SightingButton } from './SightingButton';
import { StarButton } from './StarButton';

/** A row of Day detail. It opens to the observance's facts and actions. */
export function ObservanceEntry({ occurrence, focus }: { occurrence: Occurrence; focus?: string }) {
  const { observance } = occurrence;
  const focused = observance.id === focus;
  const [open, setOpen] = useState(focused);
  const entry = useRef<View>(null);
  const reveal = useReveal();
  useEffect(() => {
    if (focused && entry.current) reveal?.(entry.current);
  }, [focused, reveal]);

  return (
    <View ref={entry} collapsable={false} testID={`entry-${observance.id}`}>
      <ObservanceRow
        occurrence={occurrence}
        aria-expanded={open}
        mark={<Icon name={open ? 'expand-less' : 'expand-more'} />}
        onPress={() => setOpen(!open)}
      />
      {open && (
        <Column gap="md" style={styles.body}>
          <ObservanceFacts occurrence={occurrence} />
          <Row wrap>
            <StarButton observance={observance} />
            {observance.moonDependent && <SightingButton occurrence={occurrence} />}
          </Row>
        </Column>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  body: { paddingHorizontal: Space.md, paddingBottom: Space.lg },
});
