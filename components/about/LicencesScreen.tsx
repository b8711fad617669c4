import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { LongList } from '@/components/ui/LongList';
import { Screen } from '@/components/ui/Screen';
import { SectionLabel } from '@/components/ui/Section';
import { Space } from '@/constants/theme/Metrics';
import { FONTS, LIBRARIES, TERMS } from '@/data/licences/generated/works';
import type { Work } from '@/data/licences/licences.types';
import { t } from '@/utils/i18n';
import { toggled } from '@/utils/lists';

import { FoldedNotice } from './FoldedNotice';

const ROWS = ['fonts', ...FONTS, 'libraries', ...LIBRARIES] as const;

/** Lets a long name wrap after its scope. */
const breakable = (name: string) => name.replace('/', '/\u200b');

const noticeOf = ({ licence, copyright, terms }: Work) =>
  terms === null
    ? t('guide.licences.noText', { licence })
    : `${copyright}\n\n${TERMS[terms]}`.trim();

export function LicencesScreen() {
  const [opened, setOpened] = useState<Work[]>([]);
  return (
    <Screen ownScrolling title={t('guide.licences.title')}>
      <LongList
        data={ROWS}
        extraData={opened}
        getItemType={(row) => typeof row}
        renderItem={({ item }) =>
          typeof item === 'string' ? (
            <View style={styles.heading}>
              <SectionLabel title={t(`guide.licences.${item}`)} />
            </View>
          ) : (
            <Card bare style={styles.work}>
              <FoldedNotice
                title={breakable(item.name)}
                detail={item.licence}
                text={noticeOf(item)}
                open={opened.includes(item)}
                onPress={() => setOpened(toggled(opened, item))}
              />
            </Card>
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { paddingVertical: Space.row },
  work: { marginBottom: Space.sm },
});
