export const backup = {
  title: 'Backup',
  summary: 'Save a copy, or move to a new phone',
  fileName: 'Emume backup %{date}',
  save: {
    heading: 'Keep a copy somewhere safe',
    body: 'Emume has no account, so a lost phone takes your reminders with it. A backup is one file with your reminders, to-dos, drafts, brand kit and settings.',
    action: 'Save a backup',
    advice:
      'Send it to your own email or drive. Anyone who has the file can read it. Supporter perks come back from the store, not from a backup.',
    failed: 'The backup could not be saved. Free some space on this phone, then try again.',
  },
  restore: {
    heading: 'Restore',
    action: 'Choose a backup file',
    detail: 'You see what it will add before anything changes',
    footnote: 'Restoring keeps what is on this phone, and adds nothing twice.',
    title: 'Restore this backup?',
    madeOn: 'Saved on %{date}',
    confirm: 'Restore',
    settings: 'Use its settings',
    settingsDetail: 'Its home country, interests, theme and note times replace this phone’s',
    done: 'Backup restored',
    added: '%{count} to add',
    present: '%{count} already here',
    noRoom: 'no room for %{count}',
    unreadable: {
      one: '1 record in this file is damaged, and will be left out.',
      other: '%{count} records in this file are damaged, and will be left out.',
    },
  },
  parts: {
    reminders: 'Reminders',
    lists: 'To-do lists',
    todos: 'To-dos',
    drafts: 'Post drafts',
    brandKit: 'Brand kit details',
    clocks: 'World clocks',
    ownDays: 'Your own days off',
    sightings: 'Feasts that you moved',
    feedback: 'Feedback (any unsent will be sent)',
    countries: 'Countries',
    setAside: 'Unreadable records, kept aside',
  },
  refused: {
    foreign:
      'This is not an Emume backup, or it is no longer UTF-8 text. Look for a file whose name begins “Emume backup”.',
    damaged: 'This backup is damaged or incomplete. Download it again, or choose another.',
    newer: 'This backup was made by a newer Emume. Update the app, then try again.',
    encoding:
      'This backup was saved again in an encoding other than UTF-8, which spoils its accents. Choose the original.',
  },
  notStored:
    'The backup could not be stored, so nothing was changed. Free some space on this phone, then try again.',
  file: {
    empty: 'This file is empty. Download it again, or choose another.',
    tooLarge: 'This file is over %{max} MB, which is more than Emume can read.',
    unopened: 'This file could not be opened. Download it to this phone, then try again.',
  },
};
