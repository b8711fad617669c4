import { counts } from './generated/counts';
import { sources } from './generated/sources';

/** The sources of the catalogue and its calendars, the most cited first. */
export const CATALOGUE_SOURCES = sources();

/** Rows of any year, a shared day counted once. `saints` are among `byKind.religious`. */
export const CATALOGUE_COUNTS = counts;
