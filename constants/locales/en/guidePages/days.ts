import { alarms } from '../alarms';
import { calendar } from '../calendar';
import { common } from '../common';
import { holidays } from '../holidays';
import { observances } from '../observances';
import { settings } from '../settings';
import { tools } from '../tools';
import { labelled } from './labelled';

const { tabs } = common;
const { views } = calendar;

export const days = {
  today: {
    title: 'Today and your interests',
    summary: 'See what the day marks, and choose what shows',
    keywords: 'religion saints home country theme dark night notification',
    alt: 'The Today screen. The date and its market day come first, then the next day off.',
    task: 'Read the day',
    steps: labelled`
      Tap ${tabs.today} at the bottom of the screen.
      Slide the page up with your finger. Days kept around the world come first, then your country’s, then your interests.
      Tap a name to read about that day.`,
    nextTask: 'Choose what you see',
    nextSteps: labelled`
      Tap ${tabs.more}, then ${settings.title}, then ${settings.interests.title}.
      Tap a kind of day or a religion to turn it on or off.
      Tap ${settings.interests.apply}.`,
    tip: labelled`In ${settings.title} you can also change your ${settings.home.title}, choose the ${settings.theme.dark} theme, and set the time of the ${alarms.morning.title}.`,
  },
  calendar: {
    title: 'Find a date',
    summary: 'Go to any day, or search by name',
    keywords: 'when jump look',
    alt: 'A month in the calendar. Each date has its market day under it, and a holiday has a flag.',
    task: 'Go to a date',
    steps: labelled`
      Tap ${tabs.calendar} at the bottom of the screen.
      Tap ${views.day}, ${views.week}, ${views.month} or ${views.year}. The arrows go back and forward.
      For a far date, tap the month’s name at the top. Choose the date, then tap ${calendar.go}.`,
    nextTask: 'Search by name',
    nextSteps: labelled`
      Tap ${calendar.search.label}.
      Type the name of a day, a country or one of your reminders.
      Tap a result to go to its date.`,
    tip: labelled`In ${views.month}, a dot means that the day marks something. A flag means a public holiday.`,
  },
  'market-days': {
    title: 'Igbo market days',
    summary: 'Plan by Eke, Orie, Afọ and Nkwọ',
    keywords: 'wedding burial born birth afor nkwor oye hide',
    alt: 'The market-day planner, with days of the week and market days to choose from, above the dates that fit.',
    task: 'Find a date for an event',
    steps: labelled`
      Tap ${tabs.more}, then ${tools.planner.title}.
      Set the first and last dates in ${tools.dates.from} and ${tools.dates.to}.
      Choose the ${tools.planner.weekdays} and the ${tools.planner.marketDays}.
      Slide the page up to see every date that fits.`,
    nextTask: 'Show or hide market days',
    nextSteps: labelled`
      Tap ${tabs.more}, then ${settings.title}.
      Tap ${settings.marketDays.title} to turn them on or off.`,
    tip: labelled`To learn the market day that someone was born on, tap ${tools.planner.views.birth} in the planner.`,
  },
  moon: {
    title: 'Dates set by the moon',
    summary: 'Why a feast can differ by a day, and what to do',
    keywords: 'sighting sighted eid sallah ramadan islamic hijri lunar wrong',
    alt: 'Eid al-Fitr on its day’s page, with a badge that says it may differ by one day locally.',
    task: 'Check the date locally',
    steps: labelled`
      Look for ${observances.moon} under a feast’s name. Such a feast follows the moon, which is not seen on the same day everywhere.
      Check the date with your place of worship or your government’s announcement before you travel, book or post.`,
    nextTask: 'Move it to your date',
    nextSteps: labelled`
      Tap the feast’s name.
      Tap ${observances.detail.move}.
      Choose the date that is kept where you are, then tap ${common.save}.`,
    tip: labelled`Only that one date moves, with any reminder that follows it. If your day off moves too, change it in ${holidays.own.title}.`,
  },
  holidays: {
    title: 'Holidays and countries',
    summary: 'Public holidays at home and abroad',
    keywords: 'travel family state offline internet data unfollow bank',
    alt: 'The Holidays screen, with the followed countries, the year and the next day off.',
    task: 'See a year’s holidays',
    steps: labelled`
      Tap ${tabs.holidays} at the bottom of the screen.
      Tap ${holidays.views.list}.
      Tap the arrows beside the year to see another year.`,
    nextTask: 'Follow up to 10 countries',
    nextSteps: labelled`
      Tap the globe at the top to open ${holidays.countries.title}.
      Tap ${holidays.countries.follow}, then tap the country. Choose a region if Emume asks.
      Go back to ${tabs.holidays} and tap the country’s name.`,
    tip: 'You need the internet the first time that you open a country’s year. After that, it opens offline.',
  },
  leave: {
    title: 'Long weekends and leave',
    summary: 'Get the most days off in a row',
    keywords: 'vacation annual break bridge work school travel',
    alt: 'The Leave view, which shows how many days off ten days of leave can give.',
    task: 'Plan your time off',
    steps: labelled`
      Tap ${tabs.holidays}, then ${holidays.views.breaks}, to see where a holiday makes three or more days off.
      Tap ${holidays.views.leave}, and set your ${holidays.leave.days}.
      Read the plan under ${holidays.leave.plan}. It names the dates to ask for.`,
    nextTask: 'Add a day off of your own',
    nextSteps: labelled`
      Tap ${tabs.more}, then ${settings.title}, then ${holidays.own.title}.
      Tap ${holidays.own.add}.
      Set the ${holidays.own.from} and ${holidays.own.to}, then tap ${common.save}.`,
    tip: labelled`If you work on Saturdays, change ${holidays.own.weekend} in ${holidays.own.title}.`,
  },
};
