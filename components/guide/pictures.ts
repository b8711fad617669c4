import type { PageName } from './pages';

/** Each page's screenshots, which `npm run guide:pictures` retakes. */
export const GUIDE_PICTURES: Record<PageName, [light: number, dark: number]> = {
  today: [require('@/assets/guide/today-light.webp'), require('@/assets/guide/today-dark.webp')],
  calendar: [
    require('@/assets/guide/calendar-light.webp'),
    require('@/assets/guide/calendar-dark.webp'),
  ],
  'market-days': [
    require('@/assets/guide/market-days-light.webp'),
    require('@/assets/guide/market-days-dark.webp'),
  ],
  moon: [require('@/assets/guide/moon-light.webp'), require('@/assets/guide/moon-dark.webp')],
  holidays: [
    require('@/assets/guide/holidays-light.webp'),
    require('@/assets/guide/holidays-dark.webp'),
  ],
  leave: [require('@/assets/guide/leave-light.webp'), require('@/assets/guide/leave-dark.webp')],
  reminders: [
    require('@/assets/guide/reminders-light.webp'),
    require('@/assets/guide/reminders-dark.webp'),
  ],
  alarms: [require('@/assets/guide/alarms-light.webp'), require('@/assets/guide/alarms-dark.webp')],
  todos: [require('@/assets/guide/todos-light.webp'), require('@/assets/guide/todos-dark.webp')],
  'post-ideas': [
    require('@/assets/guide/post-ideas-light.webp'),
    require('@/assets/guide/post-ideas-dark.webp'),
  ],
  posts: [require('@/assets/guide/posts-light.webp'), require('@/assets/guide/posts-dark.webp')],
  'brand-kit': [
    require('@/assets/guide/brand-kit-light.webp'),
    require('@/assets/guide/brand-kit-dark.webp'),
  ],
  clock: [require('@/assets/guide/clock-light.webp'), require('@/assets/guide/clock-dark.webp')],
  calculator: [
    require('@/assets/guide/calculator-light.webp'),
    require('@/assets/guide/calculator-dark.webp'),
  ],
  widgets: [
    require('@/assets/guide/widgets-light.webp'),
    require('@/assets/guide/widgets-dark.webp'),
  ],
  print: [require('@/assets/guide/print-light.webp'), require('@/assets/guide/print-dark.webp')],
  backup: [require('@/assets/guide/backup-light.webp'), require('@/assets/guide/backup-dark.webp')],
  'calendar-files': [
    require('@/assets/guide/calendar-files-light.webp'),
    require('@/assets/guide/calendar-files-dark.webp'),
  ],
  privacy: [
    require('@/assets/guide/privacy-light.webp'),
    require('@/assets/guide/privacy-dark.webp'),
  ],
  support: [
    require('@/assets/guide/support-light.webp'),
    require('@/assets/guide/support-dark.webp'),
  ],
};
