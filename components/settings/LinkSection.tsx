import { router } from 'expo-router';

import { RowGroup } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { t, type TextKey } from '@/utils/i18n';

const PAGES = {
  '/about': ['info', 'guide.about.title', 'guide.about.summary'],
  '/alarm-check': ['alarm-on', 'alarms.check.title', 'alarms.check.summary'],
  '/backup': ['backup', 'backup.title', 'backup.summary'],
  '/calculator': ['calculate', 'tools.calculator.title', 'tools.calculator.summary'],
  '/calendar-files': ['import-export', 'calendarFiles.title', 'calendarFiles.summary'],
  '/clock': ['timer', 'tools.clock.title', 'tools.clock.summary'],
  '/countries': ['public', 'holidays.countries.title', 'settings.more.countries'],
  '/feedback': ['feedback', 'feedback.title', 'feedback.summary'],
  '/guide': ['menu-book', 'guide.title', 'guide.summary'],
  '/market-planner': ['storefront', 'tools.planner.title', 'tools.planner.summary'],
  '/my-days-off': ['edit-calendar', 'holidays.own.title', 'holidays.own.summary'],
  '/post-ideas': ['campaign', 'posts.ideas.title', 'settings.more.posts'],
  '/print': ['print', 'calendarFiles.print.title', 'calendarFiles.print.summary'],
  '/privacy': ['lock', 'privacy.title', 'privacy.summary'],
  '/settings': ['settings', 'settings.title', 'settings.summary'],
  '/support': ['volunteer-activism', 'support.title', 'settings.more.support'],
} satisfies Record<string, [icon: IconName, title: TextKey, summary: TextKey]>;

type Page = keyof typeof PAGES;

export function LinkRow({ page }: { page: Page }) {
  const [icon, name, summary] = PAGES[page];
  return (
    <ListRow
      icon={icon}
      title={t(name)}
      detail={t(summary)}
      onPress={() => router.navigate(page)}
    />
  );
}

/** A labelled card of rows that each open a screen. */
export function LinkSection({ title, pages }: { title: string; pages: Page[] }) {
  return (
    <Section title={title}>
      <RowGroup>
        {pages.map((page) => (
          <LinkRow key={page} page={page} />
        ))}
      </RowGroup>
    </Section>
  );
}
