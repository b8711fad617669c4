import { useRef, useState } from 'react';

import { useServices } from '@/context/ServicesContext';
import { t, type TextKey } from '@/utils/i18n';
import { Refusal } from '@/utils/refusal';

/** Work can end between the two halves of a double tap, so its buttons stay disabled this long. */
const SHORTEST_BUSY_MS = 500;

export type Task = ReturnType<typeof useTask>;

/** Runs one piece of work at a time, and keeps what went wrong for the screen to show. */
export function useTask() {
  const { log } = useServices();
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
    const tapOver = new Promise((resolve) => setTimeout(resolve, SHORTEST_BUSY_MS));
    try {
      await work();
    } catch (error) {
      log('warn', 'task', failure, error);
      setProblem(error instanceof Refusal ? error.message : t(failure));
    }
    running.current = false;
    await tapOver;
    setBusy(running.current);
  }

  return { busy, problem, run };
}
