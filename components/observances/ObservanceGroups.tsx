import { Fragment, useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { countryName } from '@/data/countries/names';
import { useViewer } from '@/hooks/useSetting';
import {
  DAY_GROUPS,
  type DayGroup,
  type DayListing,
  type Occurrence,
} from '@/types/observance.types';
import { t } from '@/utils/i18n';

const TOP = 3;

interface Props {
  listing: DayListing;
  /** Shows every row, in place of each group's top three. */
  whole?: boolean;
  renderRow(occurrence: Occurrence): ReactNode;
}

/** A day's observances: the world, home, followed countries, then interests. */
export function ObservanceGroups(props: Props) {
  return DAY_GROUPS.map(
    (group) =>
      props.listing.groups[group].length > 0 && <Group key={group} group={group} {...props} />
  );
}

function Group({ group, listing, whole, renderRow }: Props & { group: DayGroup }) {
  const [open, setOpen] = useState(false);
  const country = countryName(useViewer().home ?? '');
  const all = listing.groups[group];
  return (
    <Section title={t(`observances.groups.${group}`, { country })} testID={`group-${group}`}>
      <RowGroup>
        {(whole || open ? all : all.slice(0, TOP)).map((occurrence) => (
          <Fragment key={occurrence.observance.id}>{renderRow(occurrence)}</Fragment>
        ))}
        {!whole && all.length > TOP && (
          <Button
            inline
            look="plain"
            aria-expanded={open}
            label={
              open ? t('observances.showFewer') : t('observances.showAll', { count: all.length })
            }
            onPress={() => setOpen(!open)}
          />
        )}
      </RowGroup>
    </Section>
  );
}
