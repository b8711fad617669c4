import * as v from 'valibot';

import { characterCount } from './characters';
import { t, type TextKey } from './i18n';

// The longest emoji takes 15 UTF-16 units, but one letter can carry any number of accents.
const MAX_UNITS_EACH = 16;

/** A title or name of 1 to `max` characters, as a person counts them. `tooLong` is given `max`. */
export const lineSchema = (max: number, empty: TextKey, tooLong: TextKey) =>
  v.pipe(
    v.string(),
    v.trim(),
    v.nonEmpty(() => t(empty)),
    v.check(
      (text) =>
        text.length <= max || (text.length <= max * MAX_UNITS_EACH && characterCount(text) <= max),
      () => t(tooLong, { max })
    )
  );
