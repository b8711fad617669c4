import { useRef, useState } from 'react';

import { t, type TextKey } from '@/utils/i18n';
import { Refusal } from '@/utils/refusal';

export type Task = ReturnType<typeof useTask>;

/** Runs one piece of work at a time, and keeps what went wrong for the screen to show. */
export function useTask() {
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState<string | null>(null);
  // A second tap can come before the render that disables the button.
  const running = useRef(false);

  /** A `Refusal` speaks for itself; any other error is shown as `failure`. */
  async function run(failure: TextKey, work: () => Promise<unknown>) {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    setProblem(null);
    try {
      await work();
    } catch (error) {
      setProblem(error instanceof Refusal ? error.message : t(failure));
    }
    running.current = false;
    setBusy(false);
  }

  return { busy, problem, run };
}
