import { memo } from 'react';

import { HolidayNote } from '@/components/holidays/HolidayNote';
import { ObservanceRow } from '@/components/observances/ObservanceRow';
import { PostButton } from '@/components/posts/PostButton';
import { Row } from '@/components/ui/Layout';
import type { Occurrence } from '@/types/observance.types';

import { Entry } from './Entry';
import { ObservanceFacts } from './ObservanceFacts';
import { RemindButton } from './RemindButton';
import { SightingButton } from './SightingButton';
import { StarButton } from './StarButton';
import { WorkButton } from './WorkButton';

/** An observance on Day detail, with the holidays that are kept for it. */
export const ObservanceEntry = memo(function ObservanceEntry({
  occurrence,
  focused,
}: {
  occurrence: Occurrence;
  focused: boolean;
}) {
  const { observance, date } = occurrence;
  return (
    <Entry
      testID={`entry-${observance.id}`}
      focused={focused}
      renderRow={(row) => (
        <ObservanceRow occurrence={occurrence} {...row}>
          <HolidayNote occurrence={occurrence} />
        </ObservanceRow>
      )}
    >
      <ObservanceFacts occurrence={occurrence} />
      <Row wrap>
        <PostButton day={occurrence} />
        <RemindButton date={date} observanceId={observance.id} />
        <StarButton observance={observance} />
        {observance.moonDependent && <SightingButton occurrence={occurrence} />}
        <WorkButton date={date} holidayKey={observance.id} />
      </Row>
    </Entry>
  );
});
