import { router } from 'expo-router';

import { FeastRow } from '@/components/holidays/FeastRow';
import { PostButton } from '@/components/posts/PostButton';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { yearOf } from '@/core/dates/civil';
import type { Feast } from '@/core/days-off/feasts';
import { countryName } from '@/data/countries/names';
import { t } from '@/utils/i18n';

import { Entry } from './Entry';
import { RemindButton } from './RemindButton';
import { WhyApart } from './WhyApart';
import { WorkButton } from './WorkButton';

/** A holiday on Day detail that has no observance listed on the same date. */
export function HolidayEntry({ feast, focus }: { feast: Feast; focus?: string }) {
  const [holiday] = feast;
  const { countryCode: country, date, key } = holiday;
  return (
    <Entry
      testID={`holiday-entry-${key}`}
      focused={key === focus}
      renderRow={(row) => (
        <FeastRow feast={feast} {...row}>
          <WhyApart feast={feast} />
        </FeastRow>
      )}
    >
      {holiday.moonDependent && (
        <AppText variant="note">{t('observances.detail.moonAdvice')}</AppText>
      )}
      <Row wrap>
        <PostButton day={holiday} />
        <RemindButton date={date} title={holiday.name} />
        <WorkButton date={date} holidayKey={key} />
        <Button
          inline
          look="quiet"
          icon="flag"
          label={t('holidays.allIn', { country: countryName(country) })}
          onPress={() =>
            router.dismissTo({
              pathname: '/holidays',
              params: { country, year: yearOf(date), view: 'list' },
            })
          }
        />
      </Row>
    </Entry>
  );
}
