import { alarms } from '../alarms';
import { common } from '../common';
import { observances } from '../observances';
import { reminders } from '../reminders';
import { todos } from '../todos';
import { labelled } from './labelled';

const { tabs } = common;
const { form, repeat, style } = reminders;

export const plans = {
  reminders: {
    title: 'Reminders',
    summary: 'Birthdays, meetings, feasts and market days',
    keywords: 'notification anniversary edit remove',
    alt: 'The list of reminders, the soonest first. The round plus button is at the top right.',
    task: 'Add a reminder',
    steps: labelled`
      Tap ${tabs.reminders} at the bottom, then the round + button at the top.
      Type a ${form.title}, and set the ${form.date} and ${form.time}.
      If it comes round again, tap ${repeat.label}. Choose ${repeat.choices.yearly}, ${repeat.choices.marketDay} or another, then tap ${common.done}.
      Tap ${common.save}.`,
    nextTask: 'Be reminded of a feast',
    nextSteps: labelled`
      Find the feast in ${tabs.calendar}, and tap its name.
      Tap ${observances.detail.remind}, then ${common.save}. A yearly reminder follows the feast when its date moves.`,
    tip: labelled`Tap a reminder to change or delete it. ${reminders.notices.label} also tells you some days before. For a fortnightly meeting, choose ${repeat.choices.weekly} and set ${repeat.every}.`,
  },
  alarms: {
    title: 'Alarms, and what can stop them',
    summary: 'Make sure that your phone rings',
    keywords: 'not ringing no sound missed late volume permission notifications',
    alt: 'Alarm check, which lists the phone’s settings and marks the one that could stop a ring.',
    task: 'Make a reminder ring aloud',
    steps: labelled`
      Add a reminder, or tap one that you have.
      Under ${style.label}, choose ${style.alarm}. Then tap ${common.save}.
      When it rings, tap ${alarms.snooze} to hear it again soon, or ${alarms.dismiss} to stop it.`,
    nextTask: 'Test it before you rely on it',
    nextSteps: labelled`
      Tap ${tabs.more}, then ${alarms.check.title}.
      Tap each setting that is marked, and change it as the screen says.
      On a Tecno, Infinix, itel, Xiaomi or Samsung, also follow ${alarms.makers.title}.
      Tap ${alarms.check.ringTest}. Put the phone on silent, lock it and wait.`,
    tip: 'Nothing rings while the phone is off. Battery savers and cleaner apps can stop alarms too. After an Android phone restarts, unlock it once. An iPhone needs iOS 26 to ring on Silent.',
  },
  todos: {
    title: 'To-dos',
    summary: 'Keep lists, and tick things off',
    keywords: 'todo todos task shopping checklist',
    alt: 'A list of to-dos, each with a circle to tick, under a box for typing a new one.',
    task: 'Add a to-do',
    steps: labelled`
      Tap ${tabs.reminders}, then ${todos.title}.
      Tap the round + button at the top, and type a ${form.title}.
      If it has a day, turn on ${todos.form.hasDate}. To be notified, turn on ${todos.form.hasTime} too.
      Tap ${common.save}. When you have done it, tap the circle beside it.`,
    nextTask: 'Make another list',
    nextSteps: labelled`
      Tap the list button beside ${todos.title}.
      Tap ${todos.lists.new}, type a name, and tap ${common.save}.`,
    tip: labelled`Ticking a to-do that repeats makes the next one. If you tick one by mistake, tap ${common.undo}.`,
  },
};
