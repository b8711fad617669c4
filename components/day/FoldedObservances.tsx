import { RowGroup } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { useChoiceFor } from '@/hooks/useChoiceFor';
import { useIsPastFirstDraw } from '@/hooks/useIsPastFirstDraw';
import type { Occurrence } from '@/types/observance.types';
import { t } from '@/utils/i18n';

import { ObservanceEntry } from './ObservanceEntry';

interface Props {
  title: string;
  icon: IconName;
  occurrences: readonly Occurrence[];
  focus?: string;
}

/** A list that stays closed unless it holds the observance that the user came for. */
export function FoldedObservances({ title, icon, occurrences, focus }: Props) {
  const holdsFocus = occurrences.some(({ observance }) => observance.id === focus);
  const [open, setOpen] = useChoiceFor(focus, holdsFocus);
  const isDrawn = useIsPastFirstDraw() || holdsFocus;
  if (occurrences.length === 0 || !isDrawn) return null;
  return (
    <RowGroup>
      <ListRow
        icon={icon}
        title={title}
        detail={t('observances.count', { count: occurrences.length })}
        aria-expanded={open}
        mark={<Icon name={open ? 'expand-less' : 'expand-more'} />}
        onPress={() => setOpen(!open)}
      />
      {open &&
        occurrences.map((occurrence) => (
          <ObservanceEntry
            key={occurrence.observance.id}
            occurrence={occurrence}
            focused={occurrence.observance.id === focus}
          />
        ))}
    </RowGroup>
  );
}
