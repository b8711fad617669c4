import * as v from 'valibot';

import { isCovered } from '@/core/dates/civil';
import { civilDateSchema } from '@/core/dates/schemas';
import { t } from '@/utils/i18n';
import { Refusal } from '@/utils/refusal';

import { envelopeSchema, versionSchema } from './envelope';

const SIGNATURE = 'emume-backup';
/** Of the wrapping alone: each record carries its own version. */
const FORMAT = 1;

const headSchema = v.object({ type: v.literal(SIGNATURE), format: versionSchema });

const asideSchema = v.object({ key: v.string(), text: v.string() });

// valibot's own check keeps a backtracking step for every four characters, too many for a photo.
const isBase64 = (text: string) => text.length % 4 === 0 && !/[^A-Za-z\d+/=]|=[^=]/.test(text);

const bodySchema = v.object({
  madeOn: v.pipe(civilDateSchema, v.check(isCovered)),
  records: v.record(v.string(), envelopeSchema),
  setAside: v.array(asideSchema),
  /** By file name. */
  pictures: v.record(v.string(), v.pipe(v.string(), v.check(isBase64))),
});

/** A stored text that could not be read, with the key that it was under. */
export type AsideCopy = v.InferOutput<typeof asideSchema>;
export type BackupFile = v.InferOutput<typeof bodySchema>;

export const backupRefusal = (cause: 'foreign' | 'damaged' | 'newer' | 'encoding') =>
  new Refusal(t(`backup.refused.${cause}`));

/** U+FFFD is escaped, so a bare one can only mean that the file's encoding was changed. */
export const writeBackupFile = (body: BackupFile): string =>
  JSON.stringify({ type: SIGNATURE, format: FORMAT, ...body }).replace(/\ufffd/g, '\\ufffd');

function jsonIn(text: string): unknown {
  try {
    return JSON.parse(text.trim());
  } catch {
    return undefined;
  }
}

/** Throws a `Refusal` that names what is wrong. */
export function readBackupFile(text: string): BackupFile {
  const json = jsonIn(text);
  if (!v.is(headSchema, json))
    throw backupRefusal(text.includes(SIGNATURE) ? 'damaged' : 'foreign');
  if (json.format > FORMAT) throw backupRefusal('newer');
  if (text.includes('\ufffd')) throw backupRefusal('encoding');
  const body = v.safeParse(bodySchema, json, { abortEarly: true });
  if (!body.success) throw backupRefusal('damaged');
  return body.output;
}
