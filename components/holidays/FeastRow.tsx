import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { Flag } from '@/components/countries/Flag';
import { AppText } from '@/components/ui/AppText';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { Links } from '@/constants/Links';
import { Size } from '@/constants/theme/Metrics';
import type { Feast } from '@/core/days-off/feasts';

import { whereKept } from './describe';
import { HolidayBadges } from './HolidayBadges';

interface Props extends Omit<ListRowProps, 'title'> {
  feast: Feast;
  /** Its date in words, for a list that spans several. */
  when?: string;
}

/** A holiday and the countries that keep it. Opens Day detail, unless given another `onPress`. */
export function FeastRow({ feast, when, children, ...row }: Props) {
  const [{ name, countryCode, date, key }] = feast;
  return (
    <ListRow
      testID="holiday"
      title={name}
      detail={row.detail ?? whereKept(feast, name)}
      leading={<Flag code={countryCode} style={styles.flag} />}
      onPress={() => router.navigate(Links.day(date, key))}
      {...row}
    >
      {!!when && <AppText variant="chip">{when}</AppText>}
      {children}
      <HolidayBadges holidays={feast} />
    </ListRow>
  );
}

const styles = StyleSheet.create({ flag: { minWidth: Size.target, textAlign: 'center' } });
