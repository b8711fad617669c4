import { router } from 'expo-router';
import { useCallback, useMemo } from 'react';
import { ScrollView } from 'react-native';

import { AlarmBanner } from '@/components/alarms/AlarmBanner';
import { GroupedList, GroupHeading } from '@/components/reminders/GroupedList';
import { ChoiceChips } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { Column } from '@/components/ui/Layout';
import { inSections, lastDoneFirst, type OpenSection } from '@/core/todos/sections';
import { isPast, todoRingsAt, type Todo } from '@/core/todos/todo';
import { useListedTodos, useTodoBook, useTodoLists } from '@/hooks/useTodos';
import { useWallMinute } from '@/hooks/useWallMinute';
import type { Cell } from '@/utils/cell';
import { t } from '@/utils/i18n';

import { QuickAdd } from './QuickAdd';
import { TodoRow } from './TodoRow';

const ALL = 'all';

const renderHeading = (section: OpenSection) => (
  <GroupHeading title={t(`todos.sections.${section}`)} urgent={section === 'overdue'} />
);

interface Props {
  /** Anything but a list's id shows them all. */
  listId: string | undefined;
  typed: Cell<string>;
}

export function TodosView({ listId, typed }: Props) {
  const todos = useListedTodos();
  const lists = useTodoLists();
  const now = useWallMinute();
  const several = lists.length > 1;
  const list = several ? lists.find(({ id }) => id === listId) : undefined;

  const listed = useMemo(
    () => inSections(list ? todos.filter((todo) => todo.listId === list.id) : todos, now),
    [todos, list, now]
  );

  const anyRings = useMemo(() => todos.some(todoRingsAt), [todos]);

  const renderRow = useCallback(
    (todo: Todo) => (
      <TodoRow
        todo={todo}
        overdue={!todo.done && isPast(todo.dueAt, now)}
        listName={several && !list ? lists.find(({ id }) => id === todo.listId)?.name : undefined}
      />
    ),
    [lists, list, several, now]
  );

  return (
    <GroupedList
      {...listed}
      doneOrder={lastDoneFirst}
      renderHeading={renderHeading}
      renderRow={renderRow}
      remove={useTodoBook().remove}
      top={
        <Column gap="sm">
          {anyRings && <AlarmBanner />}
          {several && (
            <ScrollView
              horizontal
              showsHorizontalScrollIndicator={false}
              keyboardShouldPersistTaps="handled"
            >
              <ChoiceChips
                label={t('todos.lists.title')}
                options={[
                  { value: ALL, label: t('todos.lists.all') },
                  ...lists.map(({ id, name }) => ({ value: id, label: name })),
                ]}
                value={list?.id ?? ALL}
                onChange={(id) => router.setParams({ list: id })}
              />
            </ScrollView>
          )}
          <QuickAdd list={several ? (list ?? lists[0]) : undefined} typed={typed} />
        </Column>
      }
      empty={
        <EmptyState icon="checklist" title={t('todos.empty.title')} body={t('todos.empty.body')} />
      }
    />
  );
}
