import { AppText } from '@/components/ui/AppText';
import { RoundButton } from '@/components/ui/Button';
import { ignoreSecondTap } from '@/components/ui/TapShield';
import { withCountry, withoutCountry, type FollowedCountry } from '@/core/countries/following';
import { countryName } from '@/data/countries/names';
import { regionsOf } from '@/data/countries/regions';
import { useCountries } from '@/hooks/useCountries';
import { useUndoToast } from '@/hooks/useUndoToast';
import { t } from '@/utils/i18n';
import { moved } from '@/utils/lists';

import { CountryRow } from './CountryRow';
import { regionName } from './regionName';

interface Props {
  country: FollowedCountry;
  reordering: boolean;
  onChooseRegion(): void;
}

/** A followed country other than home. */
export function FollowedRow({ country, reordering, onChooseRegion }: Props) {
  const [countries, update] = useCountries();
  const offerUndo = useUndoToast();
  const { code, region } = country;
  const name = countryName(code);
  const place = countries.indexOf(country);
  const hasRegions = regionsOf(code).length > 0;

  function unfollow() {
    update((all) => withoutCountry(all, code));
    // The next row's button moves under the finger.
    ignoreSecondTap();
    offerUndo(t('holidays.countries.unfollowed', { name }), () =>
      update((all) => withCountry(all, country, place))
    );
  }

  const mover = (step: -1 | 1) => (
    <RoundButton
      look="plain"
      icon={step < 0 ? 'arrow-upward' : 'arrow-downward'}
      label={t(step < 0 ? 'common.moveUp' : 'common.moveDown', { name })}
      disabled={place + step < 1 || place + step >= countries.length}
      onPress={() => update(() => moved(countries, place, place + step))}
    />
  );

  return (
    <CountryRow
      testID="followed"
      code={code}
      onPress={hasRegions ? () => onChooseRegion() : undefined}
      actions={
        reordering ? (
          <>
            {mover(-1)}
            {mover(1)}
          </>
        ) : (
          <RoundButton
            look="plain"
            icon="close"
            label={t('holidays.countries.unfollow', { name })}
            onPress={unfollow}
          />
        )
      }
    >
      {hasRegions && (
        <AppText variant="chip" ink="accent">
          {region
            ? t('holidays.regions.change', { region: regionName(region) })
            : t('holidays.regions.choose')}
        </AppText>
      )}
    </CountryRow>
  );
}
