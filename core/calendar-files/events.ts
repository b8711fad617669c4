import * as v from 'valibot';

import { daysBetween, isCovered } from '@/core/dates/civil';
import { nextOccurrence } from '@/core/reminders/fires';
import { REMINDER_DEFAULTS, REMINDER_KINDS } from '@/core/reminders/reminder';
import { groupBy } from '@/utils/lists';

import { noticesOf } from './alerts';
import { lineOf, linesOf, parameterOf, textOf, wordOf, type Block } from './blocks';
import { eventKey, likenessOf } from './identity';
import type { Finding, Here, Imported } from './import.types';
import { OWN_REPEAT, ownRepeatSchema } from './ownRepeat';
import { readRrule } from './rules';
import { stampReader, Unfit, type Stamp, type StampReader } from './stamps';
import { onPhoneClock, repeatingTiming, type Timing } from './timing';
import { fitTitle, isGarbled, leftOut } from './titles';

/** One VEVENT, with what the rest of its file says about it. */
interface Source {
  event: Block;
  /** Null where the file gives none that tells this event from the others. */
  uid: string | null;
  /** The VEVENTs that each change or cancel one of its occurrences. */
  changes: readonly Block[];
  read: StampReader;
  here: Here;
}

const REPEAT_LINES = new Set(['RRULE', 'RDATE', 'X-MICROSOFT-RRULE', OWN_REPEAT]);

/** Past in every zone. Most of an exported calendar is, and needs no more work than this. */
const isLongPast = ({ date }: Stamp, { now }: Here) => daysBetween(date, now.date) > 2;

const summaryOf = (event: Block) => textOf(lineOf(event, 'SUMMARY'));
/** A space left at a fold must not make it another event. */
const uidOf = (event: Block) => textOf(lineOf(event, 'UID')).replace(/\s/g, '');
const changedDate = (event: Block) => lineOf(event, 'RECURRENCE-ID');

function kindOf(event: Block, { repeat }: Timing['fields']): Imported['kind'] {
  const categories = textOf(lineOf(event, 'CATEGORIES')).toLowerCase();
  const named = REMINDER_KINDS.find((kind) => categories === kind);
  if (named) return named;
  if (repeat === 'yearly' && /birthday/i.test(categories + summaryOf(event))) return 'birthday';
  return lineOf(event, 'ATTENDEE') ? 'meeting' : 'other';
}

function startOf({ event, read }: Source): Stamp {
  const line = lineOf(event, 'DTSTART');
  const [start] = line ? read(line) : [];
  if (!start) throw new Unfit('date');
  const isWholeDay =
    start.time === '00:00' && wordOf(event, 'X-MICROSOFT-CDO-ALLDAYEVENT') === 'TRUE';
  return isWholeDay ? { date: start.date, time: null, zone: null } : start;
}

function once(stamp: Stamp, here: Here): Timing {
  if (!isCovered(stamp.date)) throw new Unfit('range');
  return { fields: { startAt: onPhoneClock(stamp, here) }, caveats: [] };
}

function timingOf({ event, changes, read, here }: Source, start: Stamp): Timing {
  const [line, second] = linesOf(event, 'RRULE');
  const exceptions = [
    ...linesOf(event, 'EXDATE'),
    ...changes.flatMap((one) => changedDate(one) ?? []),
  ];
  const isIrregular =
    second ?? lineOf(event, 'EXRULE') ?? (!line && lineOf(event, 'X-MICROSOFT-RRULE'));
  if (isIrregular || exceptions.some((one) => parameterOf(one, 'range'))) throw new Unfit('repeat');

  if (!line) {
    const own = lineOf(event, OWN_REPEAT);
    if (!own) return once(start, here);
    const repeat = v.parse(ownRepeatSchema, JSON.parse(textOf(own)));
    return { fields: { ...repeat, startAt: onPhoneClock(start, here) }, caveats: [] };
  }
  const rule = readRrule(line.value, start.date);
  const [until] = rule.until ? read({ ...line, value: rule.until }, start.zone) : [];
  if (until && isLongPast(until, here)) throw new Unfit('past');
  if (!rule.pattern) throw new Unfit('repeat');
  const stamps = exceptions.flatMap((one) => read(one, start.zone));
  return repeatingTiming(
    { ...rule.pattern, count: rule.count, start, until, exceptions: stamps },
    here
  );
}

