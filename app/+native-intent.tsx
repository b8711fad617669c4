const BARE_SCHEME = /^([\w.+-]+:)?\/*$/;

/** A plain launch starts on Today, without first drawing index.tsx and animating away from it. */
export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }) {
  return initial && BARE_SCHEME.test(path) ? '/today' : path;
}
