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

const isInTopThree = (_: Occurrence, rank: number) => rank < 3;

interface Props {
  listing: DayListing;
  /** Which rows show before "Show all". Unless told, each group's top three. */
  isShown?(occurrence: Occurrence, rank: number, group: DayGroup): boolean;
  /** The id of an observance whose group starts open. */
  focus?: string;
  renderRow(occurrence: Occurrence): ReactNode;
}

/** A day's observances: the world, home, followed countries, then interests. */
export function ObservanceGroups(props: Props) {
  return DAY_GROUPS.map(
    (group) =>
      props.listing.groups[group].length > 0 && <Group key={group} group={group} {...props} />
  );
}

function Group({
  group,
  listing,
  isShown = isInTopThree,
  focus,
  renderRow,
}: Props & { group: DayGroup }) {
  const country = countryName(useViewer().home ?? '');
  const all = listing.groups[group];
  const first = all.filter((occurrence, rank) => isShown(occurrence, rank, group));
  const [open, setOpen] = useState(all.some(({ observance }) => observance.id === focus));
  return (
    <Section title={t(`observances.groups.${group}`, { country })} testID={`group-${group}`}>
      <RowGroup>
        {(open ? all : first).map((occurrence) => (
          <Fragment key={occurrence.observance.id}>{renderRow(occurrence)}</Fragment>
        ))}
        {all.length > first.length && (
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
