import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, RoundButton } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { ConfirmDialog } from '@/components/ui/Dialog';
import { EmptyState } from '@/components/ui/EmptyState';
import { Row } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { ignoreSecondTap } from '@/components/ui/TapShield';
import { Space } from '@/constants/theme/Metrics';
import type { TodoList } from '@/core/todos/todo';
import { useStored } from '@/hooks/useStored';
import { useTodoBook, useTodoLists } from '@/hooks/useTodos';
import { useUndoToast } from '@/hooks/useUndoToast';
import { newId } from '@/services/storage/ids';
import { todosRecord } from '@/services/todos/todos.records';
import { spoken, t } from '@/utils/i18n';
import { groupBy } from '@/utils/lists';

import { ListNameDialog, type NamedList } from './ListNameDialog';

export function ListsScreen() {
  const book = useTodoBook();
  const lists = useTodoLists();
  const [todos] = useStored(todosRecord);
  const offerUndo = useUndoToast();
  const [naming, setNaming] = useState<NamedList | null>(null);
  const [deleting, setDeleting] = useState<TodoList | null>(null);
  const open = useMemo(() => groupBy(todos, ({ done, listId }) => !done && listId), [todos]);
  const openIn = ({ id }: TodoList) => open.get(id)?.length ?? 0;

  return (
    <Screen
      title={t('todos.lists.title')}
      subtitle={lists.length > 0 ? t('todos.lists.hint') : null}
      footer={
        <Button
          icon="add"
          label={t('todos.lists.new')}
          onPress={() => setNaming({ id: newId(), name: '' })}
        />
      }
    >
      {lists.length === 0 ? (
        <EmptyState
          icon="format-list-bulleted"
          title={t('todos.lists.empty.title')}
          body={t('todos.lists.empty.body')}
        />
      ) : (
        <RowGroup>
          {lists.map((list, i) => {
            const { name } = list;
            const detail = t('todos.lists.open', { count: openIn(list) });
            return (
              <Row key={list.id} wrap gap="xxs" testID="list" style={styles.row}>
                <View style={styles.name}>
                  <ListRow
                    title={name}
                    detail={detail}
                    mark={null}
                    aria-label={spoken(t('todos.lists.renameNamed', { name }), detail)}
                    onPress={() => setNaming(list)}
                  />
                </View>
                <Row gap="xxs">
                  <RoundButton
                    look="plain"
                    icon="arrow-upward"
                    label={t('common.moveUp', { name })}
                    disabled={i === 0}
                    onPress={() => book.moveList(i, i - 1)}
                  />
                  <RoundButton
                    look="plain"
                    icon="arrow-downward"
                    label={t('common.moveDown', { name })}
                    disabled={i === lists.length - 1}
                    onPress={() => book.moveList(i, i + 1)}
                  />
                  <RoundButton
                    look="plain"
                    icon="delete-outline"
                    label={t('todos.lists.deleteNamed', { name })}
                    onPress={() => setDeleting(list)}
                  />
                </Row>
              </Row>
            );
          })}
        </RowGroup>
      )}
      {naming && <ListNameDialog list={naming} onClose={() => setNaming(null)} />}
      {deleting && (
        <ConfirmDialog
          title={t('todos.lists.confirm', { name: deleting.name })}
          body={t('todos.lists.confirmBody', { count: openIn(deleting) })}
          confirmLabel={t('common.delete')}
          onClose={() => setDeleting(null)}
          onConfirm={() => {
            ignoreSecondTap();
            setDeleting(null);
            offerUndo(t('reminders.deleted', { title: deleting.name }), book.removeList(deleting));
          }}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'flex-end', paddingRight: Space.xs },
  // A long name takes the whole line, and the buttons drop below it.
  name: { flexGrow: 1, maxWidth: '100%' },
});
