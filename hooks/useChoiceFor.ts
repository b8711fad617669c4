import { useState } from 'react';

/** The user's choice in place of `usual`. It is forgotten when its `subject` changes. */
export function useChoiceFor<Value>(subject: string | boolean | undefined, usual: Value) {
  const [choice, setChoice] = useState<{ subject: typeof subject; value: Value } | null>(null);
  const holds = choice !== null && choice.subject === subject;
  if (choice && !holds) setChoice(null);
  return [holds ? choice.value : usual, (value: Value) => setChoice({ subject, value })] as const;
}
