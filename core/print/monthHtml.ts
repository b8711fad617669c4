import { Palettes } from '@/constants/theme/Palettes';
import { dayOf, yearOf } from '@/core/dates/civil';
import { formatDate, weekdayName } from '@/core/dates/format';
import { weekdaysFrom } from '@/core/dates/ranges';
import { petalPaths } from '@/utils/emblem';
import { t } from '@/utils/i18n';

import type { MonthPage, PrintedDay } from './monthPage';

const { text, muted, fill, card, inputOutline, page: blank, tints } = Palettes.light;

// Browsers disagree on how long a printed millimetre is, so the page takes its height from its
// width. An entry too tall for its cell wraps to a hidden second column, and is never cut in half.
const STYLE = `
@page { size: A4 portrait; margin: 0 }
* { box-sizing: border-box; margin: 0; padding: 0 }
body { position: relative; padding-top: 140%; background: ${card}; color: ${text};
  font: 7.5pt/1.2 Montserrat, Roboto, -apple-system, 'Noto Sans', Arial, sans-serif;
  -webkit-print-color-adjust: exact; print-color-adjust: exact }
main { position: absolute; top: 4%; right: 5%; bottom: 3%; left: 5%; display: flex; flex-direction: column }
header { display: flex; align-items: center; justify-content: space-between; padding-bottom: 12pt }
header p { font-size: 14pt; font-weight: 600; word-break: break-word }
h1 { font-size: 38pt; font-weight: 800; color: ${tints.accent.text} }
h1 span { font-weight: 300; color: ${text} }
svg { flex: none; width: 48pt; height: 48pt }
.names, .week { display: flex }
.names b { flex: 1; padding: 5pt 0; background: ${text}; color: ${card}; font-size: 8.5pt; text-align: center }
.week { flex: 1; min-height: 0; border-left: .75pt solid ${inputOutline} }
.day { flex: 1; min-width: 0; display: flex; flex-direction: column; padding: 4pt;
  border: solid ${inputOutline}; border-width: 0 .75pt .75pt 0 }
.day:empty { background: ${blank} }
.day h2 { display: flex; align-items: baseline; justify-content: space-between; font-size: 20pt }
.day small { font-size: 9pt; font-weight: 600; color: ${muted} }
ul { flex: 1; min-height: 0; display: flex; flex-flow: column wrap; column-gap: 8pt;
  overflow: hidden; list-style: none }
li { width: 100%; padding-top: 3pt; overflow-wrap: break-word }
.meeting { font-weight: 700 }
.off { background: ${tints.accent.wash} }
.off h2, .holiday { color: ${tints.accent.text}; font-weight: 700 }
footer { display: flex; align-items: center; padding-top: 8pt; font-size: 8pt; color: ${muted} }
footer .off { margin-right: 10pt; padding: 3pt 6pt }
footer b { margin-left: auto; font-size: 10pt }`;

const escaped = (words: string) => words.replace(/[&<>"']/g, (sign) => `&#${sign.charCodeAt(0)};`);

function dayHtml(day: PrintedDay | null): string {
  if (!day) return '<div class="day"></div>';
  const { date, market, entries } = day;
  const items = entries.map(
    ({ name, kind, unsure }) => `<li class="${kind}">${escaped(name)}${unsure ? '*' : ''}</li>`
  );
  return `<div class="day${entries[0]?.kind === 'holiday' ? ' off' : ''}">
<h2>${dayOf(date)} <small>${market ?? ''}</small></h2><ul>${items.join('')}</ul></div>`;
}

/** One A4 page, which loads nothing. */
export function monthHtml({ month, weekStart, heading, country, weeks }: MonthPage): string {
  const entries = weeks.flat().flatMap((day) => day?.entries ?? []);
  const keys = [
    entries.some(({ kind }) => kind === 'holiday') &&
      `<span class="off holiday">${escaped(t('calendarFiles.print.holidayKey', { country }))}</span>`,
    entries.some(({ unsure }) => unsure) && t('calendarFiles.print.moonKey'),
  ];
  const names = weekdaysFrom(weekStart).map((day) => `<b>${weekdayName(day)}</b>`);
  const rows = weeks.map((week) => `<div class="week">${week.map(dayHtml).join('')}</div>`);
  return `<!doctype html>
<html lang="en"><head><meta charset="utf-8">
<title>${formatDate(month, 'monthYear')}</title><style>${STYLE}</style></head>
<body><main>
<header><div><p>${escaped(heading)}</p><h1>${formatDate(month, 'month')} <span>${yearOf(month)}</span></h1></div>
<svg viewBox="-64 -64 128 128">${petalPaths([fill, fill, fill, fill])}</svg></header>
<div class="names">${names.join('')}</div>
${rows.join('\n')}
<footer>${keys.filter(Boolean).join('')}<b>${t('common.appName')}</b></footer>
</main></body></html>`;
}
