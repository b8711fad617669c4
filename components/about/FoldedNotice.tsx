import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Layout';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { Space } from '@/constants/theme/Metrics';

/** A row that unfolds a legal text. */
export function FoldedNotice({
  open,
  text,
  ...row
}: ListRowProps & { open: boolean; text: string }) {
  return (
    <>
      <ListRow
        {...row}
        aria-expanded={open}
        mark={<Icon name={open ? 'expand-less' : 'expand-more'} />}
      />
      {open && (
        <Column style={styles.text}>
          {text.split('\n\n').map((paragraph, i) => (
            <AppText key={i} variant="meta">
              {paragraph}
            </AppText>
          ))}
        </Column>
      )}
    </>
  );
}

const styles = StyleSheet.create({ text: { padding: Space.md, paddingTop: 0 } });
