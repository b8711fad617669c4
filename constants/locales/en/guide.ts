import { days } from './guidePages/days';
import { extras } from './guidePages/extras';
import { plans } from './guidePages/plans';
import { posting } from './guidePages/posting';
import { records } from './guidePages/records';

export const guide = {
  title: 'Guide',
  summary: 'How to use Emume, with pictures',
  search: 'Search the guide',
  found: { one: '1 page', other: '%{count} pages' },
  nothing: 'The guide has no page on that',
  ask: 'Tell us what is missing',
  example: 'Example picture',
  tip: 'Good to know',
  open: 'Open %{screen}',
  next: 'Read next',
  chapters: {
    days: 'Days and dates',
    daysOff: 'Days off',
    plans: 'Remembering',
    posting: 'Posting',
    extras: 'Tools',
    records: 'Your records',
    app: 'Emume and you',
  },
  pages: { ...days, ...plans, ...posting, ...extras, ...records },
  about: {
    title: 'About',
    summary: 'Version, sources and licences',
    version: 'Version %{version}',
    meaning: 'Emume is the Igbo word for a custom or an observance.',
    catalogue: 'In the calendar',
    observances: 'observances',
    countries: 'countries and territories',
    saints: '%{figure} of these are minor saints’ days',
    labels:
      'Names and dates come from public sources. Kinds, tones, priorities and descriptions are model-labelled: an AI model assigned or wrote them, and some may be wrong.',
    report: 'Report a wrong date or label',
    credits: 'Credits',
  },
  sources: {
    title: 'Data sources',
    summary: 'Where the days, holidays and cities come from',
    terms:
      'Emume’s catalogue is shared under CC BY-SA 4.0. The facts of these sources were merged, corrected, translated and relabelled.',
    licence: 'Read CC BY-SA 4.0',
    notices: 'Copyright notices',
    main: 'Open collections',
    others: 'Other sources',
    othersNote: 'Only facts, such as a name or a date, were taken from these.',
    noBrowser: 'No app on this phone could open that page.',
  },
  licences: {
    title: 'Licences',
    summary: 'Fonts and open-source libraries',
    fonts: 'Fonts',
    libraries: 'Open-source libraries',
    noText: 'This library declares the %{licence} licence, and comes with no text of its own.',
  },
};
