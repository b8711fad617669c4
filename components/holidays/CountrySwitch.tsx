import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { FollowSheet } from '@/components/countries/FollowSheet';
import { Button } from '@/components/ui/Button';
import { ChoiceChips } from '@/components/ui/Chip';
import { Space } from '@/constants/theme/Metrics';
import { countryName, flagOf } from '@/data/countries/names';
import { useCountries } from '@/hooks/useCountries';
import { t } from '@/utils/i18n';

/** The followed countries on one line, and the way to follow another. */
export function CountrySwitch(choice: { value: string; onChange(code: string): void }) {
  const [countries] = useCountries();
  const [following, setFollowing] = useState(false);
  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.strip}
        contentContainerStyle={styles.chips}
      >
        <ChoiceChips
          label={t('holidays.country')}
          options={countries.map(({ code }) => ({
            value: code,
            label: `${flagOf(code)} ${countryName(code)}`,
            spokenLabel: countryName(code),
          }))}
          {...choice}
        />
        <Button
          inline
          look="plain"
          icon="add"
          label={t('holidays.countries.follow')}
          onPress={() => setFollowing(true)}
        />
      </ScrollView>
      {following && <FollowSheet onClose={() => setFollowing(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -Space.lg },
  chips: { alignItems: 'center', paddingHorizontal: Space.lg },
});
