import { useDeferredValue, useMemo, useState } from 'react';

import { ObservanceRow } from '@/components/observances/ObservanceRow';
import { AppText } from '@/components/ui/AppText';
import { RoundButton } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import { withObservance } from '@/core/reminders/draft';
import { nameWithPlace } from '@/data/countries/places';
import { catalogue } from '@/data/observances/catalogue';
import { useDateLine } from '@/hooks/useMarketLabel';
import type { ReminderFormState } from '@/hooks/useReminderForm';
import { useViewer } from '@/hooks/useSetting';
import type { CivilDate } from '@/types/date.types';
import type { Occurrence } from '@/types/observance.types';
import { t } from '@/utils/i18n';

import { SummaryRow } from './SummaryRow';

const MOST_FOUND = 15;

export function LinkedObservance({ draft, setDraft, now }: ReminderFormState) {
  const viewer = useViewer();
  const linked = draft.observanceId ? catalogue.get(draft.observanceId) : null;
  // A title that only repeated the old observance's name gives way to the new one's.
  const title = draft.title === linked?.name ? '' : draft.title;

  return (
    <SummaryRow
      icon="link"
      title={t('reminders.link.label')}
      detail={linked ? nameWithPlace(linked, viewer) : t('common.none')}
      actions={
        draft.observanceId !== null && (
          <RoundButton
            look="plain"
            icon="close"
            label={t('reminders.link.remove')}
            onPress={() => setDraft({ ...draft, observanceId: null })}
          />
        )
      }
    >
      {(close) => (
        <ObservanceSearch
          today={now.date}
          onClose={close}
          onPick={(occurrence) => {
            setDraft(withObservance({ ...draft, title }, occurrence, now));
            close();
          }}
        />
      )}
    </SummaryRow>
  );
}

interface SearchProps {
  today: CivilDate;
  onPick(occurrence: Occurrence): void;
  onClose(): void;
}

function ObservanceSearch({ today, onPick, onClose }: SearchProps) {
  const viewer = useViewer();
  const dateLine = useDateLine();
  const [query, setQuery] = useState('');
  const sought = useDeferredValue(query.trim());

  // Each is offered at its next start, which leaves out those that are no longer kept.
  const found = useMemo(() => {
    const { inRange, elsewhere } = catalogue.search(
      sought,
      { from: today, to: today },
      viewer,
      MOST_FOUND
    );
    return [...inRange, ...elsewhere].flatMap(
      ({ observance }) => catalogue.next(observance.id, today, viewer) ?? []
    );
  }, [sought, today, viewer]);

  return (
    <Sheet
      title={t('reminders.link.label')}
      onClose={onClose}
      toolbar={<SearchField label={t('reminders.link.search')} value={query} onChange={setQuery} />}
    >
      {found.length > 0 ? (
        <RowGroup>
          {found.map((occurrence, i) => (
            <ObservanceRow
              key={i}
              occurrence={occurrence}
              when={dateLine(occurrence.date)}
              onPress={() => onPick(occurrence)}
            />
          ))}
        </RowGroup>
      ) : (
        <AppText variant="note" ink="muted" center>
          {t(sought ? 'common.noMatches' : 'reminders.link.prompt')}
        </AppText>
      )}
    </Sheet>
  );
}
