import { useState } from 'react';

import { ItemForm } from '@/components/reminders/ItemForm';
import { Card } from '@/components/ui/Card';
import { ChoiceChips } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { Column } from '@/components/ui/Layout';
import { DateField, TimeField } from '@/components/ui/MomentFields';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { TextField } from '@/components/ui/TextField';
import { suggestedTime } from '@/core/reminders/draft';
import type { TodoFields } from '@/core/todos/changes';
import { TODO_REPEATS, todoSchema, type Todo } from '@/core/todos/todo';
import { useScheduler } from '@/hooks/useSchedule';
import { noRoomForTodos, useTodoBook, useTodoLists } from '@/hooks/useTodos';
import { useWallMinute } from '@/hooks/useWallMinute';
import { newId } from '@/services/storage/ids';
import { t } from '@/utils/i18n';
import { problemWith } from '@/utils/problemWith';

interface Props {
  saved: Todo | undefined;
  /** For a new one. */
  listId?: string;
}

export function TodoForm({ saved, listId = '' }: Props) {
  const book = useTodoBook();
  const scheduler = useScheduler();
  const lists = useTodoLists();
  const [opened] = useState<TodoFields>(
    () => saved ?? { id: newId(), listId, title: '', dueAt: null, repeat: 'none' }
  );
  const [draft, setDraft] = useState(opened);
  const [error, setError] = useState<string>();

  function save() {
    const problem =
      problemWith(todoSchema.entries.title, draft.title) ??
      (book.save(draft) ? undefined : noRoomForTodos());
    setError(problem);
    if (!problem && draft.dueAt?.time) void scheduler.askIfUnasked();
    return problem ? 0 : null;
  }

  return (
    <ItemForm
      subject="todos"
      saved={saved}
      edited={JSON.stringify(draft) !== JSON.stringify(opened)}
      onSave={save}
      remove={book.remove}
    >
      <TextField
        label={t('reminders.form.title')}
        value={draft.title}
        error={error}
        enterKeyHint="done"
        onChange={(title: string) => {
          setDraft({ ...draft, title });
          setError(undefined);
        }}
      />
      <DueFields dueAt={draft.dueAt} onChange={(dueAt) => setDraft({ ...draft, dueAt })} />
      <Field
        label={t('reminders.repeat.label')}
        hint={!draft.dueAt && draft.repeat !== 'none' ? t('todos.form.undatedRepeat') : null}
      >
        <ChoiceChips
          label={t('reminders.repeat.label')}
          options={TODO_REPEATS.map((value) => ({
            value,
            label: t(`reminders.repeat.choices.${value}`),
          }))}
          value={draft.repeat}
          onChange={(repeat) => setDraft({ ...draft, repeat })}
        />
      </Field>
      {lists.length > 1 && (
        <Field label={t('todos.form.list')}>
          <ChoiceChips
            label={t('todos.form.list')}
            options={lists.map(({ id, name }) => ({ value: id, label: name }))}
            value={(lists.find(({ id }) => id === draft.listId) ?? lists[0])?.id ?? ''}
            onChange={(id) => setDraft({ ...draft, listId: id })}
          />
        </Field>
      )}
    </ItemForm>
  );
}

type Due = Todo['dueAt'];

function DueFields({ dueAt, onChange }: { dueAt: Due; onChange(dueAt: Due): void }) {
  const now = useWallMinute();
  return (
    <Column gap="md">
      <Card bare>
        <SwitchRow
          icon="event"
          title={t('todos.form.hasDate')}
          value={dueAt !== null}
          onChange={(on) => onChange(on ? { date: now.date, time: null } : null)}
        />
      </Card>
      {dueAt && (
        <>
          <DateField
            label={t('todos.form.date')}
            value={dueAt.date}
            onChange={(date) => onChange({ ...dueAt, date })}
          />
          <Card bare>
            <SwitchRow
              icon="schedule"
              title={t('todos.form.hasTime')}
              detail={t('todos.form.timeHint')}
              value={dueAt.time !== null}
              onChange={(on) =>
                onChange({ ...dueAt, time: on ? suggestedTime(dueAt.date, now) : null })
              }
            />
          </Card>
          {dueAt.time && (
            <TimeField
              label={t('reminders.form.time')}
              value={dueAt.time}
              onChange={(time) => onChange({ ...dueAt, time })}
            />
          )}
        </>
      )}
    </Column>
  );
}
