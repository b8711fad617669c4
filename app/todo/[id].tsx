import { useLocalSearchParams } from 'expo-router';

import { DeadEnd } from '@/components/shell/DeadEnd';
import { TodoForm } from '@/components/todos/TodoForm';
import { useAsOpened } from '@/hooks/useAsOpened';
import { todosRecord } from '@/services/todos/todos.records';
import { t } from '@/utils/i18n';

export default function TodoRoute() {
  const { id, list } = useLocalSearchParams<{ id: string; list?: string }>();
  const saved = useAsOpened(todosRecord, id);
  if (saved || id === 'new') return <TodoForm key={id} saved={saved} listId={list} />;
  return <DeadEnd title={t('todos.form.gone')} body={t('reminders.form.gone.body')} />;
}
