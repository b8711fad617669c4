import { router } from 'expo-router';

import { FeastRow } from '@/components/holidays/FeastRow';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { yearOf } from '@/core/dates/civil';
import { formatDate } from '@/core/dates/format';
import { whyApart, type Feast } from '@/core/days-off/feasts';
import { countryName } from '@/data/countries/names';
import { catalogue } from '@/data/observances/catalogue';
import { useHolidays } from '@/hooks/useHolidays';
import { useViewer } from '@/hooks/useSetting';
import { t } from '@/utils/i18n';

import { Entry } from './Entry';
import { WorkButton } from './WorkButton';

/** A holiday on Day detail that has no observance listed on the same date. */
export function HolidayEntry({ feast, focus }: { feast: Feast; focus?: string }) {
  const [holiday] = feast;
  const { countryCode: country, date, key } = holiday;
  const apart = whyApart(holiday, useHolidays(), catalogue, useViewer());
  return (
    <Entry
      testID={`holiday-entry-${key}`}
      focused={key === focus}
      renderRow={(row) => (
        <FeastRow feast={feast} {...row}>
          {apart && (
            <AppText variant="meta">
              {t(`holidays.why.${apart.reason}`, {
                name: apart.occurrence.observance.name,
                date: formatDate(apart.occurrence.date, 'short'),
              })}
            </AppText>
          )}
        </FeastRow>
      )}
    >
      {holiday.moonDependent && (
        <AppText variant="note">{t('observances.detail.moonAdvice')}</AppText>
      )}
      <Row wrap>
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
