export const settings = {
  title: 'Settings',
  summary: 'Country, interests, market days, theme',
  version: 'Emume %{version}',
  home: {
    title: 'Home country',
    choose: 'Choose your country',
    suggested: 'Suggested by your phone. Tap to change.',
    change: 'Tap to change',
    missing: 'Choose your home country to continue.',
    replaceTitle: 'Replace %{old}?',
    replaceBody:
      'You already follow %{max} countries. %{next} can take the place of %{old}, which you would no longer follow.',
    replace: 'Replace',
  },
  interests: {
    title: 'Interests',
    count: { zero: 'None chosen', one: '1 chosen', other: '%{count} chosen' },
    kinds: 'Kinds of day',
    religions: 'Religions',
    religionsNote:
      'The world’s biggest feasts always show. Saints’ days add about 15 minor commemorations to every day.',
    apply: 'Apply',
    reset: 'Reset',
  },
  marketDays: { title: 'Igbo market days', detail: 'Eke, Orie, Afọ or Nkwọ under every date' },
  calendar: 'Your calendar',
  theme: { title: 'Theme', system: 'System', light: 'Light', dark: 'Dark' },
  weekStart: 'Week starts on',
  secondCalendar: {
    title: 'Second calendar',
    hijri: 'Hijri',
    hebrew: 'Hebrew',
    chinese: 'Chinese',
  },
  more: {
    app: 'Emume',
    help: 'Help',
    posts: 'Days to post about, drafts, brand kit',
    countries: 'Follow other countries’ days',
    support: 'Voluntary, with a perk for your posts',
  },
  firstRun: {
    step: 'Step %{step} of %{count}',
    finish: 'Open Today',
    returning: 'Used Emume before?',
    again: {
      title: 'Let’s set up again',
      body: 'Your settings could not be read, so Emume needs your choices once more. This keeps your reminders, to-dos and drafts.',
    },
    country: {
      title: 'Every day marks something',
      body: 'Emume tells you what. It works offline, with no account, ads or tracking.',
    },
    interests: {
      title: 'What do you like to know?',
      body: 'Choose the days that Emume shows you. You can change this at any time.',
    },
    marketDays: {
      title: 'Do you plan by market days?',
      body: 'The Igbo week has four days. These are the next four.',
    },
  },
};