function candidateOf({ event, uid, here }: Source, start: Stamp, timing: Timing): Finding {
  const { title, caveats } = fitTitle(summaryOf(event));
  const { notices, lost } = noticesOf(event, !start.time);
  const kind = kindOf(event, timing.fields);
  const fields = { ...REMINDER_DEFAULTS, ...timing.fields, title, notices, kind };
  if (!isCovered(fields.startAt.date)) throw new Unfit('range');
  if (!nextOccurrence({ ...fields, id: '', timingEditedAt: 0 }, here.now, here.almanac)) {
    throw new Unfit('past');
  }
  if (isGarbled(title)) throw new Unfit('encoding');
  return {
    reminder: { ...fields, importKey: uid ? eventKey(uid) : likenessOf(fields) },
    caveats: [...caveats, ...timing.caveats, ...(lost ? (['alert'] as const) : [])],
  };
}

/** Whatever goes wrong costs only this event. */
function guarded(event: Block, work: () => Finding[]): Finding[] {
  try {
    return work();
  } catch (error) {
    return [leftOut(summaryOf(event), error instanceof Unfit ? error.reason : 'unreadable')];
  }
}

/** Each listed date (RDATE) that is still to come becomes a reminder of its own. */
function listedDates(source: Source, start: Stamp): Finding[] {
  const { event, uid, changes, read, here } = source;
  const stampsOf = (block: Block, name: string) =>
    linesOf(block, name).flatMap((line) => read(line, start.zone));
  const dateOf = (stamp: Stamp) => onPhoneClock(stamp, here).date;
  const excepted = new Set(
    [...stampsOf(event, 'EXDATE'), ...changes.flatMap((one) => stampsOf(one, 'RECURRENCE-ID'))].map(
      dateOf
    )
  );
  return [...(lineOf(event, 'RRULE') ? [] : [start]), ...stampsOf(event, 'RDATE')]
    .filter((stamp) => !isLongPast(stamp, here) && !excepted.has(dateOf(stamp)))
    .flatMap((stamp) => {
      const dated = { ...source, uid: uid && `${uid}/${stamp.date}T${stamp.time}` };
      return guarded(event, () => [candidateOf(dated, stamp, once(stamp, here))]);
    });
}

function readEvent(source: Source): Finding[] {
  const { event, here } = source;
  const refuse = (reason: Unfit['reason']) => [leftOut(summaryOf(event), reason)];
  if (event.name !== 'VEVENT') return refuse('task');
  if (!event.complete) return refuse('cutShort');
  if (wordOf(event, 'STATUS') === 'CANCELLED') return refuse('cancelled');

  const start = startOf(source);
  const whole = () => [candidateOf(source, start, timingOf(source, start))];
  if (!event.lines.some(({ name }) => REPEAT_LINES.has(name))) {
    return isLongPast(start, here) ? refuse('past') : whole();
  }
  if (!lineOf(event, 'RDATE') || lineOf(event, OWN_REPEAT)) return whole();
  const listed = listedDates(source, start);
  if (lineOf(event, 'RRULE')) return [...guarded(event, whole), ...listed];
  return listed.length > 0 ? listed : refuse('past');
}

export function readEvents(blocks: readonly Block[], here: Here): Finding[] {
  const read = stampReader(blocks, here.zone);
  const events = blocks.filter(({ name }) => name !== 'VTIMEZONE' && name !== 'VCARD');
  const families = groupBy(events, (event) => uidOf(event) || event);
  return [...families].flatMap(([key, family]) => {
    const changes = family.filter(changedDate);
    // Some sites give every event of a feed the same UID.
    const uid = typeof key === 'string' && family.length - changes.length <= 1 ? key : null;
    return family.flatMap((event) => {
      const changed = changedDate(event);
      const source = changed
        ? { event, read, here, uid: uid && `${uid}/${changed.value}`, changes: [] }
        : { event, read, here, uid, changes };
      return guarded(event, () => readEvent(source));
    });
  });
}
