import type { Href } from 'expo-router';

import type { IconName } from '@/components/ui/Icon';
import type { guide } from '@/constants/locales/en/guide';
import type { TintName } from '@/constants/theme/Palettes';
import { t, type TextKey } from '@/utils/i18n';
import { matcherFor } from '@/utils/searchText';

export type PageName = keyof typeof guide.pages;
type ChapterName = keyof typeof guide.chapters;

export interface GuidePage {
  name: PageName;
  icon: IconName;
  tint: TintName;
  /** The screen that the page describes, and its title. */
  href: Href;
  screen: TextKey;
}

const chapter = (
  name: ChapterName,
  tint: TintName,
  pages: [name: PageName, icon: IconName, href: Href, screen: TextKey][]
) => ({
  name,
  pages: pages.map(([page, icon, href, screen]): GuidePage => ({
    name: page,
    icon,
    tint,
    href,
    screen,
  })),
});

export const CHAPTERS = [
  chapter('days', 'accent', [
    ['today', 'wb-sunny', '/today', 'common.tabs.today'],
    ['calendar', 'calendar-month', '/calendar', 'common.tabs.calendar'],
    ['market-days', 'storefront', '/market-planner', 'tools.planner.title'],
    ['moon', 'nightlight-round', '/calendar', 'common.tabs.calendar'],
  ]),
  chapter('daysOff', 'national', [
    ['holidays', 'flag', '/holidays?view=list', 'common.tabs.holidays'],
    ['leave', 'beach-access', '/holidays?view=breaks', 'holidays.views.breaks'],
  ]),
  chapter('plans', 'awareness', [
    ['reminders', 'notifications', '/reminders?view=reminders', 'reminders.title'],
    ['alarms', 'alarm', '/alarm-check', 'alarms.check.title'],
    ['todos', 'checklist', '/reminders?view=todos', 'todos.title'],
  ]),
  chapter('posting', 'religious', [
    ['post-ideas', 'campaign', '/post-ideas', 'posts.ideas.title'],
    ['posts', 'image', '/post-ideas', 'posts.ideas.title'],
    ['brand-kit', 'palette', '/brand-kit', 'posts.brand.title'],
  ]),
  chapter('extras', 'international', [
    ['clock', 'timer', '/clock', 'tools.clock.title'],
    ['calculator', 'calculate', '/calculator', 'tools.calculator.title'],
    ['widgets', 'widgets', '/today', 'common.tabs.today'],
    ['print', 'print', '/print', 'calendarFiles.print.title'],
  ]),
  chapter('records', 'neutral', [
    ['backup', 'save-alt', '/backup', 'backup.title'],
    ['calendar-files', 'import-export', '/calendar-files', 'calendarFiles.title'],
  ]),
  chapter('app', 'accent', [
    ['privacy', 'lock', '/privacy', 'privacy.title'],
    ['support', 'volunteer-activism', '/support', 'support.title'],
  ]),
];

export const GUIDE_PAGES = CHAPTERS.flatMap(({ pages }) => pages);

const SUBJECT = ['title', 'summary', 'keywords'] as const;
const WHOLE = [...SUBJECT, 'task', 'steps', 'nextTask', 'nextSteps', 'tip'] as const;

/** The pages that are about the query, then those that only mention it. */
export function pagesMatching(query: string): GuidePage[] {
  const matches = matcherFor(query);
  const foundIn = (parts: readonly (typeof WHOLE)[number][]) =>
    GUIDE_PAGES.filter(({ name }) =>
      matches(parts.map((part) => t(`guide.pages.${name}.${part}`)).join(' '))
    );
  return [...new Set([...foundIn(['title']), ...foundIn(SUBJECT), ...foundIn(WHOLE)])];
}
