import { memo, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { countryName } from '@/data/countries/names';
import { useChoiceFor } from '@/hooks/useChoiceFor';
import { useIsPastFirstDraw } from '@/hooks/useIsPastFirstDraw';
import { useViewer } from '@/hooks/useSetting';
import {
  DAY_GROUPS,
  type DayGroup,
  type DayListing,
  type Occurrence,
} from '@/types/observance.types';
import { t } from '@/utils/i18n';
import { toggled } from '@/utils/lists';

/** Under a date, or from the row that the user came for, a phone has room for no more. */
const ROWS_IN_SIGHT = 5;

interface Props {
  listing: DayListing;
  /** Which rows show before "Show all". */
  isShown(occurrence: Occurrence, rank: number, group: DayGroup): boolean;
  /** The id of an observance whose group starts open. */
  focus?: string;
  /** How many rows of other lists stand above, and so take the room of these. */
  rowsAbove: number;
  renderRow(occurrence: Occurrence): ReactNode;
}

const KeptRow = memo(function KeptRow({
  occurrence,
  renderRow,
}: Pick<Props, 'renderRow'> & { occurrence: Occurrence }) {
  return renderRow(occurrence);
});

/** A day's observances: the world, home, followed countries, then interests. */
export function ObservanceGroups({
  listing: { groups },
  isShown,
  focus,
  rowsAbove,
  renderRow,
}: Props) {
  const country = countryName(useViewer().home ?? '');
  const isFocus = ({ observance }: Occurrence) => observance.id === focus;
  const withFocus = DAY_GROUPS.filter((group) => groups[group].some(isFocus));
  const [opened, setOpened] = useChoiceFor<DayGroup[]>(focus, withFocus);
  const sections = DAY_GROUPS.map((group) => {
    const [all, open] = [groups[group], opened.includes(group)];
    const first = all.filter((occurrence, rank) => isShown(occurrence, rank, group));
    return { group, open, rows: open ? all : first, folds: all.length > first.length };
  });
  const inOrder = sections.flatMap(({ rows }) => rows);
  const focusAt = inOrder.findIndex(isFocus);
  // A focus further down the screen can be scrolled to only once all of these have their place.
  const isWhole = useIsPastFirstDraw() || (!!focus && focusAt < 0);
  const inSight = focusAt < 0 ? Math.max(1, ROWS_IN_SIGHT - rowsAbove) : focusAt + ROWS_IN_SIGHT;
  const belowFold = isWhole ? [] : inOrder.slice(inSight);

  return sections.map(({ group, open, rows, folds }) => {
    const drawn = rows.filter((row) => !belowFold.includes(row));
    if (drawn.length === 0) return null;
    const count = groups[group].length;
    return (
      <Section
        key={group}
        title={t(`observances.groups.${group}`, { country })}
        testID={`group-${group}`}
      >
        <RowGroup>
          {drawn.map((row) => (
            <KeptRow key={row.observance.id} occurrence={row} renderRow={renderRow} />
          ))}
          {folds && (
            <Button
              inline
              look="plain"
              aria-expanded={open}
              label={open ? t('observances.showFewer') : t('observances.showAll', { count })}
              onPress={() => setOpened(toggled(opened, group))}
            />
          )}
        </RowGroup>
      </Section>
    );
  });
}
