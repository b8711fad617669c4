import { common } from '../common';
import { tools } from '../tools';
import { widgets } from '../widgets';
import { labelled } from './labelled';

const { tabs } = common;
const { calculator, clock, offset } = tools;

export const extras = {
  clock: {
    title: 'Clock',
    summary: 'Time something, or see the time abroad',
    keywords: 'countdown zone',
    alt: 'The timer, with boxes for hours, minutes and seconds.',
    task: 'Set a timer',
    steps: labelled`
      Tap ${tabs.more}, then ${clock.title}, then ${clock.views.timer}.
      Type the ${tools.timer.minutes}, or tap one of the ${tools.timer.presets}.
      Tap ${clock.start}. It rings even if you leave Emume.`,
    nextTask: 'See the time in another city',
    nextSteps: labelled`
      Tap ${clock.views.world}, then ${tools.world.add}.
      Type the city’s name, and tap it in the list.`,
    tip: labelled`${clock.views.stopwatch} counts up from zero. Tap ${tools.stopwatch.lap} to note a time without stopping.`,
  },
  calculator: {
    title: 'Date calculator',
    summary: 'Count days forward, back or between dates',
    keywords: 'difference business deadline leap year nth',
    alt: 'The date calculator, showing the date that comes 30 days after the start date.',
    task: 'Count from a date',
    steps: labelled`
      Tap ${tabs.more}, then ${calculator.title}.
      Type a number in ${offset.amount}.
      Set the ${offset.start}, and choose ${offset.add} or ${offset.subtract}. The answer is at the top.`,
    nextTask: 'Count between two dates',
    nextSteps: labelled`
      Tap ${calculator.tabs.difference} to count every day, or ${calculator.tabs.working} to leave out weekends and holidays and count working days.
      Set ${tools.dates.from} and ${tools.dates.to}.`,
    tip: labelled`${calculator.tabs.nth} finds a date such as the second Eke of December.`,
  },
  widgets: {
    title: 'Widgets',
    summary: 'See the day without opening Emume',
    keywords: 'countdown ios',
    alt: 'Two widgets. One shows today’s date and what it marks. The other counts the days to the next holiday.',
    task: 'On an Android phone',
    steps: labelled`
      Go to your phone’s home screen. Press an empty place, and hold until a menu shows.
      Tap Widgets, and find ${common.appName}.
      Hold ${widgets.picker.TodayWidget.title} or ${widgets.picker.HolidayWidget.title}, and drag it into place.`,
    nextTask: 'On an iPhone',
    nextSteps: labelled`
      Press an empty place on the home screen, and hold until the apps shake.
      Tap Edit or + at the top, then Add Widget.
      Find ${common.appName}, choose a widget, and tap Add Widget.`,
    tip: 'If a widget shows an old date, tap it. Opening Emume brings it up to date.',
  },
};
