import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { LongList } from '@/components/ui/LongList';
import { Space } from '@/constants/theme/Metrics';

interface Props<Item> {
  items: readonly Item[];
  keyOf(item: Item): string;
  row(item: Item): ReactNode;
  /** The controls above the list, which scroll with it. */
  children: ReactNode;
}

/** A tool's controls over any number of results, each in a card. */
export function CardList<Item>({ items, keyOf, row, children }: Props<Item>) {
  return (
    <LongList
      data={items}
      keyExtractor={keyOf}
      renderItem={({ item }) => (
        <Card bare style={styles.card}>
          {row(item)}
        </Card>
      )}
      ListHeaderComponent={
        <Column gap="lg" style={styles.controls}>
          {children}
        </Column>
      }
    />
  );
}

const styles = StyleSheet.create({
  controls: { marginBottom: Space.lg },
  card: { marginBottom: Space.sm },
});
