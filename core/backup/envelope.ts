import * as v from 'valibot';

export const versionSchema = v.pipe(v.number(), v.integer(), v.minValue(1));

/** A record with the version of its form, as both storage and a backup hold it. */
export const envelopeSchema = v.object({ version: versionSchema, data: v.unknown() });

export type Envelope = v.InferOutput<typeof envelopeSchema>;
