import type { Log } from '@/services/system/log';

const LINES_KEPT = 200;

/** Prints to the browser's console, and keeps its latest lines for tests. */
export function watchedLog(inBrowser: boolean) {
  const lines: Parameters<Log>[] = [];
  const log: Log = (...line) => {
    const [level, source, message, cause = ''] = line;
    if (lines.push(line) > LINES_KEPT) lines.shift();
    if (inBrowser) console[level](`[${source}] ${message}`, cause);
  };
  return Object.assign(log, { lines });
}
