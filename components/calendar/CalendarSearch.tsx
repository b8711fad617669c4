import { useCallback, useDeferredValue, useLayoutEffect, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { Column, Row } from '@/components/ui/Layout';
import { SearchField } from '@/components/ui/SearchField';
import type { CalendarView } from '@/core/dates/views';
import { catalogue } from '@/data/observances/catalogue';
import type { CivilDate, DateRange } from '@/types/date.types';
import { t } from '@/utils/i18n';

import { InterestsButton } from './InterestsButton';
import { SearchResults } from './SearchResults';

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
  const sought = useDeferredValue(query.trim());
  const searching = sought !== '';
  useLayoutEffect(() => onSearching(searching), [onSearching, searching]);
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
            // The index is read while the keyboard rises.
            onFocus={catalogue.prepareSearch}
          />
        </Column>
        <InterestsButton />
      </Row>
      {notice}
      {searching ? <SearchResults query={sought} {...period} onJump={jump} /> : children}
    </>
  );
}
