import { MAX_REMINDERS, type Reminder } from '@/core/reminders/reminder';
import { t } from '@/utils/i18n';
import { Refusal } from '@/utils/refusal';

import { blocksIn } from './blocks';
import { readCard } from './cards';
import { readEvents } from './events';
import { keysOf, likenessOf } from './identity';
import type { Candidate, Finding, Here, LeftOut } from './import.types';

function whyEmpty(text: string) {
  if (text.startsWith('PK')) return 'zip';
  if (/BEGIN:VCARD/i.test(text)) return 'noBirthdays';
  return /BEGIN:VCALENDAR/i.test(text) ? 'noEvents' : 'foreign';
}

/** What an .ics or .vcf file holds. Throws a `Refusal` if that is nothing. */
export function readCalendarFile(text: string, here: Here): Finding[] {
  const blocks = blocksIn(text);
  const findings = blocks
    .filter(({ name }) => name === 'VCARD')
    .flatMap((card) => readCard(card, here.now.date))
    .concat(readEvents(blocks, here));
  if (findings.length === 0) throw new Refusal(t(`calendarFiles.refused.${whyEmpty(text)}`));
  return findings;
}

export interface ImportPlan {
  fresh: Candidate[];
  present: Candidate[];
  /** Those that are merely past come last. */
  leftOut: LeftOut[];
}

/** Sorts findings against the reminders on the phone, which an import never changes. */
export function planImport(findings: readonly Finding[], mine: readonly Reminder[]): ImportPlan {
  const known = new Set(mine.flatMap(keysOf));
  const plan: ImportPlan = { fresh: [], present: [], leftOut: [] };
  const seen = new Set<string>();
  const past: LeftOut[] = [];
  for (const finding of findings) {
    if ('reason' in finding) {
      (finding.reason === 'past' ? past : plan.leftOut).push(finding);
      continue;
    }
    const { title, importKey, until } = finding.reminder;
    const likeness = likenessOf(finding.reminder);
    // Address books often hold one person twice.
    const entry = `${likeness} ${until}`;
    if (seen.has(entry)) continue;
    seen.add(entry);
    if (known.has(importKey) || known.has(likeness)) plan.present.push(finding);
    else if (mine.length + plan.fresh.length < MAX_REMINDERS) plan.fresh.push(finding);
    else plan.leftOut.push({ title, reason: 'full' });
  }
  return { ...plan, leftOut: plan.leftOut.concat(past) };
}
