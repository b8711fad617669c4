import * as v from 'valibot';

const instantsById = v.record(v.string(), v.number());

const missSchema = v.object({
  id: v.string(),
  at: v.number(),
  /** `unanswered` rang out; `undelivered` never rang. */
  cause: v.picklist(['unanswered', 'undelivered']),
});

/** What the scheduler must remember between runs. */
export const ledgerSchema = v.object({
  /** The notifications and standing alarms handed over, which go off unreported, and when. */
  sent: instantsById,
  /** Where the phone was at the last run, if it holds any standing fire. */
  lastZone: v.optional(v.string()),
  /** Those of `sent` that the system would not take without permission. */
  untaken: v.array(v.string()),
  /** Fires that have gone off, and when that was noticed. */
  spent: instantsById,
  /** Alarms that arrived as notifications and await an answer, and when each arrived. */
  ringing: instantsById,
  /** The ids of the fires that snoozes will make. */
  snoozes: v.array(v.string()),
  /** Oldest first. */
  missed: v.array(missSchema),
  /** The keys of the latest events, so that none applies twice. */
  handled: v.array(v.string()),
  /** When to tell the user of notifications that never arrived. */
  missedNoticeAt: v.nullable(v.number()),
  testAt: v.nullable(v.number()),
  hibernationOffered: v.boolean(),
});

export type Ledger = v.InferOutput<typeof ledgerSchema>;
export type Miss = v.InferOutput<typeof missSchema>;

/** `sent` is nearly all of a ledger, and its order means nothing. */
export function isSameLedger({ sent: a, ...restOfA }: Ledger, { sent: b, ...restOfB }: Ledger) {
  const ids = Object.keys(a);
  return (
    ids.length === Object.keys(b).length &&
    ids.every((id) => a[id] === b[id]) &&
    JSON.stringify(restOfA) === JSON.stringify(restOfB)
  );
}

export const EMPTY_LEDGER: Ledger = {
  sent: {},
  untaken: [],
  spent: {},
  ringing: {},
  snoozes: [],
  missed: [],
  handled: [],
  missedNoticeAt: null,
  testAt: null,
  hibernationOffered: false,
};
