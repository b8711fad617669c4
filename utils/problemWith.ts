import * as v from 'valibot';

/** A schema's first complaint about an input, for the line under its field. */
export const problemWith = (schema: v.GenericSchema, input: unknown): string | undefined =>
  v.safeParse(schema, input).issues?.[0].message;
