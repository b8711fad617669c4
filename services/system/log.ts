type Level = 'debug' | 'info' | 'warn' | 'error';

/** For developers. `warn` is a failure that the app copes with, and `error` one that stops its work. */
export type Log = (level: Level, source: string, message: string, cause?: unknown) => void;

/** For a release, since an error can quote the user's records. */
export const silentLog: Log = () => {};

/** For a promise's `catch`, where a caller further on keeps only the fact of the failure. */
export const warnAndThrow = (log: Log, source: string, message: string) => (cause: unknown) => {
  log('warn', source, message, cause);
  throw cause;
};
