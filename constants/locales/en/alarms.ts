export const alarms = {
  snooze: 'Snooze',
  snoozeFor: 'Snooze %{count} min',
  snoozed: 'Snoozed',
  dismiss: 'Dismiss',
  alarm: 'Alarm',
  queued: { one: '1 more alarm is waiting', other: '%{count} more alarms are waiting' },
  silent: { title: 'No alarm is ringing', body: 'An alarm shows here by itself when it is due.' },
  todoDue: 'To-do, due now',
  timer: { title: 'Timer', body: 'Time is up' },
  test: { title: 'Test alarm', body: 'This is how your alarms will ring.' },
  refill: {
    title: 'Open Emume to keep reminders coming',
    body: 'This phone holds only so many at a time. Opening Emume sets the next ones.',
  },
  channels: { reminders: 'Reminders and to-dos', notes: 'Daily notes', urgent: 'Urgent reminders' },
  morning: {
    section: 'Notifications',
    title: 'Morning note',
    detail: 'The day’s top observances, each morning',
    time: 'Morning note time',
    quietDay: 'A quiet day for your interests. Open Emume to see what it marks elsewhere.',
    denied: 'Notifications are off, so the morning note cannot appear.',
    unscheduled: 'This phone has no slot for the morning note just now. Your reminders come first.',
  },
  badges: {
    snoozed: 'Snoozed until %{time}',
    missed: 'Missed',
    fallback: 'Rings as a notification',
    late: 'May be late',
    unscheduled: 'Not scheduled yet',
  },
  banner: {
    denied: 'Notifications are off. Your reminders are saved, but Emume cannot alert you.',
    failed: 'This phone refused to schedule some reminders. Emume will keep trying.',
    exact: 'Exact alarms are off, so reminders may be late.',
    hibernation:
      'Android pauses apps that go unused for months, which would silence your distant reminders.',
    fullScreen: 'Full-screen alarms are off, so this will ring as a high-priority notification.',
    noFullScreen:
      'Alarms need iOS 26. On this phone it will ring as a time-sensitive notification, which is muted on Silent.',
    allow: 'Allow',
    review: 'Review',
  },
  missed: {
    title: 'Missed',
    count: { one: 'You missed a reminder', other: 'You missed %{count} reminders' },
    unanswered: 'Rang with no answer',
    undelivered: 'Did not ring',
    why: 'A reminder did not ring. The phone was off, its clock jumped, or a setting below held Emume back.',
    clear: 'Clear missed',
  },
  check: {
    title: 'Alarm check',
    summary: 'See what could stop a ring, and test one',
    ready: 'Ready to ring',
    readyBody: 'No setting that Emume can read is in the way.',
    problems: { one: '1 thing could stop a ring', other: '%{count} things could stop a ring' },
    problemsBody: 'They are marked below. Tap one to open its setting.',
    phone: 'This phone',
    fine: 'Fine',
    needsAttention: 'Needs attention',
    ringTest: 'Ring a test alarm',
    testSet: 'It rings in %{count} seconds. Put the phone on silent and lock it.',
    androidLimit: 'After a restart, alarms ring only once you have unlocked the phone.',
    iosLimit:
      'After you travel, open Emume once so that every alarm moves to the new time zone. If you hide Emume or lock it with Face ID, its alarms will not ring.',
  },
  conditions: {
    notifications: {
      title: 'Notifications',
      granted: 'Reminders and notes can appear.',
      blocked: 'Off. Reminders and notes cannot appear.',
    },
    fullScreen: {
      title: 'Full-screen alarms',
      granted: 'Alarms show on the lock screen, and sound on silent.',
      blocked: 'Off. Alarms ring as high-priority notifications.',
    },
    exact: {
      title: 'Exact alarms',
      granted: 'Reminders ring on the minute.',
      blocked: 'Off. Reminders may be an hour or more late.',
    },
    volume: {
      title: 'Alarm volume',
      granted: 'Turned up.',
      blocked: 'At its lowest. You may not hear an alarm.',
    },
    battery: {
      title: 'Battery saving',
      granted: 'Emume may run in the background.',
      blocked: 'It may hold reminders back. Find Emume and choose Don’t optimise, or Unrestricted.',
    },
    hibernation: {
      title: 'Pausing when unused',
      granted: 'Emume stays active even if you rarely open it.',
      blocked: 'Android silences apps left for months. Turn off Pause app activity if unused.',
    },
    needsNewerIos: 'They need iOS 26. Alarms ring as notifications, which are muted on Silent.',
  },
  makers: {
    title: 'Your phone maker’s settings',
    note: 'Emume cannot read these settings, and their names vary from model to model.',
    transsion: {
      name: 'Tecno, Infinix and itel',
      steps:
        'In Phone Master, open Auto-start management and allow Emume. In the battery settings, turn off power saving for apps. Then lock Emume in the recent apps list.',
    },
    xiaomi: {
      name: 'Xiaomi, Redmi and POCO',
      steps:
        'In Emume’s app info, turn on Autostart and set Battery saver to No restrictions. Under Other permissions, allow Show on Lock screen.',
    },
    samsung: {
      name: 'Samsung',
      steps:
        'In Settings, open Battery, then Background usage limits. Add Emume to Never sleeping apps, and take it off the sleeping lists.',
    },
  },
  firstRun: {
    title: 'May Emume remind you?',
    body: 'Allow these to get the morning note, birthdays and alarms. You can skip this and allow them later.',
    notifications: 'For reminders, to-dos and the morning note',
    fullScreen: 'To ring on the lock screen, even on silent',
    allow: 'Allow %{name}',
    allowed: 'Allowed',
  },
};
