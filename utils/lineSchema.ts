import * as v from 'valibot';

import { fitsIn } from './characters';
import { t, type TextKey } from './i18n';

/** Trimmed text of 1 to `max` characters, as a person counts them. `tooLong` is given `max`. */
export const lineSchema = (max: number, empty: TextKey, tooLong: TextKey) =>
  v.pipe(
    v.string(),
    v.trim(),
    v.nonEmpty(() => t(empty)),
    v.check(
      (text) => fitsIn(text, max),
      () => t(tooLong, { max })
    )
  );
