import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { todoLink } from '@/components/todos/todoLink';
import { TodosView } from '@/components/todos/TodosView';
import { RoundButton } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import { Links } from '@/constants/Links';
import { createCell } from '@/utils/cell';
import { t } from '@/utils/i18n';

import { RemindersView } from './RemindersView';

const VIEWS = ['reminders', 'todos'] as const;

const ASIDES = {
  reminders: { icon: 'alarm-on', label: 'alarms.check.title', href: '/alarm-check' },
  todos: { icon: 'format-list-bulleted', label: 'todos.lists.edit', href: '/todo/lists' },
} as const;

export function RemindersScreen() {
  const params = useLocalSearchParams<{ view?: string; list?: string }>();
  const onTodos = params.view === 'todos';
  const view = onTodos ? 'todos' : 'reminders';
  const aside = ASIDES[view];
  // Kept here so that a half-typed to-do outlives a look at the reminders.
  const [typed] = useState(() => createCell(''));

  return (
    <Screen
      kind="tab"
      ownScrolling
      title={t(`${view}.title`)}
      actions={
        <RoundButton
          look="filled"
          icon="add"
          label={t(`${view}.form.new`)}
          onPress={() =>
            router.navigate(onTodos ? todoLink('new', params.list) : Links.newReminder())
          }
        />
      }
      toolbar={
        <Row>
          <Column grow>
            <Segments
              label={t('reminders.views')}
              options={VIEWS.map((value) => ({ value, label: t(`${value}.title`) }))}
              value={view}
              onChange={(next) => router.setParams({ view: next })}
            />
          </Column>
          <RoundButton
            icon={aside.icon}
            label={t(aside.label)}
            onPress={() => router.navigate(aside.href)}
          />
        </Row>
      }
    >
      {onTodos ? <TodosView listId={params.list} typed={typed} /> : <RemindersView />}
    </Screen>
  );
}
