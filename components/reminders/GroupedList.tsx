import { type ListRenderItem } from '@shopify/flash-list';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { LongList } from '@/components/ui/LongList';
import { Space } from '@/constants/theme/Metrics';
import { useUndoToast } from '@/hooks/useUndoToast';
import { t } from '@/utils/i18n';

interface Props<Item, Heading> {
  groups: readonly { heading: Heading; items: readonly Item[] }[];
  done: readonly Item[];
  /** They are sorted only while unfolded. */
  doneOrder(a: Item, b: Item): number;
  /** These three should be stable: a row is drawn again only when its item or one of them changes. */
  renderHeading(heading: Heading): ReactElement;
  renderRow(item: Item): ReactElement;
  /** Deletes items, and gives the function that brings them back. */
  remove(items: readonly Item[]): () => void;
  top?: ReactElement;
  empty: ReactElement;
}

interface Fold<Item> {
  folded: readonly Item[];
  open: boolean;
}

/** A long list of cards under headings, with the done ones folded away at its end. */
export function GroupedList<Item extends { id: string }, Heading extends string>({
  groups,
  done,
  doneOrder,
  renderHeading,
  renderRow,
  remove,
  top,
  empty,
}: Props<Item, Heading>) {
  type Line = Item | Heading | Fold<Item>;
  const [open, setOpen] = useState(false);

  const lines = useMemo(() => {
    const all: Line[] = [];
    for (const { heading, items } of groups) all.push(heading, ...items);
    // This line is always there, since a FlashList that has been emptied can stay blank.
    all.push({ folded: done, open });
    return open ? all.concat([...done].sort(doneOrder)) : all;
  }, [groups, done, doneOrder, open]);

  const renderLine: ListRenderItem<Line> = useCallback(
    ({ item: line }) => {
      if (typeof line === 'string') return renderHeading(line as Heading);
      if ('folded' in line) return <DoneHeading {...line} onOpen={setOpen} remove={remove} />;
      return (
        <View style={styles.line}>
          <Card bare>{renderRow(line)}</Card>
        </View>
      );
    },
    [renderHeading, renderRow, remove]
  );

  return (
    <LongList
      data={lines}
      renderItem={renderLine}
      keyExtractor={keyOf}
      getItemType={typeOf}
      keyboardDismissMode="on-drag"
      ListHeaderComponent={top}
      ListFooterComponent={groups.length + done.length === 0 ? empty : null}
    />
  );
}

type AnyLine = string | { id: string } | Fold<unknown>;
const keyOf = (line: AnyLine) =>
  typeof line === 'string' ? `#${line}` : 'id' in line ? line.id : '#';
const typeOf = (line: AnyLine) =>
  typeof line === 'string' ? 'heading' : 'id' in line ? 'row' : 'fold';

interface HeadingProps {
  title: string;
  aside?: string;
  urgent?: boolean;
}

export function GroupHeading({ title, aside, urgent }: HeadingProps) {
  return (
    <Row wrap gap="xxs" style={styles.heading}>
      <AppText variant="label" ink={urgent ? 'danger' : 'text'} role="heading" aria-level={2}>
        {title}
      </AppText>
      {!!aside && (
        <AppText variant="meta" ink="muted">
          {aside}
        </AppText>
      )}
    </Row>
  );
}

interface DoneProps<Item> extends Fold<Item>, Pick<Props<Item, string>, 'remove'> {
  onOpen(open: boolean): void;
}

function DoneHeading<Item>({ folded, open, onOpen, remove }: DoneProps<Item>) {
  const offerUndo = useUndoToast();
  const count = folded.length;
  if (count === 0) return <View style={styles.line} />;
  return (
    <Row wrap style={styles.heading}>
      <Button
        inline
        look="quiet"
        icon={open ? 'expand-less' : 'expand-more'}
        label={t('reminders.done.heading', { count })}
        aria-expanded={open}
        onPress={() => onOpen(!open)}
      />
      {open && (
        <Button
          inline
          look="plain"
          label={t('reminders.done.clear')}
          onPress={() => offerUndo(t('reminders.done.cleared', { count }), remove(folded))}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { paddingBottom: Space.sm },
  heading: { justifyContent: 'space-between', paddingTop: Space.md, paddingBottom: Space.sm },
});
