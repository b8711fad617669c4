/** Stands on either side of a label that the reader will find on a screen. */
export const LABEL_MARK = '*';

/**
 * Guide text, a step to a line. Each value is a screen's own string, so renaming a button renames
 * it here too.
 */
export const labelled = (text: TemplateStringsArray, ...labels: string[]) =>
  String.raw(text, ...labels.map((label) => LABEL_MARK + label + LABEL_MARK))
    .trim()
    .replace(/\n\s+/g, '\n');
