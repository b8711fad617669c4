import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Space } from '@/constants/theme/Metrics';
import { t } from '@/utils/i18n';
import { matcherFor } from '@/utils/searchText';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';

export interface PickerItem {
  value: string;
  title: string;
  detail?: string;
  /** An emoji before the title. */
  symbol?: string;
  /** Other words that find it. */
  keywords?: string;
}

export interface PickerProps {
  title: string;
  searchLabel: string;
  /** A list too long to search plainly brings its own search. */
  items: readonly PickerItem[] | ((query: string) => readonly PickerItem[]);
  chosen: readonly string[];
  /** Under the search field. */
  notice?: ReactNode;
  /** The sheet stays open until its owner unmounts it. */
  onPick(value: string): void;
  onClose(): void;
}

/** A searchable list in a bottom sheet. */
export function PickerSheet({
  title,
  searchLabel,
  items,
  chosen,
  notice,
  onPick,
  onClose,
}: PickerProps) {
  const [query, setQuery] = useState('');
  const found = useMemo(() => {
    if (typeof items === 'function') return items(query);
    if (!query) return items;
    const matches = matcherFor(query);
    return items.filter((item) =>
      matches(`${item.title} ${item.detail ?? ''} ${item.keywords ?? ''}`)
    );
  }, [items, query]);

  return (
    <Sheet
      title={title}
      onClose={onClose}
      ownScrolling
      toolbar={
        <>
          <SearchField label={searchLabel} value={query} onChange={setQuery} />
          {notice}
        </>
      }
    >
      <BottomSheetFlatList<PickerItem>
        data={found}
        extraData={chosen}
        keyExtractor={(item: PickerItem) => item.value}
        keyboardShouldPersistTaps="handled"
        windowSize={5}
        ListEmptyComponent={
          <AppText variant="note" ink="muted" center style={styles.nothing}>
            {t('common.noMatches')}
          </AppText>
        }
        renderItem={({ item }: { item: PickerItem }) => {
          const on = chosen.includes(item.value);
          return (
            <ListRow
              role="checkbox"
              aria-checked={on}
              title={item.title}
              detail={item.detail}
              leading={
                !!item.symbol && (
                  <AppText aria-hidden variant="title" style={styles.symbol}>
                    {item.symbol}
                  </AppText>
                )
              }
              mark={on && <Icon name="check" ink="accent" />}
              onPress={() => onPick(item.value)}
            />
          );
        }}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  nothing: { padding: Space.xl },
  symbol: { marginLeft: Space.xs },
});
