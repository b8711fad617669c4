import { startTransition, useCallback, useLayoutEffect, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { Column, Row } from '@/components/ui/Layout';
import { SearchField } from '@/components/ui/SearchField';
import { Stage } from '@/components/ui/Stage';
import type { CalendarView } from '@/core/dates/views';
import type { CivilDate, DateRange } from '@/types/date.types';
import { t } from '@/utils/i18n';

import { InterestsButton } from './InterestsButton';
import { SearchRehearsal, SearchResults } from './SearchResults';

interface Props extends DateRange {
  view: CalendarView;
  onSelect(date: CivilDate): void;
  onSearching(searching: boolean): void;
  /** Stays under the field. */
  notice: ReactNode;
  /** Shown until something is typed. */
  children: ReactNode;
}

/** The search field and its results. It holds the query, so that a key redraws nothing else. */
export function CalendarSearch({ onSelect, onSearching, notice, children, ...period }: Props) {
  const [query, setQuery] = useState('');
  const sought = query.trim();
  const searching = sought !== '';
  useLayoutEffect(() => onSearching(searching), [onSearching, searching]);
  const [rehearsing, setRehearsing] = useState(false);
  const rehearse = useCallback(() => startTransition(() => setRehearsing(true)), []);
  const jump = useCallback(
    (found: CivilDate) => {
      Keyboard.dismiss();
      setQuery('');
      onSelect(found);
    },
    [onSelect]
  );
  return (
    <>
      <Row>
        <Column grow>
          <SearchField
            label={t('calendar.search.label')}
            value={query}
            onChange={setQuery}
            onFocus={rehearse}
          />
        </Column>
        <InterestsButton />
      </Row>
      {notice}
      {rehearsing && <SearchRehearsal />}
      {searching && <SearchResults query={sought} {...period} onJump={jump} />}
      <Stage shown={!searching}>{children}</Stage>
    </>
  );
}
