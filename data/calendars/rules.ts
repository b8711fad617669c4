import { GREGORIAN_BASES } from '@/core/feasts/gregorian';
import { parseRule } from '@/core/feasts/parseRule';
import type { DateRule } from '@/core/feasts/rule.types';
import { memoize } from '@/utils/memoize';

/** More than the catalogue has distinct rules. */
const REMEMBERED_RULES = 8000;

/** A rule of docs/date-rules.md, on the bundled tables. Throws, naming the cause, on a bad one. */
export const ruleFor = memoize(
  (text: string): DateRule => parseRule(text, GREGORIAN_BASES),
  REMEMBERED_RULES
);
